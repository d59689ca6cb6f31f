import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScrollBody, showToast, SkeletonList, TabHeader } from '@/components';
import { useIsCurrentLeagueLoaded } from '@/features/shell/currentLeague';
import { useLeaguesQuery } from '@/features/shell/queries';
import { QueryErrorState } from '@/features/shell/QueryErrorState';
import { selectLeague, useSessionStore } from '@/store/session';

import { StackLayout } from './StackLayout';

/** Shows the league's routes once the league is loaded, and leaves them when membership ends. */
export function LeagueLayout(): ReactElement {
  const { t } = useTranslation();
  const selectedLeagueId = useSessionStore((state) => state.selectedLeagueId);
  const isLeagueLoaded = useIsCurrentLeagueLoaded();
  const { data: leagues, error, isSuccess, isFetching, refetch } = useLeaguesQuery();

  // A league that was just created or joined is missing from the list until its refetch ends.
  const isMembershipLost =
    selectedLeagueId !== null &&
    isSuccess &&
    !isFetching &&
    !leagues.some(({ id }) => id === selectedLeagueId);

  useEffect(() => {
    if (!isMembershipLost) return;
    selectLeague(null);
    showToast(t('shell.membershipLost'), 'info');
  }, [isMembershipLost, t]);

  if (isLeagueLoaded) return <StackLayout />;
  return (
    <Screen header={<TabHeader title={t('common.appName')} />}>
      <ScrollBody>
        {error ? (
          <QueryErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <SkeletonList withBanner />
        )}
      </ScrollBody>
    </Screen>
  );
}
