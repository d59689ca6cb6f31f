import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorStatus } from '@/api';
import { OfflineBanner, ScrollBody, SkeletonList } from '@/components';

import { describeDataAge } from './describeDataAge';
import { useRecordDataUpdatedAt } from './focusedData';
import { QueryErrorState } from './QueryErrorState';

interface QueryBoundaryProps<Data> {
  query: Pick<UseQueryResult, 'error' | 'dataUpdatedAt'> & {
    data: Data | undefined;
    refetch: () => Promise<unknown>;
  };
  skeleton?: ReactElement;
  /** Omits the padded scroll view around the skeleton and errors, for use inside a body. */
  inline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders `children` with the data of `query`, or else its loading, offline or error state. */
export function QueryBoundary<Data>({
  query,
  skeleton = <SkeletonList />,
  inline = false,
  children,
}: QueryBoundaryProps<Data>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = query;
  useRecordDataUpdatedAt(query.dataUpdatedAt);

  // Cached data outlives a failed refetch, unless the server says that it is gone or forbidden.
  if (data !== undefined && !hasErrorStatus(error, 403, 404)) {
    return (
      <>
        {error instanceof ApiError && !inline && (
          <OfflineBanner
            icon="warning-outline"
            message={`${t('offline.refreshFailed')} · ${describeDataAge(query.dataUpdatedAt)}`}
          />
        )}
        {children(data)}
      </>
    );
  }

  const fallback = error ? (
    <QueryErrorState error={error} onRetry={() => void query.refetch()} />
  ) : (
    skeleton
  );
  return inline ? fallback : <ScrollBody>{fallback}</ScrollBody>;
}
