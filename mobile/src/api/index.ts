export { retryWithBackoff } from './backoff';
export { type ApiClient, unwrap, useApi } from './client';
export { probeServer, useIsInForeground, useIsOnline } from './connectivity';
export { ApiError, ConnectionError, getErrorMessage, hasErrorCode, hasErrorStatus } from './errors';
export { buildLeagueQueryKey, invalidateLeague, LEAGUES_QUERY_KEY } from './queryKeys';
export { showFormError } from './showFormError';
export type * from './types';
export { useFormSubmission } from './useFormSubmission';
