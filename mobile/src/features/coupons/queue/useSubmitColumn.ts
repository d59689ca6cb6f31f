import { probeServer, useApi } from '@/api';
import { useFirstPermissionRequest } from '@/features/reminders/permission';
import { useCurrentLeague } from '@/features/shell';
import { enqueueColumn } from '@/store/columnQueue';
import type { SignsByMatch } from '@/store/drafts';
import { getServerTime } from '@/store/serverClock';

import type { ColumnProps } from '../localColumn';

/** Every submission goes through the queue, online too, so closing the app never loses one. */
export function useSubmitColumn({
  playerCoupon,
  columnKey,
}: ColumnProps): (signs: SignsByMatch) => void {
  const api = useApi();
  const { playerId } = useCurrentLeague();
  const requestPermissionOnce = useFirstPermissionRequest();
  const { leagueId, matchday } = playerCoupon.coupon;

  return (signs) => {
    const editedAt = new Date(getServerTime()).toISOString();
    enqueueColumn({ ...columnKey, leagueId, playerId, matchday, signs, editedAt });
    probeServer(api);
    requestPermissionOnce();
  };
}
