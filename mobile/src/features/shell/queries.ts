import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type League, unwrap, useApi } from '@/api';
import { LEAGUES_QUERY_KEY } from '@/api/queryKeys';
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
