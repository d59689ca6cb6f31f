import { randomBytes } from 'node:crypto';

import { environment } from './environment';
import { findFreePort, waitUntilHealthy } from './network';
import { stopProcess, waitForSuccess } from './processes';
import { spawnVenvCommand } from './virtualEnvironment';

export interface TestServer {
  url: string;
  /** Stops the server and drops its database. */
  stop: () => Promise<void>;
}

function buildUniqueDatabaseUrl(): string {
  const url = new URL(environment.DATABASE_URL);
  url.pathname += `_test_${randomBytes(4).toString('hex')}`;
  return url.href;
}

/** Starts the dev entry point on a free port, with a database and a clock of its own. */
export async function startTestServer({ seed = false } = {}): Promise<TestServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const variables = { DATABASE_URL: buildUniqueDatabaseUrl(), HOST: '127.0.0.1', PORT: `${port}` };
  const args = ['-m', 'tredici_dev.serve', ...(seed ? ['--seed'] : [])];
  // Mail goes to stdout and would bury the test report. Errors go to stderr.
  const server = spawnVenvCommand('python', args, {
    variables,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  async function stop(): Promise<void> {
    await stopProcess(server);
    await waitForSuccess(
      spawnVenvCommand('python', ['-m', 'tredici_dev.drop_database'], { variables }),
    );
  }

  if (!(await waitUntilHealthy(url, server))) {
    await stop();
    throw new Error(`The server exited with code ${server.exitCode} before ${url} was healthy.`);
  }
  return { url, stop };
}
