import { type ChildProcess, spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { environment, ROOT_DIRECTORY } from './environment';
import type { SpawnOptions } from './processes';

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const EXECUTABLE_DIRECTORY = path.join(SERVER_DIRECTORY, '.venv/bin');
const PYTHONPATH = ['server/src', 'dev/server']
  .map((directory) => path.join(ROOT_DIRECTORY, directory))
  .join(path.delimiter);
const INSTALL_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt';

/** Starts an executable of server/.venv in server/, so that no script needs an activated venv. */
export function spawnVenvCommand(
  command: string,
  args: string[],
  { variables, stdio = 'inherit' }: SpawnOptions = {},
): ChildProcess {
  // A venv whose `pip install` failed has `python` but no `uvicorn`.
  if (!existsSync(path.join(EXECUTABLE_DIRECTORY, 'uvicorn'))) {
    throw new Error(`The server's Python packages are missing. Run: ${INSTALL_COMMAND}`);
  }
  return spawn(path.join(EXECUTABLE_DIRECTORY, command), args, {
    cwd: SERVER_DIRECTORY,
    env: { ...environment, PYTHONPATH, PYTHONUNBUFFERED: '1', ...variables },
    stdio,
  });
}
