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
  const renaming = useRenameCategoryMutation(id);
  const deletion = useDeleteCategoryMutation();
  const usage = t('categories.couponCount', { count: couponCount });

  function closeOverlay(): void {
    setOverlay(null);
    deletion.reset();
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
        onSubmit={renaming.mutateAsync}
        onClose={closeOverlay}
      />
      <ConfirmDialog
        destructive
        visible={overlay === 'delete'}
        title={t('categories.deleteTitle', { name })}
        message={t('categories.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        loading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={() => deletion.mutate(id, { onSuccess: handleDeleted })}
        onCancel={closeOverlay}
      />
    </>
  );
}
