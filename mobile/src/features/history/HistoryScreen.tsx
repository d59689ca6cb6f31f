import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader, ScrollBody } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { EventList } from './EventList';
import { useHistoryQuery } from './queries';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useHistoryQuery();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  // Scrolling loads the next page. The button shows that it is loading and retries after a failure.
  const loadMoreButton = query.hasNextPage ? (
    <Button
      variant="secondary"
      label={t('history.loadMore')}
      loading={query.isFetching}
      onPress={loadNextPage}
      className="mt-3"
    />
  ) : null;

  return (
    <Screen header={<ScreenHeader title={t('history.title')} />}>
      <QueryBoundary query={query}>
        {(events) =>
          events.length === 0 ? (
            <ScrollBody onRefresh={query.refetch}>
              <EmptyState
                icon="time-outline"
                title={t('history.empty.title')}
                message={t('history.empty.message')}
                action={{
                  label: t('history.empty.action'),
                  onPress: () => router.dismissTo('/coupon'),
                }}
              />
            </ScrollBody>
          ) : (
            <EventList
              events={events}
              footer={loadMoreButton}
              onEndReached={loadNextPage}
              onRefresh={query.refetch}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
