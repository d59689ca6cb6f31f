import { type ApiClient, type Column, type ErrorCode, hasErrorStatus, unwrap } from '@/api';
import type { QueuedColumn } from '@/store/columnQueue';

import { fetchPlayerDashboard } from '../queries';
import { getColumnSigns, hasChangedSigns } from '../signs';

export type SendResult =
  | { status: 'received'; column: Column }
  | { status: 'refused'; errorCode: ErrorCode; isConflict: boolean };

async function fetchStoredColumn(
  api: ApiClient,
  { leagueId, couponId, playerId }: QueuedColumn,
  isCouponClosed: boolean,
): Promise<Column | undefined> {
  // The dashboard omits scored coupons, and the list of columns is hidden until the deadline.
  if (isCouponClosed) {
    const columns = await unwrap(
      api.GET('/coupons/{id}/columns', { params: { path: { id: couponId } } }),
    );
    return columns.find((column) => column.playerId === playerId);
  }
  const { coupons } = await fetchPlayerDashboard(api, leagueId);
  return coupons.find(({ coupon }) => coupon.id === couponId)?.column ?? undefined;
}

/** Sends `queuedColumn` once. Rejects if the outcome is unknown or the failure is temporary. */
export async function sendColumn(api: ApiClient, queuedColumn: QueuedColumn): Promise<SendResult> {
  const { couponId, signs, editedAt } = queuedColumn;
  const picks = Object.entries(signs).map(([matchId, sign]) => ({ matchId, sign }));
  try {
    const column = await unwrap(
      api.PUT('/coupons/{id}/column', {
        params: { path: { id: couponId } },
        body: { picks, editedAt },
      }),
    );
    return { status: 'received', column };
  } catch (error) {
    if (!hasErrorStatus(error, 403, 404, 409, 422)) throw error;
    const isConflict = error.status === 409;
    if (isConflict) {
      // An equal stored column means that an earlier attempt arrived and its response was lost.
      const column = await fetchStoredColumn(api, queuedColumn, error.code === 'deadline_passed');
      if (column && !column.carriedOver && !hasChangedSigns(signs, getColumnSigns(column))) {
        return { status: 'received', column };
      }
    }
    return { status: 'refused', errorCode: error.code, isConflict };
  }
}
