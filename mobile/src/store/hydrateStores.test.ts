import { useColumnQueueStore } from './columnQueue';
import { useDraftsStore } from './drafts';
import { hydrateStores } from './hydrateStores';
import { usePendingInviteStore } from './pendingInvite';
import { usePendingLogoutsStore } from './pendingLogouts';
import { usePreferencesStore } from './preferences';
import { useServerClockStore } from './serverClock';
import { useSessionStore } from './session';
import { useUnconfirmedSignupStore } from './unconfirmedSignup';

// A restart under Jest keeps the modules, so a store that is never loaded would seem to persist.
it.each(
  Object.entries({
    useColumnQueueStore,
    useDraftsStore,
    usePendingInviteStore,
    usePendingLogoutsStore,
    usePreferencesStore,
    useServerClockStore,
    useSessionStore,
    useUnconfirmedSignupStore,
  }),
)('loads %s from storage', async (_name, store) => {
  await hydrateStores();

  expect(store.persist.hasHydrated()).toBe(true);
});
