import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match, Schemas } from '@/api';
import { Badge, MatchTeams, SIGN_OPTIONS } from '@/components';

import { formatMatch } from '../labels';
import { ClosedSign } from './ClosedSign';

const SPLIT_FIELDS = { '1': 'home', X: 'draw', '2': 'away' } as const;

interface ClosedMatchRowProps {
  match: Match;
  pick: Schemas['PickView'] | undefined;
  split: Schemas['SignSplit'] | undefined;
}

export function ClosedMatchRow({ match, pick, split }: ClosedMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const matchLabel = formatMatch(match);
  return (
    <View className="gap-1.5 py-[7px] pl-4 pr-2">
      <View className="flex-row items-center gap-2">
        <MatchTeams home={match.homeTeam} away={match.awayTeam} />
        <View role="radiogroup" aria-label={matchLabel} className="flex-row gap-1">
          {SIGN_OPTIONS.map((sign) => (
            <ClosedSign
              key={sign}
              sign={sign}
              matchLabel={matchLabel}
              outcome={pick?.sign === sign ? pick.outcome : undefined}
              isResult={match.result === sign}
              percentage={split?.[SPLIT_FIELDS[sign]]}
            />
          ))}
        </View>
      </View>
      {match.result === 'void' && (
        <Badge
          icon={match.postponed ? 'calendar-outline' : 'remove-circle-outline'}
          label={t(match.postponed ? 'common.postponed' : 'common.void')}
        />
      )}
    </View>
  );
}
