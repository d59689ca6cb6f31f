import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Screen, ScreenHeader, ScrollBody, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { openNewCup } from '../navigation';
import { NoCups } from '../NoCups';
import { useCupsQuery } from '../queries';
import { ManagedCupRow } from './ManagedCupRow';

export function ManageCupsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useCupsQuery();
  const hasCups = query.data !== undefined && query.data.length > 0;
  return (
    <Screen
      header={<ScreenHeader title={t('common.tabs.cups')} fallbackHref="/organizer" />}
      footer={hasCups && <Button icon="add" label={t('cups.manage.create')} onPress={openNewCup} />}
    >
      <QueryBoundary query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(cups) => (
          <ScrollBody onRefresh={query.refetch}>
            {hasCups ? (
              <ListCard>
                {cups.map((cup) => (
                  <ManagedCupRow key={cup.id} cup={cup} />
                ))}
              </ListCard>
            ) : (
              <NoCups />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
