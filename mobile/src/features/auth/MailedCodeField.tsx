import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CodeField, FormIntro } from '@/components';

import { CODE_LENGTH } from './fields';

interface MailedCodeFieldProps<Values extends FieldValues> {
  email: string;
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Called when typing, pasting or autofill completes a new code. */
  onComplete: () => void;
}

/** Says where the code was sent, and takes it. */
export function MailedCodeField<Values extends FieldValues>({
  email,
  control,
  name,
  onComplete,
}: MailedCodeFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <FormIntro
        icon="mail-unread-outline"
        title={t('auth.confirm.heading')}
        message={t('auth.confirm.message', { email })}
      />
      <Controller
        control={control}
        name={name}
        render={({ field, fieldState }) => (
          <CodeField
            autoFocus
            ref={field.ref}
            label={t('auth.fields.code')}
            length={CODE_LENGTH}
            inputMode="numeric"
            autoComplete="one-time-code"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(text) => {
              const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
              field.onChange(code);
              if (code.length === CODE_LENGTH && code !== field.value) onComplete();
            }}
          />
        )}
      />
    </>
  );
}
