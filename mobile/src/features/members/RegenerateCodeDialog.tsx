import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { MutationDialog } from '@/features/shell';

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
  const regenerateCodeMutation = useRegenerateInviteCodeMutation();

  function handleSuccess(): void {
    showToast(t('members.regenerate.done'));
    onClose();
  }

  return (
    <MutationDialog
      visible
      destructive
      title={t('members.regenerate.title')}
      message={t('members.regenerate.message', { inviteCode })}
      confirmLabel={t('members.regenerate.confirm')}
      mutation={regenerateCodeMutation}
      onConfirm={() => regenerateCodeMutation.mutate(undefined, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
