import type { Theme } from '@/api/types';

import { createPersistedStore } from './createPersistedStore';

interface PreferencesState {
  theme: Theme;
  isLocalReminderEnabled: boolean;
  hasRequestedNotificationPermission: boolean;
}

export const usePreferencesStore = createPersistedStore<PreferencesState>('preferences', {
  theme: 'system',
  isLocalReminderEnabled: true,
  hasRequestedNotificationPermission: false,
});

export function setTheme(theme: Theme): void {
  usePreferencesStore.setState({ theme });
}

export function setLocalReminderEnabled(isLocalReminderEnabled: boolean): void {
  usePreferencesStore.setState({ isLocalReminderEnabled });
}

export function markNotificationPermissionRequested(): void {
  usePreferencesStore.setState({ hasRequestedNotificationPermission: true });
}
