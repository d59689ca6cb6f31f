import type { ReactElement } from 'react';

import { Text } from './Text';
import type { Tone } from './tones';

interface NumeralProps {
  value: number;
  tone?: Tone;
}

/** A large score or count. 0 is set in Inter, because Orbitron's looks like a missing glyph. */
export function Numeral({ value, tone }: NumeralProps): ReactElement {
  return (
    <Text variant="numeral" weight={value === 0 ? 'bold' : undefined} tone={tone} dense>
      {value}
    </Text>
  );
}
