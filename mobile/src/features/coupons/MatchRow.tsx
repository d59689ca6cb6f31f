import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Match } from '@/api';
import { MatchTeams, SIGN_OPTIONS, useIsSelectorStacked } from '@/components';

interface MatchRowProps {
  match: Match;
  renderSigns: (fullWidth: boolean) => ReactElement;
  footer?: ReactNode;
}

/** Puts the signs beside the teams, or under them when a name would be truncated. */
export function MatchRow({ match, renderSigns, footer }: MatchRowProps): ReactElement {
  const { homeTeam, awayTeam } = match;
  const isStacked = useIsSelectorStacked([homeTeam, awayTeam], SIGN_OPTIONS.length);
  return (
    <View className="gap-2 py-[7px] pl-3 pr-1.5">
      <View className="flex-row items-center gap-1">
        <MatchTeams home={homeTeam} away={awayTeam} />
        {!isStacked && renderSigns(false)}
      </View>
      {isStacked && <View className="-ml-1.5">{renderSigns(true)}</View>}
      {footer}
    </View>
  );
}
