import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coupon } from '@/api';
import { Button, ConfirmDialog } from '@/components';

import { useDeleteDraftMutation } from './queries';

interface DeleteDraftButtonProps {
  coupon: Coupon;
  onDeleted: () => void;
}

export function DeleteDraftButton({ coupon, onDeleted }: DeleteDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteDraft = useDeleteDraftMutation();
  const closeDialog = (): void => setIsConfirming(false);

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        className="mt-auto"
        label={t('editor.draft.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        destructive
        visible={isConfirming}
        title={t('editor.draft.deleteTitle')}
        message={t('editor.draft.deleteMessage', { matchday: coupon.matchday })}
        confirmLabel={t('common.actions.delete')}
        loading={deleteDraft.isPending}
        onConfirm={() =>
          deleteDraft.mutate(coupon.id, { onSuccess: onDeleted, onSettled: closeDialog })
        }
        onCancel={closeDialog}
      />
    </>
  );
}
