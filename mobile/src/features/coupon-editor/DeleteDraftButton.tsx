import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { DestructiveButton } from '@/features/shell';

import { useDeleteDraftMutation } from './queries';

interface DeleteDraftButtonProps {
  coupon: Coupon;
  onDeleted: () => void;
}

export function DeleteDraftButton({ coupon, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const deleteDraftMutation = useDeleteDraftMutation();

  return (
    <DestructiveButton
      icon="trash-outline"
      className="mt-auto"
      label={t('editor.draft.delete')}
      dialog={{
        title: t('editor.draft.deleteTitle'),
        message: t('editor.draft.deleteMessage', { matchday: coupon.matchday }),
        confirmLabel: t('common.actions.delete'),
        mutation: deleteDraftMutation,
      }}
      onConfirm={() => deleteDraftMutation.mutate(coupon.id, { onSuccess: onDeleted })}
    />
  );
}
