import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormSubmission } from '@/api';
import {
  Button,
  FormScreen,
  FormTextField,
  Notice,
  showToast,
  useDiscardGuard,
} from '@/components';
import { goBack } from '@/utils/navigation';

import { useCupPreviewQuery, useSaveCupMutation } from '../queries';
import type { CupFormOptions } from '../types';
import { AdmissionFields } from './AdmissionFields';
import { FormatFields } from './FormatFields';
import { FormatPreview } from './FormatPreview';
import { buildCupSettings, cupFormSchema, type CupFormValues } from './formValues';

interface CupFormProps {
  header: ReactElement;
  options: CupFormOptions;
  initialValues: CupFormValues;
  /** Undefined for a new cup. */
  cupId?: string;
}

export function CupForm({ header, options, initialValues, cupId }: CupFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(cupFormSchema),
    // `initialValues` can come from the cache first, so untouched fields follow the refetch.
    values: initialValues,
    resetOptions: { keepDirtyValues: true },
  });
  const values = { ...initialValues, ...useWatch({ control: form.control }) };
  const preview = useCupPreviewQuery(buildCupSettings(values));
  const saveCupMutation = useSaveCupMutation(cupId);
  const { discardDialog, allowLeaving } = useDiscardGuard(form.formState.isDirty);

  function setField(name: keyof CupFormValues, value: string | number): void {
    form.setValue(name, value, { shouldDirty: true });
  }

  const { submitForm, isSubmitting } = useFormSubmission(form, async (validValues) => {
    await saveCupMutation.mutateAsync({ name: validValues.name, ...buildCupSettings(validValues) });
    showToast(t(cupId ? 'cups.form.saved' : 'cups.form.created'));
    allowLeaving();
    goBack('/cups');
  });

  const footer = (
    <>
      {preview.data?.startsImmediately && (
        <Notice tone="warning" message={t('cups.form.startsImmediately')} />
      )}
      <Button
        label={t(cupId ? 'common.actions.save' : 'cups.form.create')}
        loading={isSubmitting}
        disabledReason={preview.data?.violation ? t('cups.form.fixFormat') : undefined}
        onPress={submitForm}
      />
    </>
  );

  return (
    <FormScreen header={header} footer={footer}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('cups.form.name')}
        placeholder={t('cups.form.namePlaceholder')}
        returnKeyType="done"
      />
      <FormatFields presets={options.presets} values={values} onChange={setField} />
      <FormatPreview query={preview} />
      <AdmissionFields
        categories={options.categories}
        values={values}
        onCategoryChange={(categoryId) => setField('categoryId', categoryId)}
        onMatchdayChange={(matchday) => setField('admitAfterMatchday', matchday)}
      />
      {discardDialog}
    </FormScreen>
  );
}
