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

/** Keeps the user's drafts and queued columns for their next sign-in. */
export function endSession(): void {
  useSessionStore.setState(SIGNED_OUT_STATE);
}

/**
 * Ends the session and deletes the user's drafts and queued columns. Pass `userId` if the server may
 * have ended the session already.
 */
export function signOut(userId = useSessionStore.getState().session?.userId): void {
  if (userId === undefined) return;
  endSession();
  clearDrafts(userId);
  clearColumnQueue(userId);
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
