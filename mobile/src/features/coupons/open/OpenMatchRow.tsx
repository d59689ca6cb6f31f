import type { ReactElement } from 'react';

import type { Match, Sign } from '@/api';
import { SelectorRow, SIGN_OPTIONS, SignSelector } from '@/components';
import { type ColumnKey, savePick, selectDraftSigns, useDraftsStore } from '@/store/drafts';
import { formatMatch } from '@/utils/labels';

interface OpenMatchRowProps {
  match: Match;
  isStacked: boolean;
  columnKey: ColumnKey;
  submittedSign: Sign | undefined;
}

/** Subscribes to its own pick only, so a tap on another row does not re-render it. */
export function OpenMatchRow({
  match,
  isStacked,
  columnKey,
  submittedSign,
}: OpenMatchRowProps): ReactElement {
  const draftSign = useDraftsStore((state) => selectDraftSigns(state, columnKey)?.[match.id]);
  return (
    <SelectorRow
      home={match.homeTeam}
      away={match.awayTeam}
      isStacked={isStacked}
      selector={
        <SignSelector
          options={SIGN_OPTIONS}
          value={draftSign ?? submittedSign}
          onChange={(sign) => savePick(columnKey, match.id, sign)}
          matchLabel={formatMatch(match)}
          fullWidth={isStacked}
        />
      }
    />
  );
}
