import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
  SkeletonList,
  VirtualizedListCard,
} from '@/components';
import { QueryBoundary } from '@/features/shell';

import { PlayerColumnRow } from './PlayerColumnRow';
import { PlayerSummary } from './PlayerSummary';
import { usePlayerProfileQuery } from './queries';
import { RankChartCard } from './RankChartCard';

export function PlayerScreen(): ReactElement {
  const { t } = useTranslation();
  const { playerId, seasonId } = useLocalSearchParams<{ playerId: string; seasonId?: string }>();
  const query = usePlayerProfileQuery(playerId, seasonId);
  const categoryNames = new Set(query.data?.matchdays.map((column) => column.categoryName));
  return (
    <Screen header={<ScreenHeader title={t('players.title')} fallbackHref="/standings" />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner />}>
        {(profile) => (
          <VirtualizedListCard
            data={profile.matchdays.filter((column) => profile.active || !column.hidden)}
            keyExtractor={(column) => column.couponId}
            renderRow={(column) => (
              <PlayerColumnRow column={column} showCategory={categoryNames.size > 1} />
            )}
            onRefresh={query.refetch}
            header={
              <>
                <PlayerSummary profile={profile} />
                {profile.rankHistory.length > 1 && <RankChartCard profile={profile} />}
                <SectionHeader title={t('players.columns.title')} />
                {profile.matchdays.length === 0 && (
                  <Notice
                    message={t(seasonId ? 'seasons.noMatchdays.message' : 'players.columns.empty')}
                  />
                )}
              </>
            }
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
