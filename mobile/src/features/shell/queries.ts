import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type League, LEAGUES_QUERY_KEY, unwrap, useApi } from '@/api';
import { useUserId } from '@/store/session';

export function useLeaguesQuery(): UseQueryResult<League[]> {
  const api = useApi();
  return useQuery({
    queryKey: LEAGUES_QUERY_KEY,
    queryFn: () => unwrap(api.GET('/leagues')),
    enabled: useUserId() !== undefined,
    meta: { isEssential: true },
  });
}
