import type { ReactElement } from 'react';

import { ListCard, RESULT_OPTIONS, useIsSelectorStacked } from '@/components';

import type { EditedMatch } from './edits';
import { ResultRow, type ResultRowOptions } from './ResultRow';

interface ResultListProps extends ResultRowOptions {
  editedMatches: EditedMatch[];
}

export function ResultList({ editedMatches, ...rowOptions }: ResultListProps): ReactElement {
  const teams = editedMatches.flatMap(({ match }) => [match.homeTeam, match.awayTeam]);
  // All rows share one layout, so that each sign keeps its column.
  const isStacked = useIsSelectorStacked(teams, RESULT_OPTIONS.length);
  return (
    <ListCard>
      {editedMatches.map((editedMatch) => (
        <ResultRow
          key={editedMatch.match.id}
          editedMatch={editedMatch}
          isStacked={isStacked}
          {...rowOptions}
        />
      ))}
    </ListCard>
  );
}
