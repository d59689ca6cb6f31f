import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
import { BottomSheet, Button, FormTextField, showToast } from '@/components';
import {
  currentPasswordFieldProps,
  currentPasswordSchema,
  getNextFieldProps,
  newPasswordFieldProps,
  newPasswordSchema,
} from '@/features/auth/fields';

import { useChangePasswordMutation } from './queries';

const resolver = zodResolver(
  z.object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
);

export function ChangePasswordSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const changePasswordMutation = useChangePasswordMutation();
  const form = useForm({ resolver, defaultValues: { currentPassword: '', newPassword: '' } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async (passwords) => {
    await changePasswordMutation.mutateAsync(passwords);
    onClose();
    showToast(t('auth.passwordChanged'));
  });

  return (
    <BottomSheet
      visible
      title={t('profile.password.action')}
      subtitle={t('profile.password.message')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <Button label={t('common.actions.save')} loading={isSubmitting} onPress={submitForm} />
      }
      onClose={onClose}
    >
      <FormTextField
        {...currentPasswordFieldProps}
        autoFocus
        label={t('profile.password.current')}
        control={form.control}
        name="currentPassword"
        {...getNextFieldProps(() => form.setFocus('newPassword'))}
      />
      <FormTextField
        {...newPasswordFieldProps}
        control={form.control}
        name="newPassword"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </BottomSheet>
  );
}
