import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Creates a store that is saved in AsyncStorage under `name` and loaded by `hydrateStores`. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): PersistedStore<State> {
  return create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage<State>(() => AsyncStorage),
      skipHydration: true,
      merge: (storedState) => Object.assign({}, initialState, storedState),
    }),
  );
}
