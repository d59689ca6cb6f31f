import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Match } from '@/api';
import { MatchTeams, useIsNarrowScreen } from '@/components';

/** The longest team names, in characters, that fit on two lines beside the signs. */
const MAX_INLINE_NAME_LENGTH = { regular: 26, narrow: 14 };

interface MatchRowProps {
  match: Match;
  renderSigns: (fullWidth: boolean) => ReactElement;
  footer?: ReactNode;
}

/** Puts the signs beside the teams, or under them when a name would be truncated. */
export function MatchRow({ match, renderSigns, footer }: MatchRowProps): ReactElement {
  const { homeTeam, awayTeam } = match;
  const maxNameLength = MAX_INLINE_NAME_LENGTH[useIsNarrowScreen() ? 'narrow' : 'regular'];
  const isStacked = Math.max(homeTeam.name.length, awayTeam.name.length) > maxNameLength;
  return (
    <View className="gap-2 py-[7px] pl-4 pr-2">
      <View className="flex-row items-center gap-2">
        <MatchTeams home={homeTeam} away={awayTeam} />
        {!isStacked && renderSigns(false)}
      </View>
      {isStacked && <View className="-ml-2">{renderSigns(true)}</View>}
      {footer}
    </View>
  );
}
