import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Column, Match } from '@/api';
import { PickTile, TeamShield, Text, useIsNarrowScreen } from '@/components';
import { i18n } from '@/i18n';
import { formatMatch } from '@/utils/labels';

function describeMatchResult({ result, postponed }: Match): string {
  if (result === null) return i18n.t('cups.tie.pending');
  if (result === 'void') return i18n.t(postponed ? 'common.postponed' : 'common.void');
  return i18n.t('cups.tie.result', { result });
}

interface TieMatchRowProps {
  match: Match;
  columnA: Column | null;
  columnB: Column | null;
}

export function TieMatchRow({ match, columnA, columnB }: TieMatchRowProps): ReactElement {
  const hasRoomForShields = !useIsNarrowScreen();
  const [pickA, pickB] = [columnA, columnB].map((column) =>
    column?.picks.find(({ matchId }) => matchId === match.id),
  );
  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <PickTile pick={pickA} className="w-11" />
      <View className="flex-1">
        <View className="flex-row items-center justify-center gap-1.5">
          {hasRoomForShields && <TeamShield {...match.homeTeam} size={16} />}
          <Text variant="bodyStrong" className="shrink text-center">
            {formatMatch(match)}
          </Text>
          {hasRoomForShields && <TeamShield {...match.awayTeam} size={16} />}
        </View>
        <Text variant="footnote" tone="muted" className="text-center">
          {describeMatchResult(match)}
        </Text>
      </View>
      <PickTile pick={pickB} className="w-11" />
    </View>
  );
}
