import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListCard } from '@/components';

import type { EditedMatch } from './edits';
import { fitsBesideSelector } from './layout';
import { ResultRow, type ResultRowOptions } from './ResultRow';

interface ResultListProps extends ResultRowOptions {
  editedMatches: EditedMatch[];
}

export function ResultList({ editedMatches, ...rowOptions }: ResultListProps): ReactElement {
  const dimensions = useWindowDimensions();
  // All rows share one layout, so that each sign keeps its column.
  const isStacked = editedMatches
    .flatMap(({ match }) => [match.homeTeam, match.awayTeam])
    .some(({ name }) => !fitsBesideSelector(name, dimensions));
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
