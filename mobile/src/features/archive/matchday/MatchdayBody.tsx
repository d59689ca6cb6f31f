import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, type RefreshHandler, ScrollBody, useBottomInset } from '@/components';

import { ColumnGrid } from '../grid/ColumnGrid';
import type { Matchday } from '../queries';
import { BestOfDaySummary } from './BestOfDaySummary';
import { ColumnSheet } from './ColumnSheet';
import { MatchResultList } from './MatchResultList';
import { ProgressBanner } from './ProgressBanner';

interface MatchdayBodyProps {
  matchday: Matchday;
  onRefresh: RefreshHandler;
}

export function MatchdayBody({ matchday, onRefresh }: MatchdayBodyProps): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [selectedPlayerId, setSelectedPlayerId] = useState<string | null>(null);
  const { coupon, columns } = matchday;
  const selectedColumn = columns.find((column) => column.playerId === selectedPlayerId);

  if (columns.length === 0) {
    return (
      <ScrollBody onRefresh={onRefresh}>
        <Notice message={t('archive.grid.noColumns')} />
        <MatchResultList matches={coupon.matches} />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1 gap-3 px-4 pb-3 pt-2" style={{ marginBottom: bottomInset }}>
      <Card padded={false}>
        <BestOfDaySummary matchday={matchday} />
        <ProgressBanner coupon={coupon} />
      </Card>
      <ColumnGrid matchday={matchday} onRefresh={onRefresh} onColumnPress={setSelectedPlayerId} />
      {selectedColumn && (
        <ColumnSheet
          matches={coupon.matches}
          column={selectedColumn}
          onClose={() => setSelectedPlayerId(null)}
        />
      )}
    </View>
  );
}
