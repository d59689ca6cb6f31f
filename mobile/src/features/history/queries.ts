import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';

import { buildLeagueQueryKey, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type AuditEvent = Schemas['AuditEventView'];

/** Its data is the events of all loaded pages, newest first. */
export function useHistoryQuery(): UseInfiniteQueryResult<AuditEvent[]> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useInfiniteQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'history'),
    queryFn: ({ pageParam }: { pageParam: number | null }) =>
      unwrap(api.GET('/history', { params: { query: { leagueId, cursor: pageParam } } })),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.events),
  });
}
