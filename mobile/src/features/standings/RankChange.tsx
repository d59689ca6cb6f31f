import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text } from '@/components';
import { i18n } from '@/i18n';

/** "sale di 2 posizioni", or undefined when the rank has not changed. */
export function describeRankChange(rankChange: number): string | undefined {
  if (rankChange === 0) return undefined;
  const direction = rankChange > 0 ? 'up' : 'down';
  return i18n.t(`standings.rankChange.${direction}`, { count: Math.abs(rankChange) });
}

export function RankChange({ rankChange }: { rankChange: number }): ReactElement {
  if (rankChange === 0) {
    return (
      <Text variant="footnote" tone="muted" className="px-1.5">
        –
      </Text>
    );
  }
  const tone = rankChange > 0 ? 'success' : 'danger';
  return (
    <View className="flex-row items-center">
      <Icon name={rankChange > 0 ? 'caret-up' : 'caret-down'} size={14} tone={tone} />
      <Text tabular variant="footnote" weight="semibold" tone={tone}>
        {Math.abs(rankChange)}
      </Text>
    </View>
  );
}
