import { useSyncExternalStore } from 'react';

import { getServerTime } from '@/store/serverClock';

/** Under a second, so that timer drift never makes the countdown skip one. */
const TICK_INTERVAL_MS = 500;

function subscribeToTicks(listener: () => void): () => void {
  const interval = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Derives a value from the server's time, and re-renders only when that value changes. */
export function useServerClock<Value extends boolean | number | string>(
  selector: (serverTime: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToTicks, () => selector(getServerTime()));
}
