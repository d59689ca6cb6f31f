import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { ConfirmDialog, showToast } from '@/components';

import { useRegenerateInviteCodeMutation } from './queries';

interface RegenerateCodeDialogProps {
  inviteCode: string;
  onClose: () => void;
}

export function RegenerateCodeDialog({
  inviteCode,
  onClose,
}: RegenerateCodeDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useRegenerateInviteCodeMutation();

  function handleSuccess(): void {
    showToast(t('members.regenerate.done'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('members.regenerate.title')}
      message={t('members.regenerate.message', { inviteCode })}
      confirmLabel={t('members.regenerate.confirm')}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
