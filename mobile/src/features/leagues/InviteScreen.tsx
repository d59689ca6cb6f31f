import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode, type Schemas, useIsOnline } from '@/api';
import { FormIntro, FormScreen, ScreenHeader } from '@/components';
import { setPendingInviteCode } from '@/store/pendingInvite';
import { useUserId } from '@/store/session';

import { usePreviewInviteMutation } from './queries';
import { useJoinForm } from './useJoinForm';

interface InviteIntroProps {
  /** Both are absent while the league is not known. */
  invite?: Schemas['InviteView'];
  error?: unknown;
}

function InviteIntro({ invite, error }: InviteIntroProps): ReactElement {
  const { t } = useTranslation();

  if (hasErrorCode(error, 'invalid_invite_code')) {
    return (
      <FormIntro
        icon="key-outline"
        title={t('leagues.invite.expired.title')}
        message={t('leagues.invite.expired.message')}
      />
    );
  }
  return (
    <FormIntro
      icon="people-outline"
      title={invite?.leagueName ?? t('leagues.invite.heading')}
      message={
        invite
          ? t('leagues.invite.members', { count: invite.memberCount })
          : t('leagues.invite.message')
      }
    />
  );
}

function InviteForm({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { isEdited, codeField, submitButton } = useJoinForm({ initialCode: code });
  const { mutate: previewInvite, data, error } = usePreviewInviteMutation();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isOnline) previewInvite({ code });
  }, [previewInvite, code, isOnline]);

  return (
    <FormScreen header={<ScreenHeader title={t('leagues.invite.title')} />} footer={submitButton}>
      {isEdited ? <InviteIntro /> : <InviteIntro invite={data} error={error} />}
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
