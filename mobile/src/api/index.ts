export { type ApiClient, unwrap, useApi } from './client';
export { useIsOnline } from './connectivity';
export { ApiError, ConnectionError, getErrorMessage, hasErrorCode, hasErrorStatus } from './errors';
export { buildLeagueQueryKey, invalidateLeague } from './queryKeys';
export { showFormError } from './showFormError';
export type * from './types';
