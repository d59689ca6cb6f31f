import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Column } from '@/api';
import { RankBadge, Text } from '@/components';
import { formatPlayerName } from '@/utils/labels';

const MAX_ROW_COUNT = 5;

interface RankingExcerptProps {
  rows: Pick<Column, 'playerId' | 'displayName' | 'rank' | 'points'>[];
}

/** The first of `rows` and a count of the rest, for the bottom of a card in a shared image. */
export function RankingExcerpt({ rows }: RankingExcerptProps): ReactElement {
  const { t } = useTranslation();
  const omittedCount = rows.length - MAX_ROW_COUNT;
  return (
    <>
      {rows.slice(0, MAX_ROW_COUNT).map((row) => (
        <View
          key={row.playerId}
          className="flex-row items-center gap-2.5 border-t border-border py-1.5 pl-3 pr-4"
        >
          <RankBadge rank={row.rank} />
          <Text variant="label" className="flex-1">
            {formatPlayerName(row)}
          </Text>
          <Text tabular weight="bold">
            {row.points}
          </Text>
        </View>
      ))}
      {omittedCount > 0 && (
        <View className="items-center border-t border-border py-2">
          <Text variant="footnote" tone="muted">
            {t('sharing.otherPlayers', { count: omittedCount })}
          </Text>
        </View>
      )}
    </>
  );
}
