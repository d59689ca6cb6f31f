import type { ReactElement } from 'react';
import { Circle, G, Line, Polyline, Svg, Text as SvgText } from 'react-native-svg';

import { fontFamilies, useColors } from '@/theme';
import { formatOrdinal } from '@/utils/text';

import { buildRankTicks, selectLabelIndexes } from './chartTicks';

export const CHART_HEIGHT = 136;
const MARGIN = { top: 8, right: 14, bottom: 24, left: 36 };

export interface RankSeries {
  name: string;
  color: 'primary' | 'accent';
  /** One for each matchday. */
  ranks: number[];
}

interface RankChartProps {
  width: number;
  /** At least two. */
  matchdayLabels: string[];
  series: RankSeries[];
}

/** Rank by matchday, with rank 1 at the top. */
export function RankChart({ width, matchdayLabels, series }: RankChartProps): ReactElement {
  const colors = useColors();
  const labelProps = { fill: colors.muted, fontFamily: fontFamilies.regular, fontSize: 11 };
  const rankTicks = buildRankTicks(Math.max(...series.flatMap(({ ranks }) => ranks)));
  const lastIndex = matchdayLabels.length - 1;
  const matchdayWidth = (width - MARGIN.left - MARGIN.right) / lastIndex;
  const rankHeight = (CHART_HEIGHT - MARGIN.top - MARGIN.bottom) / (Math.max(...rankTicks) - 1);
  const getX = (index: number): number => MARGIN.left + index * matchdayWidth;
  const getY = (rank: number): number => MARGIN.top + (rank - 1) * rankHeight;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {rankTicks.map((rank) => (
        <G key={rank} transform={`translate(0 ${getY(rank)})`}>
          <SvgText {...labelProps} y={4}>
            {formatOrdinal(rank)}
          </SvgText>
          <Line x1={getX(0)} x2={getX(lastIndex)} stroke={colors.border} />
        </G>
      ))}
      {selectLabelIndexes(matchdayLabels.length).map((index) => (
        <SvgText
          key={index}
          {...labelProps}
          x={getX(index)}
          y={CHART_HEIGHT - 2}
          textAnchor="middle"
        >
          {matchdayLabels[index]}
        </SvgText>
      ))}
      {series.map(({ color, ranks }) => (
        <G key={color}>
          <Polyline
            points={ranks.map((rank, index) => `${getX(index)},${getY(rank)}`).join(' ')}
            fill="none"
            stroke={colors[color]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle
            cx={getX(lastIndex)}
            cy={getY(ranks[lastIndex] ?? 1)}
            r={4}
            fill={colors[color]}
          />
        </G>
      ))}
    </Svg>
  );
}
