import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Field, FilterChips, ListCard, Stepper } from '@/components';
import { MAX_MATCHDAY } from '@/utils/coupons';

import type { CupFormOptions } from '../types';
import type { CupFormValues } from './formValues';

interface AdmissionFieldsProps {
  categories: CupFormOptions['categories'];
  values: CupFormValues;
  onCategoryChange: (categoryId: string) => void;
  onMatchdayChange: (matchday: number) => void;
}

export function AdmissionFields({
  categories,
  values,
  onCategoryChange,
  onMatchdayChange,
}: AdmissionFieldsProps): ReactElement {
  const { t } = useTranslation();

  function selectCategory(categoryId: string): void {
    onCategoryChange(categoryId);
    const category = categories.find(({ id }) => id === categoryId);
    if (category) onMatchdayChange(category.suggestedMatchday);
  }

  return (
    <Field label={t('cups.form.admission')} className="gap-2.5">
      {categories.length > 1 && (
        <FilterChips
          label={t('cups.form.category')}
          options={categories.map(({ id, name }) => ({ value: id, label: name }))}
          value={values.categoryId}
          onChange={selectCategory}
        />
      )}
      <ListCard>
        <Stepper
          label={t('cups.form.admitAfterMatchday')}
          hint={categories.find(({ id }) => id === values.categoryId)?.name}
          value={values.admitAfterMatchday}
          min={1}
          max={MAX_MATCHDAY}
          onChange={onMatchdayChange}
        />
      </ListCard>
    </Field>
  );
}
