import { createPersistedStore } from './createPersistedStore';

/** Smaller differences are network jitter; ignoring them saves a storage write for each response. */
const OFFSET_TOLERANCE_MS = 500;

export const useServerClockStore = createPersistedStore('server-clock', { offsetMs: 0 });

/** Returns the server's time at `phoneTime`, both in epoch milliseconds. It works offline too. */
export function getServerTime(phoneTime = Date.now()): number {
  return phoneTime + useServerClockStore.getState().offsetMs;
}

/** Updates the offset, assuming that `serverTime` was read halfway through the round trip. */
export function recordServerTime(serverTime: number, requestStartTime: number): void {
  const offsetMs = Math.round(serverTime - (requestStartTime + Date.now()) / 2);
  if (Math.abs(offsetMs - useServerClockStore.getState().offsetMs) > OFFSET_TOLERANCE_MS) {
    useServerClockStore.setState({ offsetMs });
  }
}
