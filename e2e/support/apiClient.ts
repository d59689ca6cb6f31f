import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '@/api/schema.generated';
import type { ErrorResponse } from '@/api/types';

export type ApiClient = Client<paths>;

type ApiResult<Data> =
  | { data: Data; error?: undefined; response: Response }
  | { data?: undefined; error: ErrorResponse; response: Response };

export function createApiClient(baseUrl: string, token?: string): ApiClient {
  return createClient<paths>({ baseUrl, headers: { Authorization: token && `Bearer ${token}` } });
}

/** Returns the body of a successful response, and throws for any other. */
export async function parseResponse<Data>(request: Promise<ApiResult<Data>>): Promise<Data> {
  const result = await request;
  if (result.error !== undefined) {
    const { url, status } = result.response;
    throw new Error(`${url} returned ${status}: ${JSON.stringify(result.error)}`);
  }
  return result.data;
}
