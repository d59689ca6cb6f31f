import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { PlayerReference } from '@/api';
import { Avatar, Card, Text } from '@/components';
import { type ColorToken, useColors } from '@/theme';
import { formatPlayerName } from '@/utils/labels';

import { Trophy } from '../Trophy';

const CONFETTI: { x: number; y: number; angle: number; color: ColorToken }[] = [
  { x: 24, y: 22, angle: 25, color: 'gold' },
  { x: 44, y: 84, angle: -40, color: 'accent' },
  { x: 68, y: 42, angle: 70, color: 'primary' },
  { x: 98, y: 96, angle: 15, color: 'gold' },
  { x: 106, y: 16, angle: -25, color: 'accent' },
  { x: 124, y: 58, angle: -60, color: 'gold' },
  { x: 232, y: 30, angle: 35, color: 'primary' },
  { x: 250, y: 86, angle: -20, color: 'accent' },
  { x: 272, y: 48, angle: 60, color: 'gold' },
  { x: 298, y: 14, angle: -45, color: 'accent' },
  { x: 306, y: 98, angle: 30, color: 'primary' },
  { x: 332, y: 54, angle: -15, color: 'gold' },
];

export function ChampionCard({
  champion,
  isOwn,
}: {
  champion: PlayerReference;
  isOwn: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card accessible className="items-center gap-1">
      <View aria-hidden className="absolute left-0 right-0 top-0 h-32">
        <Svg width="100%" height="100%" viewBox="0 0 360 128">
          {CONFETTI.map(({ x, y, angle, color }) => (
            <Rect
              key={x}
              width={5}
              height={12}
              rx={1.5}
              fill={colors[color]}
              transform={`translate(${x} ${y}) rotate(${angle})`}
            />
          ))}
        </Svg>
      </View>
      <Trophy size={32} />
      <Avatar name={champion.displayName} size={68} medal="gold" />
      <Text variant="overline" className="mt-1">
        {t(isOwn ? 'cups.me.champion' : 'cups.champion')}
      </Text>
      <Text variant="title" className="text-center">
        {formatPlayerName(champion)}
      </Text>
    </Card>
  );
}
