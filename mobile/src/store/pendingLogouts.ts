import { createPersistedStore } from './createPersistedStore';

/** The tokens of sessions that ended on this phone and that the server has not revoked yet. */
export const usePendingLogoutsStore = createPersistedStore<{ tokens: string[] }>(
  'pending-logouts',
  { tokens: [] },
);

export function addPendingLogout(token: string): void {
  usePendingLogoutsStore.setState(({ tokens }) => ({ tokens: [...tokens, token] }));
}

export function removePendingLogout(token: string): void {
  usePendingLogoutsStore.setState(({ tokens }) => ({
    tokens: tokens.filter((other) => other !== token),
  }));
}
