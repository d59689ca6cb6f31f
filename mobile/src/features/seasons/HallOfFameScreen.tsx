import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, ScreenHeader, ScrollBody, SkeletonList } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { PastSeasonCard } from './PastSeasonCard';
import { useSeasonsQuery } from './queries';

export function HallOfFameScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSeasonsQuery();
  return (
    <Screen header={<ScreenHeader title={t('seasons.hallOfFame.title')} />}>
      <QueryBoundary query={query} skeleton={<SkeletonList withBanner rowCount={3} />}>
        {({ current, past }) => (
          <ScrollBody onRefresh={query.refetch}>
            {past.map((season) => (
              <PastSeasonCard key={season.id} season={season} />
            ))}
            {past.length === 0 && (
              <EmptyState
                icon="ribbon-outline"
                title={t('seasons.hallOfFame.empty.title')}
                message={t('seasons.hallOfFame.empty.message', { name: current.name })}
                action={{
                  label: t('seasons.hallOfFame.empty.action'),
                  onPress: () => router.dismissTo('/standings'),
                }}
              />
            )}
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
