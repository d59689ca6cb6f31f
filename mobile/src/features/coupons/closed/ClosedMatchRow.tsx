import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match, Schemas } from '@/api';
import { Badge, SelectorRow, SIGN_OPTIONS } from '@/components';
import { formatMatch } from '@/utils/labels';

import { ClosedSign } from './ClosedSign';

const SPLIT_FIELDS = { '1': 'home', X: 'draw', '2': 'away' } as const;

interface ClosedMatchRowProps {
  match: Match;
  isStacked: boolean;
  pick: Schemas['PickView'] | undefined;
  split: Schemas['SignSplit'] | undefined;
}

export function ClosedMatchRow({
  match,
  isStacked,
  pick,
  split,
}: ClosedMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const matchLabel = formatMatch(match);
  return (
    <SelectorRow
      home={match.homeTeam}
      away={match.awayTeam}
      isStacked={isStacked}
      selector={
        <View role="radiogroup" aria-label={matchLabel} className="flex-row gap-1">
          {SIGN_OPTIONS.map((sign) => (
            <ClosedSign
              key={sign}
              sign={sign}
              matchLabel={matchLabel}
              outcome={pick?.sign === sign ? pick.outcome : undefined}
              isResult={match.result === sign}
              percentage={split?.[SPLIT_FIELDS[sign]]}
              fullWidth={isStacked}
            />
          ))}
        </View>
      }
    >
      {match.result === 'void' && (
        <Badge
          tone={match.postponed ? 'warning' : 'muted'}
          icon={match.postponed ? 'calendar-outline' : 'remove-circle-outline'}
          label={t(match.postponed ? 'common.postponed' : 'common.void')}
        />
      )}
    </SelectorRow>
  );
}
