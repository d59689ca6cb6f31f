import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Category } from '@/api';
import { Text, TextField } from '@/components';

import { CategoryField } from './CategoryField';
import { DeadlineField } from './DeadlineField';
import type { CouponForm } from './useCouponForm';

interface CouponFieldsProps {
  form: CouponForm;
  categories: Category[];
  /** A published coupon keeps its matchday number and category. */
  isPublished: boolean;
}

export function CouponFields({ form, categories, isPublished }: CouponFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { values, errors, setValue } = form;

  return (
    <View className="gap-3">
      {isPublished ? (
        <View>
          <Text variant="overline">{values.category.name}</Text>
          <Text variant="title">{t('common.matchday', { matchday: values.matchday })}</Text>
        </View>
      ) : (
        <View className="flex-row gap-2">
          <TextField
            className={errors.matchday === undefined ? 'w-[30%]' : 'w-1/2'}
            label={t('editor.fields.matchday')}
            inputMode="numeric"
            returnKeyType="done"
            maxLength={3}
            selectTextOnFocus
            value={values.matchday}
            error={errors.matchday}
            onChangeText={(text) => setValue('matchday', text)}
          />
          <CategoryField
            categories={categories}
            value={values.category}
            error={errors.category}
            onChange={(category) => setValue('category', category)}
          />
        </View>
      )}
      <DeadlineField
        value={values.deadline}
        error={errors.deadline}
        onChange={(deadline) => setValue('deadline', deadline)}
      />
    </View>
  );
}
