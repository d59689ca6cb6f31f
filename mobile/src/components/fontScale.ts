import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 1.5;
export const MAX_DENSE_FONT_SCALE = 1.3;

/** Returns the factor by which a box must grow to hold `dense` text. */
export function useDenseFontScale(): number {
  return Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_DENSE_FONT_SCALE);
}
