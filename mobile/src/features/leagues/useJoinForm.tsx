import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormSubmission } from '@/api';
import { Button, CodeField, showToast } from '@/components';
import { openLeague } from '@/features/shell';
import { i18n } from '@/i18n';

import { extractInviteCode, INVITE_CODE_LENGTH } from './inviteCode';
import { useJoinLeagueMutation } from './queries';

interface JoinFormOptions {
  initialCode?: string;
  onJoined?: () => void;
}

interface JoinForm {
  /** The code differs from `initialCode`. */
  isEdited: boolean;
  codeField: ReactElement;
  submitButton: ReactElement;
}

const lengthMessage = i18n.t('leagues.join.codeLength', { length: INVITE_CODE_LENGTH });
const resolver = zodResolver(
  z.object({ code: z.string().length(INVITE_CODE_LENGTH, lengthMessage) }),
);

/** Returns the parts of the form that joins and opens a league, for a sheet or a screen. */
export function useJoinForm({ initialCode = '', onJoined }: JoinFormOptions): JoinForm {
  const { t } = useTranslation();
  const joinLeagueMutation = useJoinLeagueMutation();
  const form = useForm({ resolver, defaultValues: { code: extractInviteCode(initialCode) } });
  const { submitForm, isSubmitting } = useFormSubmission(form, async (values) => {
    const league = await joinLeagueMutation.mutateAsync(values);
    onJoined?.();
    openLeague(league.id);
    showToast(t('leagues.join.success', { name: league.name }));
  });

  return {
    isEdited: form.formState.isDirty,
    codeField: (
      <Controller
        control={form.control}
        name="code"
        render={({ field, fieldState }) => (
          <CodeField
            ref={field.ref}
            autoFocus={initialCode === ''}
            label={t('leagues.join.code')}
            length={INVITE_CODE_LENGTH}
            autoCapitalize="characters"
            autoComplete="off"
            returnKeyType="go"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={(text) => field.onChange(extractInviteCode(text))}
            onSubmitEditing={submitForm}
          />
        )}
      />
    ),
    submitButton: (
      <Button label={t('leagues.join.submit')} loading={isSubmitting} onPress={submitForm} />
    ),
  };
}
