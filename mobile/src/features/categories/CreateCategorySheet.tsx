import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api';

import { CategoryNameSheet } from './CategoryNameSheet';
import { useCreateCategoryMutation } from './queries';

interface CreateCategorySheetProps {
  visible: boolean;
  onCreated?: (category: Category) => void;
  onClose: () => void;
}

export function CreateCategorySheet({
  onCreated,
  ...sheetProps
}: CreateCategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const createCategoryMutation = useCreateCategoryMutation();
  return (
    <CategoryNameSheet
      {...sheetProps}
      title={t('categories.create')}
      submitLabel={t('common.actions.create')}
      onSubmit={(name) => createCategoryMutation.mutateAsync(name).then(onCreated)}
    />
  );
}
