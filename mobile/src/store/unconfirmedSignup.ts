import { millisecondsInMinute } from 'date-fns/constants';

import { createPersistedStore } from './createPersistedStore';

const CODE_LIFETIME_MS = 15 * millisecondsInMinute;

/** The address that awaits its code. The system can end the app while the user reads their mail. */
export const useUnconfirmedSignupStore = createPersistedStore<{
  email: string | null;
  sentAt: number;
}>('unconfirmed-signup', { email: null, sentAt: 0 });

export function setUnconfirmedEmail(email: string | null): void {
  useUnconfirmedSignupStore.setState({ email, sentAt: Date.now() });
}

/** Returns null once the code has expired. */
export function getUnconfirmedEmail(): string | null {
  const { email, sentAt } = useUnconfirmedSignupStore.getState();
  return Date.now() - sentAt < CODE_LIFETIME_MS ? email : null;
}
