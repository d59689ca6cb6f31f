import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useEffect } from 'react';

import { retryWithBackoff, useApi, useIsInForeground, useIsOnline } from '@/api';
import { type QueuedColumn, useQueuedColumns } from '@/store/columnQueue';
import { useUserId } from '@/store/session';

import { applySendResult } from './applySendResult';
import { sendColumn } from './sendColumn';

function ColumnSender({ column }: { column: QueuedColumn }): null {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isOnline || !isInForeground) return;
    return retryWithBackoff(async () =>
      applySendResult(queryClient, column, await sendColumn(api, column)),
    );
  }, [api, queryClient, column, isOnline, isInForeground]);

  return null;
}

/**
 * Sends the signed-in user's queued columns at launch, on reconnect and on return to the foreground.
 * Each column has its own backoff, so one that keeps failing delays no other.
 */
export function ColumnQueueSender(): ReactElement[] {
  const columns = useQueuedColumns(useUserId());
  return columns.map((column) => <ColumnSender key={column.couponId} column={column} />);
}
