import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api';
import { FormIntro, FormScreen, Notice, ScreenHeader } from '@/components';
import { setPendingInviteCode } from '@/store/pendingInvite';
import { useUserId } from '@/store/session';

import { usePreviewInviteMutation } from './queries';
import { useJoinForm } from './useJoinForm';

function InviteForm({ code }: { code: string }): ReactElement {
  const { t } = useTranslation();
  const { isEdited, codeField, submitButton } = useJoinForm({ initialCode: code });
  const { mutate: previewInvite, data, error } = usePreviewInviteMutation();
  const invite = isEdited ? undefined : data;

  useEffect(() => previewInvite({ code }), [previewInvite, code]);

  return (
    <FormScreen header={<ScreenHeader title={t('leagues.invite.title')} />} footer={submitButton}>
      <FormIntro
        icon="people-outline"
        title={invite?.leagueName ?? t('leagues.invite.heading')}
        message={
          invite
            ? t('leagues.invite.members', { count: invite.memberCount })
            : t('leagues.invite.message')
        }
      />
      {codeField}
      {!isEdited && hasErrorCode(error, 'invalid_invite_code') && (
        <Notice tone="warning" message={t('leagues.invite.expired')} />
      )}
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
