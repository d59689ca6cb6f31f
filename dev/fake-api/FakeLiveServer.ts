import type { LiveAuthentication, LiveChange, LiveReady } from '@/api/types';

import type { FakeState } from './state';

const ABNORMAL_CLOSE_CODE = 1006;
const INVALID_SESSION_CLOSE_CODE = 4401;

/** The part of the WebSocket interface that the app uses. */
interface FakeSocket {
  onopen?: (() => void) | null;
  onmessage?: ((event: { data: string }) => void) | null;
  onclose?: ((event: { code: number }) => void) | null;
  send: (frame: string) => void;
  close: () => void;
}

function sendFrame(socket: FakeSocket, frame: LiveReady | LiveChange): void {
  socket.onmessage?.({ data: JSON.stringify(frame) });
}

/** The fake's `/live` endpoint. It sends a change only when a test calls `emitChange`. */
export class FakeLiveServer {
  /** The URL of every connection attempt, oldest first. */
  readonly connectionUrls: string[] = [];
  readonly authenticatedSockets = new Set<FakeSocket>();

  constructor(
    private readonly state: FakeState,
    private readonly isReachable: () => boolean,
  ) {}

  openSocket(url: string): FakeSocket {
    this.connectionUrls.push(url);
    const socket: FakeSocket = {
      send: (frame) => this.authenticateSocket(socket, JSON.parse(frame)),
      close: () => void this.authenticatedSockets.delete(socket),
    };
    void Promise.resolve().then(() => {
      if (this.isReachable()) socket.onopen?.();
      else socket.onclose?.({ code: ABNORMAL_CLOSE_CODE });
    });
    return socket;
  }

  emitChange(leagueId: string, topic: LiveChange['topic']): void {
    for (const socket of this.authenticatedSockets) {
      sendFrame(socket, { type: 'changed', leagueId, topic });
    }
  }

  closeSockets(code = ABNORMAL_CLOSE_CODE): void {
    for (const socket of this.authenticatedSockets) socket.onclose?.({ code });
    this.authenticatedSockets.clear();
  }

  private authenticateSocket(socket: FakeSocket, { token }: LiveAuthentication): void {
    if (!this.state.userIdsByToken.has(token)) {
      return socket.onclose?.({ code: INVALID_SESSION_CLOSE_CODE });
    }
    this.authenticatedSockets.add(socket);
    sendFrame(socket, { type: 'ready' });
  }
}
