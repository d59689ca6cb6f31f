import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Column, Match } from '@/api';
import { BottomSheet, Button } from '@/components';
import { ColumnOriginBadge } from '@/features/coupons/closed/ColumnOriginBadge';
import { formatPlayerName, joinLabels } from '@/utils/labels';
import { useSeasonNavigation } from '@/utils/useSeasonNavigation';

import { MatchResultList } from './MatchResultList';

interface ColumnSheetProps {
  matches: Match[];
  column: Column;
  onClose: () => void;
}

export function ColumnSheet({ matches, column, onClose }: ColumnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { openPlayer } = useSeasonNavigation();

  function handleOpenPlayer(): void {
    onClose();
    openPlayer(column.playerId);
  }

  return (
    <BottomSheet
      visible
      title={formatPlayerName(column)}
      subtitle={joinLabels([
        t('common.points', { count: column.points }),
        column.rank !== null && t('archive.rankOfDay', { rank: column.rank }),
      ])}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon="stats-chart-outline"
          label={t('archive.column.openPlayer')}
          onPress={handleOpenPlayer}
        />
      }
    >
      <ColumnOriginBadge column={column} />
      <MatchResultList matches={matches} picks={column.picks} />
    </BottomSheet>
  );
}
