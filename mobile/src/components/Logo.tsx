import type { ReactElement } from 'react';
import { View } from 'react-native';
import { G, Path, Rect, Svg } from 'react-native-svg';

import { type ColorToken, useColors } from '@/theme';

const VIEW_BOX_WIDTH = 186;
const VIEW_BOX_HEIGHT = 58;

const tiles: { offset: number; fill: ColorToken; stroke: ColorToken; glyphPath: string }[] = [
  { offset: 10, fill: 'primary', stroke: 'primary-foreground', glyphPath: 'M22.5 24 30 19V39' },
  {
    offset: 70,
    fill: 'foreground',
    stroke: 'background',
    glyphPath: 'M20.5 19 35.5 39M35.5 19 20.5 39',
  },
  {
    offset: 130,
    fill: 'accent',
    stroke: 'accent-foreground',
    glyphPath: 'M21.5 24.5C21.5 17 34.5 17 34.5 24.5 34.5 29.5 27 33 21.5 39H35',
  },
];

/** The three slanted 1 X 2 tiles. It is an SVG because Android cannot skew a View. */
export function Logo({ height = VIEW_BOX_HEIGHT }: { height?: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        height={height}
        width={(height * VIEW_BOX_WIDTH) / VIEW_BOX_HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
      >
        {tiles.map(({ offset, fill, stroke, glyphPath }) => (
          <G key={offset} transform={`translate(${offset} 0) skewX(-10)`}>
            <Rect width={56} height={VIEW_BOX_HEIGHT} rx={14} fill={colors[fill]} />
            <Path
              d={glyphPath}
              fill="none"
              stroke={colors[stroke]}
              strokeWidth={5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </G>
        ))}
      </Svg>
    </View>
  );
}
