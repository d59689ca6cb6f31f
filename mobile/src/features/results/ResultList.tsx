import type { ReactElement } from 'react';

import { ListCard, RESULT_OPTIONS, useIsSelectorStacked } from '@/components';

import type { EditedMatch } from './edits';
import { ResultRow, type ResultRowOptions } from './ResultRow';

interface ResultListProps extends ResultRowOptions {
  editedMatches: EditedMatch[];
}

export function ResultList({ editedMatches, ...rowOptions }: ResultListProps): ReactElement {
  const matches = editedMatches.map(({ match }) => match);
  const isStacked = useIsSelectorStacked(matches, RESULT_OPTIONS.length);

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
