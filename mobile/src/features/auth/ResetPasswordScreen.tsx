import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
import { Button, FormScreen, FormTextField, ScreenHeader, showToast } from '@/components';

import { codeSchema, newPasswordFieldProps, newPasswordSchema } from './fields';
import { MailedCodeField } from './MailedCodeField';
import { useForgotPasswordMutation, useLoginMutation, useResetPasswordMutation } from './queries';
import { ResendCode } from './ResendCode';

const resolver = zodResolver(z.object({ code: codeSchema, password: newPasswordSchema }));

function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const resetPasswordMutation = useResetPasswordMutation();
  const loginMutation = useLoginMutation();
  const forgotPasswordMutation = useForgotPasswordMutation();
  const form = useForm({ resolver, defaultValues: { code: '', password: '' } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async ({ code, password }) => {
    // A code works once, so a retry after a failed login repeats only the login.
    if (!resetPasswordMutation.isSuccess)
      await resetPasswordMutation.mutateAsync({ email, code, password });
    await loginMutation.mutateAsync({ email, password });
    showToast(t('auth.passwordChanged'));
  });

  function discardPreviousCode(): void {
    resetPasswordMutation.reset();
    form.resetField('code');
  }

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.forgotPassword.title')} />}
      footer={
        <Button
          label={t('auth.resetPassword.submit')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <MailedCodeField
        email={email}
        control={form.control}
        name="code"
        onComplete={() => form.setFocus('password')}
      />
      <FormTextField
        {...newPasswordFieldProps}
        control={form.control}
        name="password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ResendCode
        onResend={() =>
          forgotPasswordMutation.mutateAsync({ email }, { onSuccess: discardPreviousCode })
        }
      />
    </FormScreen>
  );
}

export function ResetPasswordScreen(): ReactElement {
  const { email } = useLocalSearchParams<{ email?: string }>();
  return email ? <ResetPasswordForm email={email} /> : <Redirect href="/forgot-password" />;
}
