import type { ReactElement, ReactNode } from 'react';

import { ScrollBody, VirtualizedListCard } from '@/components';
import { QueryBoundary } from '@/features/shell';

import { ArchiveRow } from './ArchiveRow';
import { useArchiveQuery } from './queries';

interface ArchiveBodyProps {
  /** Omitted for the current season. */
  seasonId?: string;
  header?: ReactNode;
  emptyState: ReactNode;
}

/** The body of a Screen: the closed matchdays of a season, latest first. */
export function ArchiveBody({ seasonId, header, emptyState }: ArchiveBodyProps): ReactElement {
  const query = useArchiveQuery(seasonId);
  return (
    <QueryBoundary query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <ScrollBody onRefresh={query.refetch}>
            {header}
            {emptyState}
          </ScrollBody>
        ) : (
          <VirtualizedListCard
            data={entries}
            keyExtractor={(entry) => entry.couponId}
            renderRow={(entry) => <ArchiveRow entry={entry} />}
            header={header}
            onRefresh={query.refetch}
          />
        )
      }
    </QueryBoundary>
  );
}
