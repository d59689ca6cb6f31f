export { ThemeProvider, useActiveColorScheme, useColors } from './ThemeProvider';
export { avatarColors, type ColorToken, fontFamilies } from './tokens';
export { useAppFonts } from './useAppFonts';
