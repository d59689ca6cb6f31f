import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
import {
  Button,
  FormIntro,
  FormScreen,
  FormTextField,
  ScreenHeader,
  useDiscardGuard,
} from '@/components';

import {
  displayNameFieldProps,
  displayNameSchema,
  emailFieldProps,
  emailSchema,
  getNextFieldProps,
  newPasswordFieldProps,
  newPasswordSchema,
} from './fields';
import { useSignupMutation } from './queries';

const resolver = zodResolver(
  z.object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema }),
);

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const signupMutation = useSignupMutation();
  const form = useForm({ resolver, defaultValues: { displayName: '', email, password: '' } });
  const { discardDialog } = useDiscardGuard(form.formState.isDirty && !signupMutation.isSuccess);
  const { submitForm, isSubmitting } = useFormSubmission(form, async (values) => {
    await signupMutation.mutateAsync(values);
    router.push('/confirm');
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.signUp.title')} />}
      footer={
        <Button label={t('auth.signUp.submit')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <FormIntro
        icon="football-outline"
        title={t('auth.signUp.heading')}
        message={t('auth.signUp.message')}
      />
      <FormTextField
        {...displayNameFieldProps}
        control={form.control}
        name="displayName"
        {...getNextFieldProps(() => form.setFocus('email'))}
      />
      <FormTextField
        {...emailFieldProps}
        control={form.control}
        name="email"
        {...getNextFieldProps(() => form.setFocus('password'))}
      />
      <FormTextField
        {...newPasswordFieldProps}
        label={t('auth.fields.password')}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {discardDialog}
    </FormScreen>
  );
}
