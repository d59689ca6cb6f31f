import type { BrowserContext, WebSocketRoute } from '@playwright/test';

/**
 * Disconnects the app from its server. Playwright's offline mode would also block the bundle, which
 * is installed on a phone, so the app could not restart while offline.
 */
export class NetworkDriver {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  constructor(
    private readonly context: BrowserContext,
    private readonly apiUrl: string,
  ) {}

  async interceptConnections(): Promise<void> {
    await this.context.route(`${this.apiUrl}/**`, (route) =>
      this.isOffline ? route.abort('internetdisconnected') : route.continue(),
    );
    await this.context.routeWebSocket('**/live', async (socket) => {
      if (this.isOffline) await socket.close();
      else this.sockets.push(socket, socket.connectToServer());
    });
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    await Promise.all(this.sockets.map((socket) => socket.close()));
    this.sockets = [];
  }

  goOnline(): void {
    this.isOffline = false;
  }
}
