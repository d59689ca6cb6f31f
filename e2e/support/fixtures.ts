import { test as baseTest } from '@playwright/test';

import { environment } from '../../dev/scripts/environment';
import { startTestServer } from '../../dev/scripts/testServer';
import { ApiDriver } from './ApiDriver';
import type { LeagueDriver } from './LeagueDriver';
import { createLeague, loadSeededLeague } from './leagues';
import { NetworkDriver } from './NetworkDriver';
import { serveWebApp, type WebAppServer } from './webApp';

export interface ServerOptions {
  seed: boolean;
}

interface WorkerFixtures extends ServerOptions {
  /** Each worker has its own server, because moving the clock affects every test on it. */
  apiUrl: string;
  webApp: WebAppServer;
}

interface TestFixtures {
  api: ApiDriver;
  /** A new league, "Bar dello Sport", whose only member is its organizer, Luca Ferri. */
  league: LeagueDriver;
  /** The seed's main league. Tests share it, so they must not change it or pass its deadline. */
  seededLeague: LeagueDriver;
  network: NetworkDriver;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  seed: [false, { scope: 'worker', option: true }],

  apiUrl: [
    async ({ seed }, provide) => {
      if (environment.TEST_API_URL) return provide(environment.TEST_API_URL);
      const server = await startTestServer({ seed });
      await provide(server.url);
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

  context: async ({ context, apiUrl }, provide) => {
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await context.addInitScript((url) => {
      window.testApiUrl = url;
    }, apiUrl);
    await provide(context);
    baseTest.expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  api: ({ apiUrl, request }, provide) => provide(new ApiDriver(apiUrl, request)),

  league: async ({ api }, provide) => provide(await createLeague(api, await api.createUser())),

  seededLeague: async ({ api }, provide) => provide(await loadSeededLeague(api)),

  network: async ({ context, apiUrl }, provide) => {
    const network = new NetworkDriver(context, apiUrl);
    await network.interceptConnections();
    await provide(network);
    await context.unrouteAll({ behavior: 'ignoreErrors' });
  },
});
