import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { MutationDialog } from '@/features/shell';

import { MEMBER_ACTIONS, type MemberAction } from './actions';
import { type Member, useUpdateMemberMutation } from './queries';

interface MemberActionDialogProps {
  member: Member;
  action: MemberAction;
  onClose: () => void;
}

export function MemberActionDialog({
  member,
  action,
  onClose,
}: MemberActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const updateMemberMutation = useUpdateMemberMutation(member.playerId);
  const { update, destructive } = MEMBER_ACTIONS[action];
  const name = member.displayName;

  function handleSuccess(): void {
    showToast(t(`members.${action}.done`, { name }));
    onClose();
    if (action === 'demoteSelf') router.dismissTo('/coupon');
  }

  return (
    <MutationDialog
      visible
      title={t(`members.${action}.title`, { name })}
      message={t(`members.${action}.message`)}
      confirmLabel={t(`members.${action}.confirm`)}
      destructive={destructive}
      mutation={updateMemberMutation}
      onConfirm={() => updateMemberMutation.mutate(update, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
