import { test as baseTest } from '@playwright/test';

import { startTestServer, type TestServer } from '../../dev/scripts/testServer';
import { ApiDriver } from './ApiDriver';
import type { LeagueDriver } from './LeagueDriver';
import { createLeague, loadSeededLeague } from './leagues';
import { NetworkDriver } from './NetworkDriver';
import { serveWebApp, type WebAppServer } from './webApp';

export interface ServerOptions {
  seed: boolean;
}

interface WorkerFixtures extends ServerOptions {
  /** One for each worker, because moving the clock affects every test on a server. */
  server: TestServer;
  webApp: WebAppServer;
}

interface TestFixtures {
  api: ApiDriver;
  /** A new league, "Bar dello Sport", whose only member is its organizer, Luca Ferri. */
  league: LeagueDriver;
  /** The seed's main league. Tests share it, so they must not change it or move the clock. */
  seededLeague: LeagueDriver;
  network: NetworkDriver;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  seed: [false, { scope: 'worker', option: true }],

  server: [
    async ({ seed }, provide) => {
      const server = await startTestServer({ seed });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  webApp: [
    async ({}, provide) => {
      const webApp = await serveWebApp();
      await provide(webApp);
      webApp.stop();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ webApp }, provide) => provide(webApp.url),

  context: async ({ context, server }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await context.addInitScript((url) => {
      window.testApiUrl = url;
    }, server.url);
    await provide(context);
    baseTest.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  api: ({ server, request }, provide) => provide(new ApiDriver(server.url, request)),

  league: async ({ api }, provide) => provide(await createLeague(api, await api.createUser())),

  seededLeague: async ({ api }, provide) => provide(await loadSeededLeague(api)),

  network: async ({ context, webApp }, provide) => {
    const network = new NetworkDriver(context, webApp.url);
    await network.interceptWebSockets();
    await provide(network);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
