import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api';
import { Badge, Card, Icon, Text } from '@/components';
import { formatPlayerName } from '@/utils/labels';
import { abbreviateLongName, formatOrdinal } from '@/utils/text';
import { useSeasonNavigation } from '@/utils/useSeasonNavigation';

import type { StandingRow } from './queries';

const RELATION_ICONS = { above: 'arrow-up', below: 'arrow-down', tied: 'reorder-two' } as const;

interface AdjacentRowProps {
  side: 'above' | 'below';
  row: StandingRow | null;
  ownRank: number;
}

function AdjacentRow({ side, row, ownRank }: AdjacentRowProps): ReactElement {
  const { t } = useTranslation();
  const relation = row?.rank === ownRank ? 'tied' : side;
  const emptyLabel = t(`standings.position.${side}.none`);
  const label = row
    ? t(`standings.position.${relation}.label`, {
        name: formatPlayerName(row),
        points: t('common.points', { count: row.points }),
      })
    : emptyLabel;
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className="min-h-8 flex-row items-center gap-2 rounded-lg bg-inset px-2.5"
    >
      <Icon name={RELATION_ICONS[relation]} size={14} tone="muted" />
      <Text
        variant="caption"
        tone={row ? 'default' : 'muted'}
        numberOfLines={2}
        className="flex-1 py-1"
      >
        {row ? abbreviateLongName(formatPlayerName(row)) : emptyLabel}
      </Text>
      {row && (
        <Text tabular variant="label" weight="bold">
          {row.points}
        </Text>
      )}
    </View>
  );
}

export function PositionCard({ position }: { position: Schemas['Position'] }): ReactElement {
  const { t } = useTranslation();
  const { isPastSeason } = useSeasonNavigation();
  const { rank, points, podiumGap } = position;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-y-1">
        <Text role="heading" variant="overline">
          {t(isPastSeason ? 'standings.position.finalTitle' : 'standings.position.title')}
        </Text>
        {podiumGap === null && (
          <Badge tone="accent" icon="podium" label={t('standings.position.onPodium')} />
        )}
        {podiumGap !== null && !isPastSeason && (
          <Badge
            tone="accent"
            icon="trending-up"
            label={t('standings.position.podiumGap', { count: podiumGap })}
          />
        )}
      </View>
      <View className="flex-row items-center gap-4">
        <View
          accessible
          role="group"
          aria-label={`${t('common.rank', { rank })}, ${t('common.points', { count: points })}`}
          className="min-w-14"
        >
          <Text variant={rank < 100 ? 'hero' : 'numeral'} dense>
            {formatOrdinal(rank)}
          </Text>
          <Text variant="caption" tone="muted">
            <Text variant="label" weight="bold">
              {points}
            </Text>{' '}
            {t('common.pointsUnit', { count: points })}
          </Text>
        </View>
        <View className="flex-1 gap-1.5">
          <AdjacentRow side="above" row={position.above} ownRank={rank} />
          <AdjacentRow side="below" row={position.below} ownRank={rank} />
        </View>
      </View>
    </Card>
  );
}
