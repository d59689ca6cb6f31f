import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
import { Button, FormIntro, FormScreen, FormTextField, ScreenHeader } from '@/components';

import { emailFieldProps, emailSchema } from './fields';
import { useForgotPasswordMutation } from './queries';

const resolver = zodResolver(z.object({ email: emailSchema }));

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const forgotPasswordMutation = useForgotPasswordMutation();
  const form = useForm({ resolver, defaultValues: { email } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async (values) => {
    await forgotPasswordMutation.mutateAsync(values);
    router.push({ pathname: '/reset-password', params: values });
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.forgotPassword.title')} />}
      footer={
        <Button
          label={t('auth.forgotPassword.submit')}
          loading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <FormIntro
        icon="lock-open-outline"
        title={t('auth.forgotPassword.heading')}
        message={t('auth.forgotPassword.message')}
      />
      <FormTextField
        {...emailFieldProps}
        autoFocus
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
