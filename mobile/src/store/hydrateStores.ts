import { useColumnQueueStore } from './columnQueue';
import { useDraftsStore } from './drafts';
import { usePendingInviteStore } from './pendingInvite';
import { usePendingLogoutsStore } from './pendingLogouts';
import { usePreferencesStore } from './preferences';
import { useServerClockStore } from './serverClock';
import { useSessionStore } from './session';
import { useUnconfirmedSignupStore } from './unconfirmedSignup';

const PERSISTED_STORES = [
  useColumnQueueStore,
  useDraftsStore,
  usePendingInviteStore,
  usePendingLogoutsStore,
  usePreferencesStore,
  useServerClockStore,
  useSessionStore,
  useUnconfirmedSignupStore,
];

export async function hydrateStores(): Promise<void> {
  await Promise.all(PERSISTED_STORES.map(async (store) => store.persist.rehydrate()));
}
