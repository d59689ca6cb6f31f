import type { ErrorCode } from '@/api/types';

import { FakeLiveServer } from './FakeLiveServer';
import { defaultHandlers } from './resources';
import { closeOverdueCoupons } from './resources/closing';
import {
  type FakeRequest,
  type Handler,
  type Handlers,
  HttpError,
  matchRoute,
  type ResponseBody,
  type Route,
} from './routes';
import { FakeState } from './state';

/** An in-memory stand-in for the server, with controls for data, failures and time. */
export class FakeApi {
  readonly state = new FakeState();
  readonly live = new FakeLiveServer(this.state, () => this.isReachable);
  private isReachable = true;
  private readonly handlers: Handlers = { ...defaultHandlers };
  private readonly requests: { route: Route; request: unknown }[] = [];
  private readonly fileNames = new Map<Route, string>();
  private readonly responseGates = new Map<Route, () => Promise<void>>();

  /** Answers `route` with `body`, for data that the fake does not derive, such as standings. */
  stub<R extends Route>(route: R, body: ResponseBody<R>): () => void {
    return this.handle(route, () => body);
  }

  /** Answers `route` with `content` as a download named `fileName`. */
  stubFile<R extends Route>(route: R, fileName: string, content: ResponseBody<R>): void {
    this.fileNames.set(route, fileName);
    this.stub(route, content);
  }

  /** Answers `route` with an error. */
  fail(route: Route, status: number, code: ErrorCode, field?: string): () => void {
    return this.handle(route, () => {
      throw new HttpError(status, code, field);
    });
  }

  /** Replaces the handler of `route`. Like `stub` and `fail`, returns a function that undoes it. */
  handle<R extends Route>(route: R, handler: Handler<R>): () => void {
    const previousHandler = this.handlers[route];
    Object.assign(this.handlers, { [route]: handler });
    return () => void Object.assign(this.handlers, { [route]: previousHandler });
  }

  /** Delays the responses of `route` until the returned function is called. */
  holdResponses(route: Route): () => void {
    let release: () => void;
    const released = new Promise<void>((resolve) => (release = resolve));
    this.responseGates.set(route, () => released);
    return () => release();
  }

  /** Processes the next request to `route`, then disconnects before its response is delivered. */
  disconnectAfter(route: Route): void {
    this.responseGates.set(route, async () => {
      this.responseGates.delete(route);
      this.disconnect();
    });
  }

  disconnect(): void {
    this.isReachable = false;
    this.live.closeSockets();
  }

  reconnect(): void {
    this.isReachable = true;
  }

  advanceClock(seconds: number): void {
    this.state.clockOffsetMs += seconds * 1000;
  }

  /** Returns the latest unused code that was mailed to `email`. */
  getMailedCode(email: string): string {
    const mailed = this.state.mailedCodes.findLast((entry) => entry.email === email);
    if (!mailed) throw new Error(`No unused code was mailed to ${email}`);
    return mailed.code;
  }

  /** Returns the requests that reached `route`, oldest first. */
  getRequests<R extends Route>(route: R): FakeRequest<R>[] {
    return this.requests
      .filter((entry) => entry.route === route)
      .map(({ request }) => request as FakeRequest<R>);
  }

  readonly fetch = async (input: RequestInfo | URL, init?: RequestInit): Promise<Response> => {
    const httpRequest = new Request(input, init);
    const { route, params, successStatus } = matchRoute(
      httpRequest.method,
      new URL(httpRequest.url),
    );
    const bodyText = await httpRequest.text();
    this.checkReachable();
    const response = this.dispatchRequest(route, successStatus, {
      params,
      body: bodyText ? JSON.parse(bodyText) : undefined,
      token: httpRequest.headers.get('Authorization')?.replace('Bearer ', ''),
    });
    const fileName = this.fileNames.get(route);
    if (fileName) response.headers.set('Content-Disposition', `attachment; filename="${fileName}"`);
    await this.responseGates.get(route)?.();
    this.checkReachable();
    return response;
  };

  private checkReachable(): void {
    if (!this.isReachable) throw new TypeError('Network request failed');
  }

  private dispatchRequest(route: Route, successStatus: number, request: object): Response {
    this.requests.push({ route, request });
    closeOverdueCoupons(this.state);
    // The typed client built `request` for `route`, so it has the shape that the handler declares.
    const handler = this.handlers[route] as ((request: object) => unknown) | undefined;
    try {
      if (!handler) throw new HttpError(501, 'internal_error');
      return this.buildResponse(successStatus, handler({ ...request, state: this.state }));
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      const { status, code, field } = error;
      return this.buildResponse(status, { code, field, detail: `${route}: ${error.message}` });
    }
  }

  private buildResponse(status: number, body: unknown): Response {
    return new Response(typeof body === 'string' ? body : JSON.stringify(body), {
      status,
      headers: { 'X-Server-Time': this.state.getTimestamp() },
    });
  }
}
