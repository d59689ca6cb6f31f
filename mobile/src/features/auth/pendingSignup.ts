import { createStore } from 'zustand';

import type { Schemas } from '@/api';

/**
 * The sign-up that awaits its code, needed to resend the code and to log in afterwards.
 * It holds the password, so it is neither persisted nor passed as a route parameter.
 */
export const pendingSignupStore = createStore<{ signup: Schemas['SignupInput'] | null }>(() => ({
  signup: null,
}));
