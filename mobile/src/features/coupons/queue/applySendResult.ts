import type { QueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { type Column, invalidateLeague, type League, LEAGUES_QUERY_KEY } from '@/api';
import { showToast } from '@/components';
import { i18n } from '@/i18n';
import {
  type QueuedColumn,
  refuseColumn,
  removeColumn,
  useColumnQueueStore,
} from '@/store/columnQueue';
import { deleteDraft, selectDraftSigns, useDraftsStore } from '@/store/drafts';
import { useSessionStore } from '@/store/session';

import { buildPlayerDashboardQueryKey, type PlayerDashboard } from '../queries';
import { hasChangedSigns } from '../signs';
import type { SendResult } from './sendColumn';

/** While a request is in flight, a newer column can replace its own, or the session can end. */
function isAwaitingResult(queuedColumn: QueuedColumn): boolean {
  return (
    useSessionStore.getState().session?.userId === queuedColumn.userId &&
    useColumnQueueStore.getState().queued.includes(queuedColumn)
  );
}

/** The cache is written directly because the connection can drop again before a refetch ends. */
function cacheColumn(
  queryClient: QueryClient,
  { leagueId, couponId }: QueuedColumn,
  column: Column,
): void {
  queryClient.setQueryData<PlayerDashboard>(
    buildPlayerDashboardQueryKey(leagueId),
    (dashboard) =>
      dashboard && {
        ...dashboard,
        coupons: dashboard.coupons.map((entry) =>
          entry.coupon.id === couponId ? { ...entry, column } : entry,
        ),
      },
  );
  queryClient.setQueryData<League[]>(LEAGUES_QUERY_KEY, (leagues) =>
    leagues?.map((league) => ({
      ...league,
      openCoupons: league.openCoupons.map((coupon) =>
        coupon.id === couponId ? { ...coupon, submitted: true } : coupon,
      ),
    })),
  );
}

function deleteDraftUnlessEdited(queuedColumn: QueuedColumn): void {
  const draftSigns = selectDraftSigns(useDraftsStore.getState(), queuedColumn) ?? {};
  if (!hasChangedSigns(draftSigns, queuedColumn.signs)) deleteDraft(queuedColumn);
}

/** Takes `queuedColumn` off the queue and tells the player what the server answered. */
export function applySendResult(
  queryClient: QueryClient,
  queuedColumn: QueuedColumn,
  result: SendResult,
): void {
  if (!isAwaitingResult(queuedColumn)) return;

  if (result.status === 'received') {
    cacheColumn(queryClient, queuedColumn, result.column);
    removeColumn(queuedColumn);
    deleteDraftUnlessEdited(queuedColumn);
    showToast(i18n.t('coupons.submitted'));
    void notificationAsync(NotificationFeedbackType.Success);
  } else {
    refuseColumn(queuedColumn, result.errorCode);
    // After a conflict the stored column counts. Otherwise the coupon may be published again.
    if (result.isConflict) deleteDraftUnlessEdited(queuedColumn);
    showToast(
      i18n.t('coupons.refusal.toast', { reason: i18n.t(`errors.${result.errorCode}`) }),
      'error',
    );
    void notificationAsync(NotificationFeedbackType.Error);
  }
  void invalidateLeague(queryClient, queuedColumn.leagueId);
}
