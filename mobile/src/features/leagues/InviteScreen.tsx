import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { FormIntro, FormScreen, ScreenHeader } from '@/components';
import { setPendingInviteCode } from '@/store/pendingInvite';
import { useUserId } from '@/store/session';

import { useJoinForm } from './useJoinForm';

function InviteForm({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { codeField, submitButton } = useJoinForm({ initialCode: code });
  return (
    <FormScreen header={<ScreenHeader title={t('leagues.invite.title')} />} footer={submitButton}>
      <FormIntro
        icon="people-outline"
        title={t('leagues.invite.heading')}
        message={t('leagues.invite.message')}
      />
      {codeField}
    </FormScreen>
  );
}

/** The target of an invite link. A signed-out user returns here after signing in or up. */
export function InviteScreen(): ReactElement {
  const { code } = useLocalSearchParams<{ code: string }>();
  const isSignedIn = useUserId() !== undefined;

  useEffect(() => setPendingInviteCode(isSignedIn ? null : code), [isSignedIn, code]);

  return isSignedIn ? <InviteForm key={code} code={code} /> : <Redirect href="/sign-in" />;
}
