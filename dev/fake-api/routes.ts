import type { paths } from '@/api/schema.generated';
import type { ErrorCode } from '@/api/types';

import openApiDocument from '../../server/openapi.json';
import type { FakeState } from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type Operations = {
  [Path in keyof paths]: {
    [M in Method]: paths[Path][M] extends { responses: unknown }
      ? { route: `${Uppercase<M>} ${Path}`; operation: paths[Path][M] }
      : never;
  }[Method];
}[keyof paths];

/** A method and a path of the OpenAPI file, such as `GET /coupons/{id}`. */
export type Route = Operations['route'];

type Operation<R extends Route> = Extract<Operations, { route: R }>['operation'];
type Content<Message> = Message extends { content: infer Types } ? Types[keyof Types] : void;
type SuccessResponse<Responses> = Responses[keyof Responses & (200 | 201 | 202 | 204)];

export type ResponseBody<R extends Route> = Content<SuccessResponse<Operation<R>['responses']>>;

export interface FakeRequest<R extends Route> {
  /** Path and query parameters. Their values arrive as strings. */
  params: (Operation<R>['parameters'] extends { path: infer Path } ? Path : unknown) &
    (Operation<R>['parameters'] extends { query: infer Query } ? Query : unknown);
  body: Operation<R> extends { requestBody: infer Body } ? Content<Body> : undefined;
  token: string | undefined;
}

export interface RequestContext {
  state: FakeState;
  token: string | undefined;
}

export type Handler<R extends Route> = (
  request: FakeRequest<R> & RequestContext,
) => ResponseBody<R>;
export type Handlers = { [R in Route]?: Handler<R> };

/** Thrown by a handler to answer with the server's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    readonly field: string | null = null,
  ) {
    super(`${status} ${code}`);
  }
}

interface RouteMatch {
  route: Route;
  params: Record<string, string>;
  successStatus: number;
}

const openApiPaths: Record<string, Record<string, { responses: object }>> = openApiDocument.paths;

/** Finds the operation of the OpenAPI file that serves `method` and `url`. */
export function matchRoute(method: string, url: URL): RouteMatch {
  for (const [path, operations] of Object.entries(openApiPaths)) {
    const operation = operations[method.toLowerCase()];
    const match = new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`).exec(url.pathname);
    if (!operation || !match) continue;
    return {
      route: `${method} ${path}` as Route,
      params: { ...Object.fromEntries(url.searchParams), ...match.groups },
      successStatus: Number(
        Object.keys(operation.responses).find((status) => status.startsWith('2')),
      ),
    };
  }
  throw new Error(`openapi.json has no operation for ${method} ${url.pathname}`);
}
