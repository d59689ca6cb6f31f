import { existsSync, readFileSync } from 'node:fs';
import { userInfo } from 'node:os';
import path from 'node:path';
import { parseEnv } from 'node:util';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');

function readEnvFile(): object {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  return existsSync(filePath) ? parseEnv(readFileSync(filePath, 'utf8')) : {};
}

/** The variables of the process, then those of .env, then the development defaults. */
export const environment: NodeJS.ProcessEnv & { DATABASE_URL: string } = {
  DATABASE_URL: `postgresql://${encodeURIComponent(userInfo().username)}@localhost:5432/tredici`,
  ...readEnvFile(),
  ...process.env,
};
