// tailwind.config.js loads this file in Node, so it imports nothing.

export type ColorScheme = 'light' | 'dark';

const lightColors = {
  background: '#F5F7FA',
  surface: '#FFFFFF',
  inset: '#EBF0F5',
  raised: '#FFFFFF',
  border: '#E2E8F0',
  'border-strong': '#C3CDDA',
  foreground: '#0F172A',
  muted: '#566376',
  primary: '#FF5014',
  'primary-foreground': '#020617',
  'primary-text': '#B03608',
  'primary-tint': '#FFEFE6',
  accent: '#0E7490',
  'accent-foreground': '#FFFFFF',
  'accent-text': '#0B6078',
  'accent-tint': '#E3F8FC',
  success: '#059669',
  'success-text': '#065F46',
  'success-tint': '#DCFAEA',
  danger: '#DC2626',
  'danger-text': '#A31B1B',
  'danger-tint': '#FEE8E8',
  'warning-text': '#7C3D0B',
  'warning-tint': '#FEF3D0',
  gold: '#F2B705',
  silver: '#B4BFCD',
  bronze: '#D98B4F',
  'medal-foreground': '#020617',
  'switch-thumb': '#FFFFFF',
  backdrop: '#0F172A',
};

export type ColorToken = keyof typeof lightColors;
export type Colors = Record<ColorToken, string>;

const darkColors: Colors = {
  background: '#020617',
  surface: '#0F172A',
  inset: '#1E293B',
  raised: '#36445A',
  border: '#222B3E',
  'border-strong': '#3B475C',
  foreground: '#FFFFFF',
  muted: '#98A6BA',
  primary: '#FF5014',
  'primary-foreground': '#020617',
  'primary-text': '#FF8552',
  'primary-tint': '#35201F',
  accent: '#22DDF5',
  'accent-foreground': '#020617',
  'accent-text': '#5CE6F8',
  'accent-tint': '#112F42',
  success: '#10D97A',
  'success-text': '#6EE7B7',
  'success-tint': '#0F3535',
  danger: '#FF4562',
  'danger-text': '#FF8A96',
  'danger-tint': '#3A1B30',
  'warning-text': '#FCD34D',
  'warning-tint': '#332F24',
  gold: '#FFC933',
  silver: '#C6D0DD',
  bronze: '#DE9459',
  'medal-foreground': '#020617',
  'switch-thumb': '#FFFFFF',
  backdrop: '#000000',
};

export const themeColors: Record<ColorScheme, Colors> = { light: lightColors, dark: darkColors };

export const avatarColors: Record<ColorScheme, { background: string; foreground: string }[]> = {
  light: [
    { background: '#F6D0D0', foreground: '#5E0D0D' },
    { background: '#F6E4D0', foreground: '#5E380D' },
    { background: '#F6D0E0', foreground: '#5E0D2F' },
    { background: '#D0F6DE', foreground: '#0D5E2B' },
    { background: '#D0F6F1', foreground: '#0D5E53' },
    { background: '#D0E6F6', foreground: '#0D3C5E' },
    { background: '#D0D5F6', foreground: '#0D185E' },
    { background: '#E2D0F6', foreground: '#330D5E' },
    { background: '#F6D0F3', foreground: '#5E0D57' },
  ],
  dark: [
    { background: '#562525', foreground: '#FBB6B6' },
    { background: '#563F25', foreground: '#FBDBB6' },
    { background: '#562539', foreground: '#FBB6D3' },
    { background: '#255637', foreground: '#B6FBD0' },
    { background: '#25564F', foreground: '#B6FBF2' },
    { background: '#254156', foreground: '#B6DEFB' },
    { background: '#252B56', foreground: '#B6C0FB' },
    { background: '#3C2556', foreground: '#D6B6FB' },
    { background: '#562552', foreground: '#FBB6F5' },
  ],
};

/** One family for each weight, because Android ignores `fontWeight` on fonts loaded at runtime. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  display: 'Orbitron_700Bold',
};
