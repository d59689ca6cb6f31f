import { onlineManager } from '@tanstack/react-query';

import { startSession, useSessionStore } from '@/store/session';

import { FakeApi } from '../../../dev/fake-api';
import { createApiClient, unwrap } from './client';
import { ConnectionError, getErrorMessage } from './errors';

const api = createApiClient('https://api.example.com', 'revoked-token');
let fakeApi: FakeApi;

beforeEach(() => {
  fakeApi = new FakeApi();
  globalThis.fetch = fakeApi.fetch;
  onlineManager.setOnline(true);
});

it('sends the token as a bearer header', async () => {
  await api.GET('/health');

  expect(fakeApi.getRequests('GET /health')).toMatchObject([{ token: 'revoked-token' }]);
});

it('throws the status, code and field of an error response', async () => {
  fakeApi.fail('GET /health', 409, 'duplicate_team', 'name');

  await expect(unwrap(api.GET('/health'))).rejects.toMatchObject({
    status: 409,
    code: 'duplicate_team',
    field: 'name',
  });
});

it('has a generic message for an error code that a newer server added', async () => {
  const headers = { 'X-Server-Time': new Date().toISOString() };
  globalThis.fetch = async () => new Response('{"code":"new_code"}', { status: 409, headers });

  const message = await unwrap(api.GET('/health')).catch(getErrorMessage);

  expect(message).toBe('Qualcosa è andato storto. Riprova.');
});

it('aborts a request after 15 seconds', async () => {
  const timeoutController = new AbortController();
  const createTimeout = jest
    .spyOn(AbortSignal, 'timeout')
    .mockReturnValueOnce(timeoutController.signal);
  globalThis.fetch = (_request, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));

  const request = unwrap(api.GET('/health'));
  timeoutController.abort();

  await expect(request).rejects.toBeInstanceOf(ConnectionError);
  expect(createTimeout).toHaveBeenCalledWith(15_000);
});

it('counts the page of a captive portal as offline', async () => {
  globalThis.fetch = async () => new Response('<html>Wi-Fi</html>');

  await expect(unwrap(api.GET('/health'))).rejects.toBeInstanceOf(ConnectionError);

  expect(onlineManager.isOnline()).toBe(false);
});

it('ends the session whose token gets a 401', async () => {
  startSession({ userId: 'first-user', token: 'revoked-token' });

  await api.GET('/me');

  expect(useSessionStore.getState().session).toBeNull();
});

it('keeps a new session when a request of the previous one gets a 401', async () => {
  startSession({ userId: 'second-user', token: 'new-token' });

  await api.GET('/me');

  expect(useSessionStore.getState().session?.token).toBe('new-token');
});
