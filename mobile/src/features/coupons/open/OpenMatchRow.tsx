import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Match, Sign } from '@/api';
import { MatchTeams, SIGN_OPTIONS, SignSelector } from '@/components';
import { type ColumnKey, savePick, selectDraftSigns, useDraftsStore } from '@/store/drafts';

import { formatMatch } from '../labels';

interface OpenMatchRowProps {
  match: Match;
  columnKey: ColumnKey;
  submittedSign: Sign | undefined;
}

/** Subscribes to its own pick only, so a tap on another row does not re-render it. */
export function OpenMatchRow({ match, columnKey, submittedSign }: OpenMatchRowProps): ReactElement {
  const draftSign = useDraftsStore((state) => selectDraftSigns(state, columnKey)?.[match.id]);
  return (
    <View className="flex-row items-center gap-2 py-[7px] pl-4 pr-2">
      <MatchTeams home={match.homeTeam} away={match.awayTeam} />
      <SignSelector
        options={SIGN_OPTIONS}
        value={draftSign ?? submittedSign}
        onChange={(sign) => savePick(columnKey, match.id, sign)}
        matchLabel={formatMatch(match)}
      />
    </View>
  );
}
