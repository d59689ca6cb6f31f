import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import { type Tone, useToneColor } from './tones';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone` with a value from `useColors()`. */
  color?: ColorValue;
}

/** A decorative glyph. Screen readers skip it, so the meaning must also be in a text or label. */
export function Icon({ name, size = 20, tone = 'default', color }: IconProps): ReactElement {
  const toneColor = useToneColor(tone);
  return <Ionicons aria-hidden name={name} size={size} color={color ?? toneColor} />;
}
