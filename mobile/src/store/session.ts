import { clearColumnQueue, useQueuedColumns } from './columnQueue';
import { createPersistedStore } from './createPersistedStore';
import { clearDrafts } from './drafts';
import { addPendingLogout } from './pendingLogouts';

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

/** Ends the session, if the server has not, and deletes the drafts and queue of `userId`. */
export function clearUserData(userId: string): void {
  endSession();
  clearDrafts(userId);
  clearColumnQueue(userId);
}

/** Works offline too: the server is asked to revoke the session once it is reachable. */
export function signOut(): void {
  const { session } = useSessionStore.getState();
  if (session === null) return;
  clearUserData(session.userId);
  addPendingLogout(session.token);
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
