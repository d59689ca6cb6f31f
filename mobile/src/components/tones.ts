import { type ColorToken, useColors } from '@/theme';

const toneTokens = {
  default: 'foreground',
  muted: 'muted',
  primary: 'primary-text',
  accent: 'accent-text',
  success: 'success-text',
  danger: 'danger-text',
  warning: 'warning-text',
  onPrimary: 'primary-foreground',
  onAccent: 'accent-foreground',
  onMedal: 'medal-foreground',
} satisfies Record<string, ColorToken>;

/** The colour of a text or an icon, named by meaning. */
export type Tone = keyof typeof toneTokens;

export function useToneColor(tone: Tone): string {
  return useColors()[toneTokens[tone]];
}
