import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components';
import { MutationDialog } from '@/features/shell';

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
    <MutationDialog
      visible
      destructive
      title={t('cups.manage.deleteTitle', { name: cup.name })}
      message={t('cups.manage.deleteMessage')}
      confirmLabel={t('common.actions.delete')}
      mutation={deleteCupMutation}
      onConfirm={() => deleteCupMutation.mutate(cup.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
