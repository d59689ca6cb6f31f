import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryProvider } from '@/api/QueryProvider';
import { OverlayHost, ScreenBannerContext } from '@/components';
import { ConnectionBanner } from '@/features/shell/ConnectionBanner';
import { CurrentLeagueProvider } from '@/features/shell/currentLeague';
import { hydrateStores } from '@/store/hydrateStores';
import { usePreferencesStore } from '@/store/preferences';
import { ThemeProvider, useAppFonts } from '@/theme';

import { AppServices } from './AppServices';
import { RootNavigator } from './RootNavigator';

void preventAutoHideAsync();

const connectionBanner = <ConnectionBanner />;

/** Renders nothing, behind the splash screen, until fonts, stores and the query cache are loaded. */
export function RootLayout(): ReactElement | null {
  const areFontsLoaded = useAppFonts();
  const [areStoresHydrated, setAreStoresHydrated] = useState(false);
  const theme = usePreferencesStore((state) => state.theme);

  useEffect(() => {
    void hydrateStores().then(() => setAreStoresHydrated(true));
  }, []);

  if (!areFontsLoaded || !areStoresHydrated) return null;
  return (
    <ThemeProvider preference={theme}>
      {/* Preloading focuses a hidden field, which can flash the keyboard at launch on iOS. */}
      <KeyboardProvider preload={false}>
        <QueryProvider>
          <CurrentLeagueProvider>
            <ScreenBannerContext value={connectionBanner}>
              <OverlayHost>
                <RootNavigator />
              </OverlayHost>
            </ScreenBannerContext>
          </CurrentLeagueProvider>
          <AppServices />
        </QueryProvider>
      </KeyboardProvider>
    </ThemeProvider>
  );
}
