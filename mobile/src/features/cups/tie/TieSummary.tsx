import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Card, Notice, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell';
import { formatPlayerName } from '@/utils/labels';

import { HeadToHead } from '../HeadToHead';
import { formatRound } from '../labels';
import { describeTiebreak, getOutcome, type SideView } from '../roundViews';
import type { CupTieColumns, CupTieSide } from '../types';

function ColumnBadge({ column }: Pick<CupTieSide, 'column'>): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="max-w-[49%]">
      {column === null && <Badge className="mt-2" label={t('cups.tie.noColumn')} />}
      {column?.carriedOver && (
        <Badge className="mt-2" tone="warning" label={t('common.carriedOver')} />
      )}
    </View>
  );
}

export function TieSummary({ columns }: { columns: CupTieColumns }): ReactElement {
  const { t } = useTranslation();
  const { playerId } = useCurrentLeague();
  const { tie, round } = columns;

  function buildSide({ player, column }: CupTieSide, tiePoints: number | null): SideView {
    return {
      player,
      label: formatPlayerName(player),
      points: tiePoints ?? column?.points ?? 0,
      isOwn: player.playerId === playerId,
      outcome: getOutcome(tie, player.playerId),
    };
  }

  const sideA = buildSide(columns.sideA, tie.pointsA);
  const sideB = buildSide(columns.sideB, tie.pointsB);
  const hasLateResult =
    sideA.points !== (columns.sideA.column?.points ?? 0) ||
    sideB.points !== (columns.sideB.column?.points ?? 0);
  return (
    <>
      <Card className="items-center">
        <Text variant="overline" className="mb-2 text-center">
          {formatRound(round)}
        </Text>
        <HeadToHead sideA={sideA} sideB={sideB} isFinal={tie.stage === 'final'} />
        <View className="flex-row justify-between self-stretch">
          <ColumnBadge column={columns.sideA.column} />
          <ColumnBadge column={columns.sideB.column} />
        </View>
        {tie.pointsA === null && (
          <Badge
            className="mt-2"
            tone="warning"
            icon="time-outline"
            label={t('cups.tie.provisional')}
          />
        )}
      </Card>
      {tie.tiebreak && <Notice message={describeTiebreak(tie.tiebreak, sideA, sideB)} />}
      {hasLateResult && <Notice message={t('cups.tie.lateResult')} />}
    </>
  );
}
