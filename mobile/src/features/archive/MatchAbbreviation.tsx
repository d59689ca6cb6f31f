import type { ReactElement } from 'react';

import type { Match } from '@/api';
import { Text } from '@/components';

import { abbreviateTeamName } from './labels';

/** "INT" above "MIL", in the width of a PickTile. Screen readers get the names from ResultSign. */
export function MatchAbbreviation({ match }: { match: Match }): ReactElement {
  return (
    <Text aria-hidden variant="micro" weight="semibold" tone="muted" dense className="text-center">
      {`${abbreviateTeamName(match.homeTeam.name)}\n${abbreviateTeamName(match.awayTeam.name)}`}
    </Text>
  );
}
