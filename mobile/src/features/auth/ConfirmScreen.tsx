import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { type Schemas, useFormSubmission } from '@/api';
import { Button, FormScreen, ScreenHeader, showToast } from '@/components';

import { codeSchema } from './fields';
import { MailedCodeField } from './MailedCodeField';
import { pendingSignupStore } from './pendingSignup';
import { useConfirmSignupMutation, useLoginMutation, useSignupMutation } from './queries';
import { ResendCode } from './ResendCode';

const resolver = zodResolver(z.object({ code: codeSchema }));

function ConfirmForm({ signup }: { signup: Schemas['SignupInput'] }): ReactElement {
  const { t } = useTranslation();
  const { email, password, displayName } = signup;
  const confirmSignupMutation = useConfirmSignupMutation();
  const loginMutation = useLoginMutation();
  const signupMutation = useSignupMutation();
  const form = useForm({ resolver, defaultValues: { code: '' } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async ({ code }) => {
    // A code works once, so a retry after a failed login repeats only the login.
    if (!confirmSignupMutation.isSuccess) await confirmSignupMutation.mutateAsync({ email, code });
    await loginMutation.mutateAsync({ email, password });
    showToast(t('auth.confirm.welcome', { name: displayName }));
  });

  return (
    <FormScreen
      header={<ScreenHeader title={t('auth.confirm.title')} />}
      footer={
        <Button label={t('common.actions.confirm')} loading={isSubmitting} onPress={submitForm} />
      }
    >
      <MailedCodeField email={email} control={form.control} name="code" onComplete={submitForm} />
      <ResendCode
        onResend={() => signupMutation.mutateAsync(signup, { onSuccess: () => form.reset() })}
      />
    </FormScreen>
  );
}

export function ConfirmScreen(): ReactElement {
  // Read once: logging in clears the store while this screen is still mounted.
  const [{ signup }] = useState(pendingSignupStore.getState);
  return signup ? <ConfirmForm signup={signup} /> : <Redirect href="/sign-up" />;
}
