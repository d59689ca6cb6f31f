import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen, Logo, Notice, Text } from '@/components';
import { usePendingInviteStore } from '@/store/pendingInvite';

import { SignInForm } from './SignInForm';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const hasPendingInvite = usePendingInviteStore((state) => state.code !== null);
  return (
    <FormScreen>
      <View className="grow justify-center gap-4 px-2">
        <View className="gap-1 pb-4">
          <Logo />
          <Text role="heading" variant="hero" dense className="mt-4 uppercase">
            {t('common.appName')}
          </Text>
          <Text variant="heading" weight="regular" tone="muted">
            {t('common.tagline')}
          </Text>
        </View>
        {hasPendingInvite && (
          <Notice
            tone="success"
            icon="mail-open-outline"
            message={t('auth.signIn.pendingInvite')}
          />
        )}
        <SignInForm />
        <Text variant="caption" tone="muted" className="mt-4 text-center">
          {t('auth.signIn.motto')}
        </Text>
      </View>
    </FormScreen>
  );
}
