import { clearColumnQueue, useQueuedColumns } from './columnQueue';
import { createPersistedStore } from './createPersistedStore';
import { clearDrafts } from './drafts';

interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  selectedLeagueId: string | null;
}

const SIGNED_OUT_STATE: SessionState = { session: null, selectedLeagueId: null };

export const useSessionStore = createPersistedStore('session', SIGNED_OUT_STATE);

export function startSession(session: Session): void {
  useSessionStore.setState({ session, selectedLeagueId: null });
}

/**
 * Ends the session if `token`, which the server rejected, is still the current one. The user's
 * drafts and queued columns are kept for their next sign-in.
 */
export function expireSession(token: string): void {
  if (useSessionStore.getState().session?.token === token)
    useSessionStore.setState(SIGNED_OUT_STATE);
}

/** Ends the session and deletes the user's drafts and queued columns. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  if (!session) return;
  useSessionStore.setState(SIGNED_OUT_STATE);
  clearDrafts(session.userId);
  clearColumnQueue(session.userId);
}

export function selectLeague(leagueId: string | null): void {
  useSessionStore.setState({ selectedLeagueId: leagueId });
}

export function useUserId(): string | undefined {
  return useSessionStore((state) => state.session?.userId);
}

/** Returns how many of the signed-in user's columns wait to be sent. */
export function useQueuedColumnCount(): number {
  return useQueuedColumns(useUserId()).length;
}
