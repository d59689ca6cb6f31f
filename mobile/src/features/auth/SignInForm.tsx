import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { getErrorMessage, hasErrorCode, useFormSubmission } from '@/api';
import { Button, FormTextField } from '@/components';

import {
  currentPasswordFieldProps,
  currentPasswordSchema,
  emailFieldProps,
  emailSchema,
  getNextFieldProps,
} from './fields';
import { useLoginMutation } from './queries';

const resolver = zodResolver(z.object({ email: emailSchema, password: currentPasswordSchema }));

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const loginMutation = useLoginMutation();
  const form = useForm({ resolver, defaultValues: { email, password: '' } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async (credentials) => {
    try {
      await loginMutation.mutateAsync(credentials);
    } catch (error) {
      // The server names no field for these errors, so that it reveals nothing about the address.
      if (!hasErrorCode(error, 'invalid_credentials', 'too_many_attempts')) throw error;
      form.setError('password', { message: getErrorMessage(error) });
    }
  });

  function openWithEmail(pathname: '/forgot-password' | '/sign-up'): void {
    router.push({ pathname, params: { email: form.getValues('email') } });
  }

  return (
    <>
      <FormTextField
        {...emailFieldProps}
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        {...currentPasswordFieldProps}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => openWithEmail('/forgot-password')}
        className="-my-3 self-end"
      />
      <Button label={t('auth.signIn.submit')} loading={isSubmitting} onPress={submitForm} />
      <Button
        variant="secondary"
        label={t('auth.signIn.createAccount')}
        onPress={() => openWithEmail('/sign-up')}
      />
    </>
  );
}
