import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Category } from '@/api';
import { BottomSheet, Button, Icon, ListCard, ListRow, SelectField } from '@/components';
import { CreateCategorySheet } from '@/features/categories/CreateCategorySheet';

import type { CouponValues } from './couponValues';

interface CategoryFieldProps {
  categories: Category[];
  value: CouponValues['category'];
  error?: string;
  onChange: (category: Category) => void;
}

export function CategoryField({
  categories,
  value,
  error,
  onChange,
}: CategoryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'list' | 'create' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function selectCategory(category: Category): void {
    closeSheet();
    if (category.id !== value.id) onChange(category);
  }

  return (
    <>
      <SelectField
        className="flex-1"
        label={t('editor.fields.category')}
        value={value.name}
        error={error}
        onPress={() => setOpenSheet(categories.length > 0 ? 'list' : 'create')}
      />
      <BottomSheet
        visible={openSheet === 'list'}
        title={t('editor.fields.category')}
        onClose={closeSheet}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label={t('categories.create')}
            onPress={() => setOpenSheet('create')}
          />
        }
      >
        <ListCard>
          {categories.map((category) => (
            <ListRow
              key={category.id}
              title={category.name}
              chevron={false}
              highlighted={category.id === value.id}
              trailing={category.id === value.id && <Icon name="checkmark" tone="accent" />}
              onPress={() => selectCategory(category)}
            />
          ))}
        </ListCard>
      </BottomSheet>
      <CreateCategorySheet
        visible={openSheet === 'create'}
        onCreated={onChange}
        onClose={closeSheet}
      />
    </>
  );
}
