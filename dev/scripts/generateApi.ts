import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

import { ROOT_DIRECTORY } from './environment';
import { runScript, waitForSuccess } from './processes';
import { spawnVenvCommand } from './virtualEnvironment';

async function readOpenApiDocument(): Promise<string> {
  const child = spawnVenvCommand('python', ['-m', 'tredici_dev.openapi'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  if (!child.stdout) throw new Error('tredici_dev.openapi has no stdout pipe.');
  const [document] = await Promise.all([text(child.stdout), waitForSuccess(child)]);
  return document;
}

async function generateTypes(document: string): Promise<string> {
  // A request field that has a default is optional for the caller.
  return COMMENT_HEADER + astToString(await openapiTS(document, { defaultNonNullable: false }));
}

runScript(async () => {
  const { values: options } = parseArgs({ options: { check: { type: 'boolean' } } });
  const document = await readOpenApiDocument();
  const contentByPath = {
    'server/openapi.json': document,
    'mobile/src/api/schema.generated.ts': await generateTypes(document),
  };

  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(ROOT_DIRECTORY, relativePath);
    if (!options.check) {
      await writeFile(filePath, content);
    } else if ((await readFile(filePath, 'utf8')) !== content) {
      throw new Error(`${relativePath} is stale. Run: npm run generate:api`);
    }
  }
});
