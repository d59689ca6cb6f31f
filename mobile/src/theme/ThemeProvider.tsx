import { ThemeProvider as NavigationThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { colorScheme, vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useMemo } from 'react';
import { useColorScheme, View } from 'react-native';

import { parseHexColor } from './color';
import { buildNavigationTheme } from './navigationTheme';
import { type Colors, type ColorScheme, themeColors } from './tokens';

interface ThemeProviderProps {
  preference: ColorScheme | 'system';
  children: ReactNode;
}

const ColorSchemeContext = createContext<ColorScheme>('light');

function buildCssVariables(colors: Colors): Record<string, string> {
  return Object.fromEntries(
    Object.entries(colors).map(([token, color]) => [`--${token}`, parseHexColor(color).join(' ')]),
  );
}

export function ThemeProvider({ preference, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const navigationTheme = useMemo(() => buildNavigationTheme(scheme), [scheme]);
  const variables = useMemo(() => vars(buildCssVariables(themeColors[scheme])), [scheme]);

  // The keyboard, the date picker and the share sheet follow the native appearance.
  useEffect(() => colorScheme.set(preference), [preference]);

  // The native root view is visible behind screen and keyboard transitions.
  useEffect(() => {
    void setBackgroundColorAsync(themeColors[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <NavigationThemeProvider value={navigationTheme}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <View className="flex-1 bg-background" style={variables}>
          {children}
        </View>
      </NavigationThemeProvider>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the token values for props that a class cannot set, such as an SVG fill. */
export function useColors(): Colors {
  return themeColors[useActiveColorScheme()];
}
