import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { BUILD_DIRECTORY } from './environment';
import { spawnExpo } from './expo';
import { runScript, waitForSuccess } from './processes';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'bundles');

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

async function readOutputJson<Content>(relativePath: string): Promise<Content> {
  return JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

async function exportProductionApp(): Promise<void> {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  // React Native ships no Hermes compiler for Linux on Arm.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  const args = ['export', ...platformArgs, '--source-maps', '--output-dir', OUTPUT_DIRECTORY];
  await waitForSuccess(
    spawnExpo('mobile', canCompileBytecode ? args : [...args, '--no-bytecode'], {
      variables: { EXPO_PUBLIC_API_URL: 'https://api.example.com' },
    }),
  );
}

/** A source map lists each module by its path from the repository's root. */
async function checkBundleSources(bundlePath: string): Promise<void> {
  const { sources, sourcesContent } = await readOutputJson<SourceMap>(`${bundlePath}.map`);
  if (!sources.some((source) => source.startsWith('/mobile/src/'))) {
    throw new Error(`${bundlePath}.map lists nothing under /mobile/src/; its path format changed.`);
  }
  const devSources = sources.filter((source) => /^\/(dev|mobile\/src\/testing)\//.test(source));
  if (devSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${devSources.join(', ')}`);
  }
  // Loading a Metro config empties NativeWind's compiled stylesheet, even during another export.
  if (!sourcesContent.some((content) => content?.includes('"bg-background":'))) {
    throw new Error(`${bundlePath} has no compiled stylesheet. Stop other Metro processes.`);
  }
}

runScript(async () => {
  await exportProductionApp();
  const { fileMetadata } = await readOutputJson<ExportMetadata>('metadata.json');
  for (const platform of PLATFORMS) {
    const bundlePath = fileMetadata[platform].bundle;
    await checkBundleSources(bundlePath);
    const { size } = await stat(path.join(OUTPUT_DIRECTORY, bundlePath));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB, no development code`);
  }
});
