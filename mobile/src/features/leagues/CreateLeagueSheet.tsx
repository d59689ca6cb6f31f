import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import { TextEditSheet } from '@/components';
import { openLeague } from '@/features/shell';
import { nameSchema } from '@/utils/nameSchema';

import { useCreateLeagueMutation } from './queries';

export function CreateLeagueSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const createLeagueMutation = useCreateLeagueMutation();

  async function handleSubmit(name: string): Promise<void> {
    const league = await createLeagueMutation.mutateAsync({ name });
    openLeague(league.id, '/organizer');
  }

  return (
    <TextEditSheet
      visible
      title={t('leagues.create.title')}
      subtitle={t('leagues.create.message')}
      field={{ label: t('leagues.create.name'), placeholder: t('leagues.create.namePlaceholder') }}
      schema={nameSchema}
      submitLabel={t('leagues.create.submit')}
      onSubmit={handleSubmit}
      getErrorMessage={getErrorMessage}
      onClose={onClose}
    />
  );
}
