import type { BrowserContext, WebSocketRoute } from '@playwright/test';

/** Turns the phone's network off and on. The app can still be restarted while it is off. */
export class NetworkDriver {
  private isOffline = false;
  private sockets: WebSocketRoute[] = [];

  constructor(
    private readonly context: BrowserContext,
    private readonly appUrl: string,
  ) {}

  /** Playwright's offline mode leaves WebSockets open, so they are proxied and closed here. */
  async interceptWebSockets(): Promise<void> {
    await this.context.routeWebSocket('**/live', async (socket) => {
      if (this.isOffline) await socket.close();
      else this.sockets.push(socket, socket.connectToServer());
    });
  }

  async goOffline(): Promise<void> {
    this.isOffline = true;
    // On a phone the bundle and the fonts are installed, so they load with no network.
    await this.context.route(`${this.appUrl}/**`, async (route) =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.context.setOffline(true);
    await Promise.all(this.sockets.map((socket) => socket.close()));
    this.sockets = [];
  }

  async goOnline(): Promise<void> {
    this.isOffline = false;
    await this.context.setOffline(false);
  }
}
