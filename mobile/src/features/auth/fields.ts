import type { ComponentProps } from 'react';
import { z } from 'zod';

import type { TextField } from '@/components';
import { i18n } from '@/i18n';

type FieldProps = ComponentProps<typeof TextField>;

export const CODE_LENGTH = 6;
const DISPLAY_NAME_LENGTH = { min: 2, max: 30 };
const MIN_PASSWORD_LENGTH = 8;
/** The input limit of bcrypt. */
const MAX_PASSWORD_BYTES = 72;

const displayNameMessage = i18n.t('auth.validation.displayNameLength', DISPLAY_NAME_LENGTH);

export const displayNameSchema = z
  .string()
  .trim()
  .min(DISPLAY_NAME_LENGTH.min, displayNameMessage)
  .max(DISPLAY_NAME_LENGTH.max, displayNameMessage);

export const displayNameFieldProps = {
  label: i18n.t('auth.fields.displayName'),
  hint: i18n.t('auth.fields.displayNameHint'),
  autoCapitalize: 'words',
  autoComplete: 'name',
} satisfies FieldProps;

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, i18n.t('auth.validation.emailRequired'))
  .pipe(z.email(i18n.t('auth.validation.emailInvalid')));

export const emailFieldProps = {
  label: i18n.t('auth.fields.email'),
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
  // iOS stores a password under the field whose content type is `username`.
  textContentType: 'username',
} satisfies FieldProps;

export const currentPasswordSchema = z
  .string()
  .min(1, i18n.t('auth.validation.passwordRequired'))
  .refine(
    (password) => new TextEncoder().encode(password).length <= MAX_PASSWORD_BYTES,
    i18n.t('auth.validation.passwordTooLong', { max: MAX_PASSWORD_BYTES }),
  );

export const currentPasswordFieldProps = {
  label: i18n.t('auth.fields.password'),
  secureTextEntry: true,
  autoComplete: 'current-password',
} satisfies FieldProps;

export const newPasswordSchema = currentPasswordSchema.min(
  MIN_PASSWORD_LENGTH,
  i18n.t('auth.validation.passwordTooShort', { min: MIN_PASSWORD_LENGTH }),
);

export const newPasswordFieldProps = {
  label: i18n.t('auth.fields.newPassword'),
  hint: i18n.t('auth.fields.newPasswordHint', { min: MIN_PASSWORD_LENGTH }),
  secureTextEntry: true,
  autoComplete: 'new-password',
} satisfies FieldProps;

export const codeSchema = z
  .string()
  .length(CODE_LENGTH, i18n.t('auth.validation.codeLength', { length: CODE_LENGTH }));

/** The props of a field whose return key calls `focusNextField` and keeps the keyboard open. */
export function getNextFieldProps(focusNextField: () => void): Partial<FieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}
