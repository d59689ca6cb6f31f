import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Avatar, Icon, RankBadge, Text, useIsNarrowScreen } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { formatPlayerName, joinLabels } from '@/utils/labels';

import type { StandingRow } from './queries';
import { describeRankChange, RankChange } from './RankChange';

interface StandingsTableRowProps {
  row: StandingRow;
  /** False before the first scored coupon. */
  isRanked: boolean;
  onPress: () => void;
}

export function StandingsTableRow({
  row,
  isRanked,
  onPress,
}: StandingsTableRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const isOwn = row.playerId === useCurrentLeague().playerId;
  const note = joinLabels([
    !row.active && t('standings.inactive'),
    row.decidedByOnTimeCount && t('standings.onTimeCount', { count: row.onTimeCount }),
  ]);
  const labelParts = [
    isRanked && t('common.rank', { rank: row.rank }),
    formatPlayerName(row, { isOwn }),
    isRanked && t('common.points', { count: row.points }),
    describeRankChange(row.rankChange),
    note,
  ];
  return (
    <Pressable
      role="button"
      aria-label={joinLabels(labelParts, ', ')}
      onPress={onPress}
      className={clsx(
        'min-h-[52px] flex-row items-center gap-2.5 py-1.5 pl-3.5 pr-4 active:bg-inset',
        isOwn ? 'bg-accent-tint' : 'bg-surface',
      )}
    >
      {isRanked && <RankBadge rank={row.rank} />}
      {!isNarrowScreen && <Avatar name={row.displayName} size={30} />}
      <View className="flex-1">
        <Text variant="bodyStrong" tone={row.active ? 'default' : 'muted'}>
          {formatPlayerName(row)}
          {isOwn && <Text variant="caption" tone="muted">{` ${t('common.you')}`}</Text>}
        </Text>
        {note !== '' && (
          <Text variant="footnote" tone="muted">
            {note}
          </Text>
        )}
      </View>
      {isRanked ? (
        <View className="flex-row items-center gap-1">
          <RankChange rankChange={row.rankChange} />
          <Text tabular weight="bold" className="min-w-8 text-right">
            {row.points}
          </Text>
        </View>
      ) : (
        <Icon name="chevron-forward" size={16} tone="muted" />
      )}
    </Pressable>
  );
}
