import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import type { TextFieldProps } from '../forms/TextField';
import { BottomSheet, type SheetProps } from './BottomSheet';

interface TextEditSheetProps extends SheetProps {
  field: Pick<TextFieldProps, 'label' | 'hint' | 'placeholder' | 'autoCapitalize' | 'autoComplete'>;
  initialValue?: string;
  /** Validates and cleans the text. Its messages are shown under the field. */
  schema: z.ZodType<string, string>;
  submitLabel?: string;
  /** The sheet closes when the promise resolves, and keeps the text when it rejects. */
  onSubmit: (text: string) => Promise<unknown>;
  /** Turns a rejection of `onSubmit` into the message under the field. */
  getErrorMessage: (error: unknown) => string;
}

function TextEditForm({
  field,
  initialValue = '',
  schema,
  submitLabel,
  onSubmit,
  getErrorMessage,
  ...sheetProps
}: TextEditSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(z.object({ text: schema })),
    defaultValues: { text: initialValue },
  });

  async function saveText({ text }: { text: string }): Promise<void> {
    try {
      await onSubmit(text);
      sheetProps.onClose();
    } catch (error) {
      setError('text', { message: getErrorMessage(error) });
    }
  }

  function submitForm(): void {
    if (!formState.isSubmitting) void handleSubmit(saveText)();
  }

  return (
    <BottomSheet
      {...sheetProps}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <Button
          label={submitLabel ?? t('common.actions.save')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        autoFocus
        control={control}
        name="text"
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
        {...field}
      />
    </BottomSheet>
  );
}

/** A sheet with one text field, to name or rename something. Each opening starts a new form. */
export function TextEditSheet(props: TextEditSheetProps): ReactElement | null {
  return props.visible ? <TextEditForm {...props} /> : null;
}
