import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { buildLeagueQueryKey, type Category, type Schemas, unwrap, useApi } from '@/api';
import { useCurrentLeague } from '@/features/shell';

export type CategoryListItem = Schemas['CategoryListItem'];

export function useCategoriesQuery(): UseQueryResult<CategoryListItem[]> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useQuery({
    queryKey: buildLeagueQueryKey(leagueId, 'categories'),
    queryFn: () => unwrap(api.GET('/categories', { params: { query: { leagueId } } })),
  });
}

export function useCreateCategoryMutation(): UseMutationResult<Category, Error, string> {
  const api = useApi();
  const leagueId = useCurrentLeague().id;
  return useMutation({
    mutationFn: (name) => unwrap(api.POST('/categories', { body: { leagueId, name } })),
    meta: { skipErrorToast: true },
  });
}

export function useRenameCategoryMutation(id: string): UseMutationResult<Category, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (name) =>
      unwrap(api.PATCH('/categories/{id}', { params: { path: { id } }, body: { name } })),
    meta: { skipErrorToast: true },
  });
}

export function useDeleteCategoryMutation(): UseMutationResult<unknown, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (id) => unwrap(api.DELETE('/categories/{id}', { params: { path: { id } } })),
    meta: { skipErrorToast: true },
  });
}
