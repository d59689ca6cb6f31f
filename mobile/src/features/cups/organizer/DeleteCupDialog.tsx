import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { ConfirmDialog, showToast } from '@/components';

import { useDeleteCupMutation } from '../queries';
import type { CupSummary } from '../types';

interface DeleteCupDialogProps {
  cup: CupSummary;
  onClose: () => void;
}

export function DeleteCupDialog({ cup, onClose }: DeleteCupDialogProps): ReactElement {
  const { t } = useTranslation();
  const deleteCupMutation = useDeleteCupMutation();

  function handleSuccess(): void {
    showToast(t('cups.manage.deleted'));
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('cups.manage.deleteTitle', { name: cup.name })}
      message={t('cups.manage.deleteMessage')}
      confirmLabel={t('common.actions.delete')}
      loading={deleteCupMutation.isPending}
      error={deleteCupMutation.error ? getErrorMessage(deleteCupMutation.error) : undefined}
      onConfirm={() => deleteCupMutation.mutate(cup.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
