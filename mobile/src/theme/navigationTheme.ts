import type { Theme } from 'expo-router';

import { type ColorScheme, fontFamilies, themeColors } from './tokens';

export function buildNavigationTheme(scheme: ColorScheme): Theme {
  const colors = themeColors[scheme];
  return {
    dark: scheme === 'dark',
    colors: {
      primary: colors['primary-text'],
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: colors.primary,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
