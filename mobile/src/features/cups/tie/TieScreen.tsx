import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, Screen, ScreenHeader, ScrollBody, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { useCupTieQuery } from '../queries';
import { TieMatchRow } from './TieMatchRow';
import { TieSummary } from './TieSummary';

export function TieScreen(): ReactElement {
  const { t } = useTranslation();
  const { cupId, tieNo } = useLocalSearchParams<{ cupId: string; tieNo: string }>();
  const query = useCupTieQuery(cupId, Number(tieNo));
  return (
    <Screen
      header={
        <ScreenHeader
          title={query.data?.cupName ?? t('cups.tie.title')}
          fallbackHref={{ pathname: '/cup/[cupId]', params: { cupId } }}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner />}>
        {(columns) => (
          <ScrollBody onRefresh={query.refetch}>
            <TieSummary columns={columns} />
            <ListCard>
              {columns.matches.map((match) => (
                <TieMatchRow
                  key={match.id}
                  match={match}
                  columnA={columns.sideA.column}
                  columnB={columns.sideB.column}
                />
              ))}
            </ListCard>
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
