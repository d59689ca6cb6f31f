import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  IconButton,
  Screen,
  ScrollBody,
  SkeletonList,
  TabHeader,
} from '@/components';
import { AccountButton } from '@/features/profile/AccountButton';
import { QueryBoundary, useLeaguesQuery } from '@/features/shell';
import { useSessionStore } from '@/store/session';
import { goBack } from '@/utils/navigation';

import { CreateLeagueSheet } from './CreateLeagueSheet';
import { JoinLeagueSheet } from './JoinLeagueSheet';
import { LeagueCard } from './LeagueCard';

export function LeaguePickerScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useLeaguesQuery();
  const [openSheet, setOpenSheet] = useState<'join' | 'create' | null>(null);
  const hasOpenLeague = useSessionStore((state) => state.selectedLeagueId !== null);
  const headerAction = hasOpenLeague ? (
    <IconButton icon="close" label={t('common.actions.close')} onPress={() => goBack('/')} />
  ) : (
    <AccountButton />
  );
  return (
    <Screen
      header={<TabHeader title={t('leagues.title')} actions={headerAction} />}
      footer={
        <>
          <Button
            variant={query.isLoadingError ? 'secondary' : 'primary'}
            icon="key-outline"
            label={t('leagues.join.title')}
            onPress={() => setOpenSheet('join')}
          />
          <Button
            variant="secondary"
            icon="add"
            label={t('leagues.create.title')}
            onPress={() => setOpenSheet('create')}
          />
        </>
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(leagues) => (
          <ScrollBody onRefresh={query.refetch}>
            {leagues.length === 0 && (
              <EmptyState
                icon="people-outline"
                title={t('leagues.empty.title')}
                message={t('leagues.empty.message')}
              />
            )}
            {leagues.map((league) => (
              <LeagueCard key={league.id} league={league} />
            ))}
          </ScrollBody>
        )}
      </QueryBoundary>
      {openSheet === 'join' && <JoinLeagueSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'create' && <CreateLeagueSheet onClose={() => setOpenSheet(null)} />}
    </Screen>
  );
}
