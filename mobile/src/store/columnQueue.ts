import { useShallow } from 'zustand/react/shallow';

import type { ErrorCode } from '@/api/types';

import { createPersistedStore } from './createPersistedStore';
import { type ColumnKey, isSameColumn, type SignsByMatch } from './drafts';

/** A submitted column that the server has not answered yet. */
export interface QueuedColumn extends ColumnKey {
  leagueId: string;
  playerId: string;
  matchday: number;
  signs: SignsByMatch;
  editedAt: string;
}

export interface RefusedColumn extends QueuedColumn {
  errorCode: ErrorCode;
}

interface ColumnQueueState {
  queued: QueuedColumn[];
  /** A refusal stays until the player dismisses it or `enqueueColumn` makes it obsolete. */
  refused: RefusedColumn[];
}

/** Holds at most one item, queued or refused, for each user and coupon. */
export const useColumnQueueStore = createPersistedStore<ColumnQueueState>('column-queue', {
  queued: [],
  refused: [],
});

function getStateWithout(isExcluded: (column: QueuedColumn) => boolean): ColumnQueueState {
  const { queued, refused } = useColumnQueueStore.getState();
  return {
    queued: queued.filter((column) => !isExcluded(column)),
    refused: refused.filter((column) => !isExcluded(column)),
  };
}

export function enqueueColumn(column: QueuedColumn): void {
  // The notice of a missed deadline would otherwise stay above the league's later coupons.
  const isObsolete = ({ playerId, errorCode }: RefusedColumn): boolean =>
    playerId === column.playerId && errorCode === 'deadline_passed';
  const { queued, refused } = getStateWithout((other) => isSameColumn(other, column));
  useColumnQueueStore.setState({
    queued: [...queued, column],
    refused: refused.filter((refusal) => !isObsolete(refusal)),
  });
}

export function refuseColumn(column: QueuedColumn, errorCode: ErrorCode): void {
  const { queued, refused } = getStateWithout((other) => isSameColumn(other, column));
  useColumnQueueStore.setState({ queued, refused: [...refused, { ...column, errorCode }] });
}

/** Removes the queued or refused column that `key` identifies. */
export function removeColumn(key: ColumnKey): void {
  useColumnQueueStore.setState(getStateWithout((column) => isSameColumn(column, key)));
}

export function clearColumnQueue(userId: string): void {
  useColumnQueueStore.setState(getStateWithout((column) => column.userId === userId));
}

export function useQueuedColumns(userId: string | undefined): QueuedColumn[] {
  return useColumnQueueStore(
    useShallow(({ queued }) => queued.filter((column) => column.userId === userId)),
  );
}
