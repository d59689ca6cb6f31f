import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect, router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Schemas, useFormSubmission } from '@/api';
import { Button, FormScreen, ScreenHeader, showToast } from '@/components';
import { getUnconfirmedEmail } from '@/store/unconfirmedSignup';

import { codeSchema } from './fields';
import { MailedCodeField } from './MailedCodeField';
import { pendingSignupStore } from './pendingSignup';
import { useConfirmSignupMutation, useLoginMutation, useSignupMutation } from './queries';
import { ResendCode } from './ResendCode';

const resolver = zodResolver(z.object({ code: codeSchema }));

interface ConfirmFormProps {
  email: string;
  /** Null after a restart, when the user must type the password again. */
  signup: Schemas['SignupInput'] | null;
}

function ConfirmForm({ email, signup }: ConfirmFormProps): ReactElement {
  const { t } = useTranslation();
  const confirmSignupMutation = useConfirmSignupMutation();
  const loginMutation = useLoginMutation();
  const signupMutation = useSignupMutation();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async ({ code }) => {
    // A code works once, so a retry after a failed login repeats only the login.
    if (!confirmSignupMutation.isSuccess) await confirmSignupMutation.mutateAsync({ email, code });
    if (signup) {
      await loginMutation.mutateAsync({ email, password: signup.password });
      showToast(t('auth.confirm.welcome', { name: signup.displayName }));
    } else {
      showToast(t('auth.confirm.signInNext'));
      router.replace({ pathname: '/sign-in', params: { email } });
    }
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.confirm.title')} fallbackHref="/sign-in" />}
      footer={
        <Button label={t('common.actions.confirm')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <MailedCodeField email={email} control={form.control} name="code" onComplete={submitForm} />
      {signup ? (
        <ResendCode
          onResend={() => signupMutation.mutateAsync(signup, { onSuccess: () => form.reset() })}
        />
      ) : (
        <Button
          variant="link"
          label={t('auth.resend.repeatSignup')}
          onPress={() => router.replace({ pathname: '/sign-up', params: { email } })}
        />
      )}
    </FormScreen>
  );
}

export function ConfirmScreen(): ReactElement {
  // Read once: logging in clears the stores while this screen is still mounted.
  const [{ signup }] = useState(pendingSignupStore.getState);
  const [email] = useState(getUnconfirmedEmail);
  return email ? <ConfirmForm email={email} signup={signup} /> : <Redirect href="/sign-up" />;
}
