import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Avatar } from '@/components';

import { useAccountQuery } from './queries';

/** The user's avatar, which opens the profile from outside a league. */
export function AccountButton(): ReactElement {
  const { t } = useTranslation();
  const account = useAccountQuery().data;
  return (
    <Pressable
      role="button"
      aria-label={t('common.tabs.profile')}
      onPress={() => router.push('/account')}
      className="active:opacity-60"
    >
      <Avatar name={account?.displayName ?? null} size={44} />
    </Pressable>
  );
}
