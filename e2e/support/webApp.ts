import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

import { BUILD_DIRECTORY } from '../../dev/scripts/environment';
import { spawnExpo } from '../../dev/scripts/expo';
import { listenOnFreePort } from '../../dev/scripts/network';
import { waitForSuccess } from '../../dev/scripts/processes';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'web');

export interface WebAppServer {
  url: string;
  stop: () => void;
}

export async function exportWebApp(): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY];
  // stdout lists every asset. Errors go to stderr.
  await waitForSuccess(spawnExpo('dev/app', args, { stdio: ['ignore', 'ignore', 'inherit'] }));
}

export async function serveWebApp(): Promise<WebAppServer> {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true, etag: true }));
  const port = await listenOnFreePort(server);
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}
