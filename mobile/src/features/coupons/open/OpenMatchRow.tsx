import type { ReactElement } from 'react';

import type { Match, Sign } from '@/api';
import { SIGN_OPTIONS, SignSelector } from '@/components';
import { type ColumnKey, savePick, selectDraftSigns, useDraftsStore } from '@/store/drafts';
import { formatMatch } from '@/utils/labels';

import { MatchRow } from '../MatchRow';

interface OpenMatchRowProps {
  match: Match;
  columnKey: ColumnKey;
  submittedSign: Sign | undefined;
}

/** Subscribes to its own pick only, so a tap on another row does not re-render it. */
export function OpenMatchRow({ match, columnKey, submittedSign }: OpenMatchRowProps): ReactElement {
  const draftSign = useDraftsStore((state) => selectDraftSigns(state, columnKey)?.[match.id]);
  return (
    <MatchRow
      match={match}
      renderSigns={(fullWidth) => (
        <SignSelector
          options={SIGN_OPTIONS}
          value={draftSign ?? submittedSign}
          onChange={(sign) => savePick(columnKey, match.id, sign)}
          matchLabel={formatMatch(match)}
          fullWidth={fullWidth}
        />
      )}
    />
  );
}
