import { computeBackoffDelay } from './backoff';
import type { LiveAuthentication, LiveChange, LiveReady } from './types';

const INVALID_SESSION_CLOSE_CODE = 4401;

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  /** Called after each successful connection. Changes made before it were not delivered. */
  onReady: () => void;
  onChange: (change: LiveChange) => void;
  /** Called when an attempt to reconnect fails. */
  onReconnectFailure: () => void;
  onInvalidSession: () => void;
}

/** Keeps one WebSocket open, reconnecting with backoff. Returns a function that closes it. */
export function openLiveConnection(options: LiveConnectionOptions): () => void {
  let failureCount = 0;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;
  let socket: WebSocket;

  function handleOpen(): void {
    socket.send(JSON.stringify({ token: options.token } satisfies LiveAuthentication));
  }

  function handleMessage(event: MessageEvent<string>): void {
    const message: LiveReady | LiveChange = JSON.parse(event.data);
    if (message.type === 'changed') options.onChange(message);
    if (message.type === 'ready') {
      failureCount = 0;
      options.onReady();
    }
  }

  function handleClose(event: CloseEvent): void {
    if (event.code === INVALID_SESSION_CLOSE_CODE) return options.onInvalidSession();
    if (failureCount > 0) options.onReconnectFailure();
    failureCount += 1;
    reconnectTimeout = setTimeout(openSocket, computeBackoffDelay(failureCount));
  }

  function openSocket(): void {
    socket = new WebSocket(`${options.apiUrl.replace(/^http/, 'ws')}/live`);
    socket.onopen = handleOpen;
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
  }

  openSocket();
  return () => {
    clearTimeout(reconnectTimeout);
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };
}
