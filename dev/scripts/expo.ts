import { type ChildProcess, spawn } from 'node:child_process';
import path from 'node:path';

import { environment, ROOT_DIRECTORY } from './environment';
import type { SpawnOptions } from './processes';

// With these, the Expo CLI needs no network and no Expo account. The environment overrides them.
const OFFLINE_VARIABLES = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export function spawnExpo(
  workspace: 'mobile' | 'dev/app',
  args: string[],
  { variables, stdio = 'inherit' }: SpawnOptions = {},
): ChildProcess {
  return spawn(path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: path.join(ROOT_DIRECTORY, workspace),
    env: { ...OFFLINE_VARIABLES, ...environment, ...variables },
    stdio,
  });
}
