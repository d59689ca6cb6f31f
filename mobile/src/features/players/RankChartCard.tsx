import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Icon, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { i18n } from '@/i18n';
import { useColors } from '@/theme';
import { formatPlayerName } from '@/utils/labels';
import { formatOrdinal } from '@/utils/text';

import type { PlayerProfile } from './queries';
import { CHART_HEIGHT, RankChart, type RankSeries } from './RankChart';

function buildSeries(profile: PlayerProfile, isOwn: boolean): RankSeries[] {
  const playerSeries: RankSeries = {
    name: formatPlayerName(profile),
    color: 'primary',
    ranks: profile.rankHistory.map((point) => point.rank),
  };
  const ownSeries: RankSeries = {
    name: i18n.t('players.chart.you'),
    color: 'accent',
    ranks: profile.rankHistory.flatMap((point) => point.callerRank ?? []),
  };
  if (isOwn) return [ownSeries];
  // The user has no rank in a season that ended before they joined.
  return ownSeries.ranks.length > 0 ? [playerSeries, ownSeries] : [playerSeries];
}

function describeSeries({ name, ranks }: RankSeries): string {
  return `${name}: ${ranks.map(formatOrdinal).join(', ')}`;
}

export function RankChartCard({ profile }: { profile: PlayerProfile }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const series = buildSeries(profile, profile.playerId === useCurrentLeague().playerId);
  const matchdayLabels = profile.rankHistory.map(({ matchday }) =>
    t('players.chart.matchday', { matchday }),
  );
  return (
    <Card className="gap-2">
      <View className="flex-row items-center gap-3">
        <Text role="heading" variant="overline" className="grow">
          {t('players.chart.title')}
        </Text>
        {series.map(({ name, color }) => (
          <View key={color} aria-hidden className="max-w-[48%] flex-row items-center gap-1">
            <Icon name="ellipse" size={10} color={colors[color]} />
            <Text variant="label" tone={color} numberOfLines={1} className="shrink">
              {name}
            </Text>
          </View>
        ))}
      </View>
      <View
        accessible
        role="img"
        aria-label={series.map(describeSeries).join('. ')}
        style={{ height: CHART_HEIGHT }}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width > 0 && <RankChart width={width} matchdayLabels={matchdayLabels} series={series} />}
      </View>
    </Card>
  );
}
