import { createPersistedStore } from './createPersistedStore';

/** The code of an invite link that was opened while signed out. */
export const usePendingInviteStore = createPersistedStore<{ code: string | null }>(
  'pending-invite',
  { code: null },
);

export function setPendingInviteCode(code: string | null): void {
  usePendingInviteStore.setState({ code });
}
