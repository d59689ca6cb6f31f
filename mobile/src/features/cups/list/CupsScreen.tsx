import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, Screen, ScrollBody, SkeletonList } from '@/components';
import { LeagueHeader, QueryBoundary, useCurrentLeague } from '@/features/shell';

import { openNewCup } from '../navigation';
import { NoCups } from '../NoCups';
import { useCupsQuery } from '../queries';
import { CupCard } from './CupCard';

export function CupsScreen(): ReactElement {
  const { t } = useTranslation();
  const { role } = useCurrentLeague();
  const query = useCupsQuery();
  const createButton = role === 'organizer' && (
    <IconButton icon="add" label={t('cups.manage.create')} onPress={openNewCup} />
  );
  return (
    <Screen header={<LeagueHeader title={t('common.tabs.cups')} actions={createButton} />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={2} />}>
        {(cups) => (
          <ScrollBody onRefresh={query.refetch}>
            {cups.length === 0 && <NoCups />}
            {cups.map((cup) => (
              <CupCard key={cup.id} cup={cup} />
            ))}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
