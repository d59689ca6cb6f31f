import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ListRow, showToast } from '@/components';
import { MutationDialog } from '@/features/shell';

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
  const closeOverlay = (): void => setOverlay(null);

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
      <MutationDialog
        destructive
        visible={overlay === 'delete'}
        title={t('categories.deleteTitle', { name })}
        message={t('categories.deleteMessage')}
        confirmLabel={t('common.actions.delete')}
        mutation={deleteCategoryMutation}
        onConfirm={() => deleteCategoryMutation.mutate(id, { onSuccess: handleDeleted })}
        onCancel={closeOverlay}
      />
    </>
  );
}
