import { zodResolver } from '@hookform/resolvers/zod';
import { Redirect } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { showFormError } from '@/api';
import {
  Button,
  ConfirmDialog,
  FormScreen,
  FormTextField,
  ScreenHeader,
  showToast,
  SkeletonForm,
  useDiscardGuard,
} from '@/components';
import { QueryBoundary } from '@/features/shell';
import { nameSchema } from '@/utils/nameSchema';

import { BlockerNotice } from './BlockerNotice';
import { useSeasonsQuery, useStartSeasonMutation } from './queries';
import { SeasonEffects } from './SeasonEffects';

const seasonSchema = z.object({ name: nameSchema });

export function NewSeasonScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSeasonsQuery();
  const startSeasonMutation = useStartSeasonMutation();
  const form = useForm({
    resolver: zodResolver(seasonSchema),
    values: { name: query.data?.suggestedName ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { discardDialog } = useDiscardGuard(
    form.formState.isDirty && !startSeasonMutation.isSuccess,
  );
  const [nameToConfirm, setNameToConfirm] = useState<string | null>(null);
  const submitForm = form.handleSubmit(({ name }) => setNameToConfirm(name));

  function confirmSeason(name: string): void {
    startSeasonMutation.mutate(name, {
      onSettled: () => setNameToConfirm(null),
      onError: (error) => showFormError(form, error),
      onSuccess: () => showToast(t('seasons.create.started')),
    });
  }

  if (startSeasonMutation.isSuccess) return <Redirect href="/hall-of-fame" />;
  return (
    <FormScreen
      header={<ScreenHeader title={t('seasons.create.title')} fallbackHref="/organizer" />}
      footer={
        query.data && (
          <Button
            label={t('seasons.create.submit')}
            disabled={query.data.blocker !== null}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryBoundary inline query={query} skeleton={<SkeletonForm />}>
        {({ blocker, current }) => (
          <>
            {blocker ? (
              <BlockerNotice blocker={blocker} />
            ) : (
              <FormTextField
                control={form.control}
                name="name"
                label={t('seasons.create.name')}
                returnKeyType="done"
              />
            )}
            <SeasonEffects currentSeasonName={current.name} />
            {nameToConfirm !== null && (
              <ConfirmDialog
                visible
                destructive
                title={t('seasons.create.confirm.title', { name: current.name })}
                message={t('seasons.create.confirm.message', { name: nameToConfirm })}
                confirmLabel={t('seasons.create.confirm.submit')}
                loading={startSeasonMutation.isPending}
                onConfirm={() => confirmSeason(nameToConfirm)}
                onCancel={() => setNameToConfirm(null)}
              />
            )}
          </>
        )}
      </QueryBoundary>
      {discardDialog}
    </FormScreen>
  );
}
