import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api';
import {
  Button,
  EmptyState,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
  showToast,
  TextEditSheet,
} from '@/components';
import { QueryBoundary } from '@/features/shell';
import { nameSchema } from '@/utils/nameSchema';

import { useCreateTeamMutation, useTeamsQuery } from './queries';
import { TeamList } from './TeamList';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useTeamsQuery();
  const createTeamMutation = useCreateTeamMutation();
  const [isCreating, setIsCreating] = useState(false);
  const createAction = {
    label: t('teams.create'),
    icon: 'add',
    onPress: () => setIsCreating(true),
  } as const;

  async function createTeam(name: string): Promise<void> {
    await createTeamMutation.mutateAsync(name);
    showToast(t('teams.created'));
  }

  return (
    <Screen header={<ScreenHeader title={t('teams.title')} fallbackHref="/organizer" />}>
      <QueryBoundary query={query}>
        {(teams) =>
          teams.length === 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyState
                icon="shield-outline"
                title={t('teams.emptyTitle')}
                message={t('teams.emptyMessage')}
                action={createAction}
              />
            </ScrollBody>
          ) : (
            <>
              <TeamList teams={teams} onRefresh={query.refetch} />
              <ScreenFooter>
                <Button {...createAction} />
              </ScreenFooter>
            </>
          )
        }
      </QueryBoundary>
      <TextEditSheet
        visible={isCreating}
        title={t('teams.create')}
        field={{
          label: t('teams.name'),
          placeholder: t('teams.namePlaceholder'),
          autoCapitalize: 'words',
        }}
        schema={nameSchema}
        submitLabel={t('common.actions.create')}
        onSubmit={createTeam}
        getErrorMessage={getErrorMessage}
        onClose={() => setIsCreating(false)}
      />
    </Screen>
  );
}
