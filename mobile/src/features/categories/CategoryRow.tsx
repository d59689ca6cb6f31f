import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { ActionSheet, ConfirmDialog, ListRow, showToast } from '@/components';

import { CategoryNameSheet } from './CategoryNameSheet';
import {
  type CategoryListItem,
  useDeleteCategoryMutation,
  useRenameCategoryMutation,
} from './queries';

export function CategoryRow({ id, name, couponCount }: CategoryListItem): ReactElement {
  const { t } = useTranslation();
  const [overlay, setOverlay] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const renameCategoryMutation = useRenameCategoryMutation(id);
  const deleteCategoryMutation = useDeleteCategoryMutation();
  const usage = t('categories.couponCount', { count: couponCount });

  function closeOverlay(): void {
    setOverlay(null);
    deleteCategoryMutation.reset();
  }

  function handleDeleted(): void {
    closeOverlay();
    showToast(t('categories.deleted'));
  }

  return (
    <>
      <ListRow
        icon="pricetag-outline"
        title={name}
        subtitle={usage}
        onPress={() => setOverlay('menu')}
      />
      <ActionSheet
        visible={overlay === 'menu'}
        title={name}
        subtitle={usage}
        onClose={closeOverlay}
        actions={[
          {
            label: t('common.actions.rename'),
            icon: 'create-outline',
            onPress: () => setOverlay('rename'),
          },
          {
            label: t('categories.delete'),
            icon: 'trash-outline',
            destructive: true,
            disabledReason:
              couponCount > 0 ? t('categories.inUse', { count: couponCount }) : undefined,
            onPress: () => setOverlay('delete'),
          },
        ]}
      />
      <CategoryNameSheet
        visible={overlay === 'rename'}
        title={t('categories.rename')}
        initialValue={name}
        onSubmit={renameCategoryMutation.mutateAsync}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        destructive
        visible={overlay === 'delete'}
        title={t('categories.deleteTitle', { name })}
        message={t('categories.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        loading={deleteCategoryMutation.isPending}
        error={
          deleteCategoryMutation.error ? getErrorMessage(deleteCategoryMutation.error) : undefined
        }
        onConfirm={() => deleteCategoryMutation.mutate(id, { onSuccess: handleDeleted })}
        onCancel={closeOverlay}
      />
    </>
  );
}
