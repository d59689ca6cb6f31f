import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, ListRow, Numeral, Text, useIsNarrowScreen } from '@/components';
import { countResults } from '@/utils/coupons';
import { formatPlayerNames } from '@/utils/labels';

import { getBestOfDayTitle } from '../labels';
import type { Matchday } from '../queries';

export function BestOfDaySummary({ matchday }: { matchday: Matchday }): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const { coupon, columns } = matchday;
  const bestColumns = columns.filter((column) => column.isBest);
  const [bestColumn] = bestColumns;
  const resultCount = countResults(coupon);

  if (resultCount === 0) {
    return <ListRow icon="hourglass-outline" title={t('archive.summary.awaitingResults')} />;
  }
  if (!bestColumn) return <ListRow icon="star-outline" title={t('archive.summary.noPoints')} />;
  return (
    <View accessible className="flex-row items-center gap-2.5 py-3 pl-3 pr-4">
      <Avatar name={bestColumn.displayName} size={isNarrowScreen ? 32 : 44} medal="gold" />
      <View className="flex-1">
        <Text variant="overline">{getBestOfDayTitle(coupon.status, bestColumns.length)}</Text>
        <Text variant={bestColumns.length > 1 ? 'bodyStrong' : 'heading'} numberOfLines={3}>
          {formatPlayerNames(bestColumns)}
        </Text>
      </View>
      <View className="items-center">
        <Numeral value={bestColumn.points} />
        <Text variant="footnote" tone="muted" className="-mt-1">
          {t('archive.outOf', { matchCount: resultCount })}
        </Text>
      </View>
    </View>
  );
}
