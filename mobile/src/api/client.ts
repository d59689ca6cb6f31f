import { onlineManager } from '@tanstack/react-query';
import createClient, { type Client } from 'openapi-fetch';
import { useMemo } from 'react';

import { useDevice } from '@/device';
import { recordServerTime } from '@/store/serverClock';
import { useSessionStore } from '@/store/session';

import { ApiError, ConnectionError } from './errors';
import { expireSession } from './expireSession';
import type { paths } from './schema.generated';
import type { ErrorResponse } from './types';

const REQUEST_TIMEOUT_MS = 15_000;

export type ApiClient = Client<paths>;

type ApiResult<Data> =
  | { data: Data; error?: undefined; response: Response }
  | { data?: undefined; error: ErrorResponse; response: Response };

async function sendRequest(request: Request, token: string | undefined): Promise<Response> {
  const startTime = Date.now();
  const response = await fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });

  // Every response of the server has this header; a proxy's error page or a captive portal has not.
  const serverTime = response.headers.get('X-Server-Time');
  if (serverTime === null) throw new Error(`Response ${response.status} has no X-Server-Time`);

  // A longer round trip means that the app was suspended, which would skew the offset.
  if (Date.now() - startTime < REQUEST_TIMEOUT_MS) {
    recordServerTime(Date.parse(serverTime), startTime);
  }
  onlineManager.setOnline(true);
  if (response.status === 401 && token !== undefined) expireSession(token);
  return response;
}

/** A client is bound to one `token`, so a late request is never sent under another account. */
export function createApiClient(baseUrl: string, token: string | undefined): ApiClient {
  return createClient<paths>({
    baseUrl,
    headers: token === undefined ? {} : { Authorization: `Bearer ${token}` },
    fetch: (request) => sendRequest(request, token),
  });
}

export function useApi(): ApiClient {
  const { apiUrl } = useDevice();
  const token = useSessionStore((state) => state.session?.token);
  return useMemo(() => createApiClient(apiUrl, token), [apiUrl, token]);
}

/** Returns the body of a successful `request`. Otherwise throws ApiError or ConnectionError. */
export async function unwrap<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await request.catch((cause: unknown) => {
    onlineManager.setOnline(false);
    throw new ConnectionError('The server did not answer', { cause });
  });
  if (result.error !== undefined) throw new ApiError(result.response.status, result.error);
  return result.data;
}
