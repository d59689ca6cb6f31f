import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { useColors } from '@/theme';

const SHIELD_PATH = 'M9 .6 17.2 3V10C17.2 15 13.8 18.4 9 20.4 4.2 18.4 .8 15 .8 10V3Z';
const RIGHT_HALF_PATH = 'M9 .6 17.2 3V10C17.2 15 13.8 18.4 9 20.4Z';

interface TeamShieldProps {
  primaryColor: string;
  secondaryColor: string;
  /** Height in points. */
  size?: number;
}

export function TeamShield({
  primaryColor,
  secondaryColor,
  size = 20,
}: TeamShieldProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={(size * 18) / 21} height={size} viewBox="0 0 18 21">
        <Path d={SHIELD_PATH} fill={primaryColor} />
        <Path d={RIGHT_HALF_PATH} fill={secondaryColor} />
        {/* The outline keeps a black or white kit visible in both themes. */}
        <Path
          d={SHIELD_PATH}
          fill="none"
          stroke={colors.muted}
          strokeOpacity={0.7}
          strokeWidth={0.8}
        />
      </Svg>
    </View>
  );
}
