import { type QueuedColumn, useColumnQueueStore } from '@/store/columnQueue';
import {
  type ColumnKey,
  isSameColumn,
  selectDraftSigns,
  type SignsByMatch,
  useDraftsStore,
} from '@/store/drafts';

import type { PlayerCoupon } from './queries';
import { filterSigns, getColumnSigns, hasChangedSigns } from './signs';

/** The props of a component that shows the signed-in user's column on one coupon. */
export interface ColumnProps {
  playerCoupon: PlayerCoupon;
  columnKey: ColumnKey;
}

interface LocalColumn {
  /** The submitted signs, overridden by those tapped since. */
  signs: SignsByMatch;
  isQueued: boolean;
  hasUnsentChanges: boolean;
}

function useQueuedColumn(columnKey: ColumnKey): QueuedColumn | undefined {
  return useColumnQueueStore(({ queued }) =>
    queued.find((column) => isSameColumn(column, columnKey)),
  );
}

/** Returns the signs of the queued column, or else of the server's. Taps do not re-render it. */
export function useSubmittedSigns({ playerCoupon, columnKey }: ColumnProps): SignsByMatch {
  return useQueuedColumn(columnKey)?.signs ?? getColumnSigns(playerCoupon.column);
}

/** Returns the column as it stands on this phone. Every tap re-renders it. */
export function useLocalColumn({ playerCoupon, columnKey }: ColumnProps): LocalColumn {
  const submittedSigns = useSubmittedSigns({ playerCoupon, columnKey });
  const draftSigns = useDraftsStore((state) => selectDraftSigns(state, columnKey));
  const signs = filterSigns({ ...submittedSigns, ...draftSigns }, playerCoupon.coupon.matches);
  return {
    signs,
    isQueued: useQueuedColumn(columnKey) !== undefined,
    hasUnsentChanges: hasChangedSigns(signs, submittedSigns),
  };
}
