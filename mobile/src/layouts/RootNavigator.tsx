import { Stack } from 'expo-router';
import { hide } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';

import { useSessionStore } from '@/store/session';

/** When a guard removes the current route, the router falls back to `index`, which redirects. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.session !== null);
  const hasLeague = useSessionStore((state) => state.selectedLeagueId !== null);

  useEffect(() => hide(), []);

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" options={{ animation: 'none' }} />
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="(auth)" options={{ animation: 'fade' }} />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(user)" />
        <Stack.Protected guard={hasLeague}>
          <Stack.Screen name="(league)" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack.Protected>
    </Stack>
  );
}
