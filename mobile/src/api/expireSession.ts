import { showToast } from '@/components';
import { i18n } from '@/i18n';
import { endSession, useSessionStore } from '@/store/session';

/** Returns the user to sign-in if `token`, which the server rejected, is still the current one. */
export function expireSession(token: string): void {
  if (useSessionStore.getState().session?.token !== token) return;
  endSession();
  showToast(i18n.t('errors.unauthenticated'), 'info');
}
