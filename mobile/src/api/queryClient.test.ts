import {
  type MutationMeta,
  MutationObserver,
  onlineManager,
  type QueryClient,
} from '@tanstack/react-query';

import { showToast } from '@/components';

import { ApiError, ConnectionError } from './errors';
import { createQueryClient } from './queryClient';
import { showFormError } from './showFormError';

jest.mock('@/components', () => ({ showToast: jest.fn() }));

const duplicateNameError = new ApiError(409, { code: 'duplicate_team', detail: '', field: 'name' });
let queryClient: QueryClient;

beforeEach(() => {
  jest.clearAllMocks();
  queryClient = createQueryClient();
  queryClient.setQueryData(['teams'], []);
});

async function runMutation(error: Error | null, meta?: MutationMeta): Promise<void> {
  const observer = new MutationObserver(queryClient, {
    mutationFn: () => (error ? Promise.reject(error) : Promise.resolve()),
    meta,
  });
  await Promise.allSettled([observer.mutate()]);
}

it.each([
  ['a success', null, undefined, true],
  ['a conflict', duplicateNameError, undefined, true],
  ['a connection error', new ConnectionError(), undefined, false],
  ['a success with skipInvalidation', null, { skipInvalidation: true }, false],
])('decides whether %s invalidates the cache', async (_, error, meta, expectedIsInvalidated) => {
  await runMutation(error, meta);

  expect(queryClient.getQueryState(['teams'])?.isInvalidated).toBe(expectedIsInvalidated);
});

it('fails a mutation offline instead of pausing it, and asks for a connection', async () => {
  onlineManager.setOnline(false);

  await runMutation(new ConnectionError());

  expect(showToast).toHaveBeenCalledWith(expect.stringContaining('Serve una connessione'), 'error');
});

it('shows no toast for a mutation with skipErrorToast', async () => {
  await runMutation(duplicateNameError, { skipErrorToast: true });

  expect(showToast).not.toHaveBeenCalled();
});

describe('showFormError', () => {
  const message = 'C’è già una squadra con questo nome.';

  it('sets the error on the field that the server names', () => {
    const setError = jest.fn();

    showFormError(
      { getValues: jest.fn().mockReturnValue({ name: '' }), setError },
      duplicateNameError,
    );

    expect(setError).toHaveBeenCalledWith('name', { message }, { shouldFocus: true });
  });

  it('shows a toast when the form has no such field', () => {
    showFormError(
      { getValues: jest.fn().mockReturnValue({}), setError: jest.fn() },
      duplicateNameError,
    );

    expect(showToast).toHaveBeenCalledWith(message, 'error');
  });
});
