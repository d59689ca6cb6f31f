import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { hasExited } from './processes';

const POLL_INTERVAL_MS = 100;

/** Binds `server` to a loopback port that the system chooses, and returns the port. */
export async function listenOnFreePort(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}.`);
  }
  return address.port;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnFreePort(server);
  await once(server.close(), 'close');
  return port;
}

/** Resolves to true once the API at `url` is healthy, or to false if `server` exits first. */
export async function waitUntilHealthy(url: string, server: ChildProcess): Promise<boolean> {
  while (!hasExited(server)) {
    const response = await fetch(`${url}/health`).catch(() => null);
    if (response?.ok) return true;
    await setTimeout(POLL_INTERVAL_MS);
  }
  return false;
}
