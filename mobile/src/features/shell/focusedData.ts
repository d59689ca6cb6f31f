import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const useFocusedDataStore = create<{ entries: { updatedAt: number }[] }>(() => ({ entries: [] }));

/** Records, while the screen is focused, when its data was fetched. 0 means that it has none. */
export function useRecordDataUpdatedAt(updatedAt: number): void {
  useFocusEffect(
    useCallback(() => {
      if (updatedAt === 0) return;
      const entry = { updatedAt };
      useFocusedDataStore.setState(({ entries }) => ({ entries: [...entries, entry] }));
      return () =>
        useFocusedDataStore.setState(({ entries }) => ({
          entries: entries.filter((other) => other !== entry),
        }));
    }, [updatedAt]),
  );
}

/** Returns when the oldest data of the focused screen was fetched, or null if it has none. */
export function useOldestDataUpdatedAt(): number | null {
  return useFocusedDataStore(({ entries }) =>
    entries.length > 0 ? Math.min(...entries.map(({ updatedAt }) => updatedAt)) : null,
  );
}
