import type { ChildProcess, StdioOptions } from 'node:child_process';
import { once } from 'node:events';

export interface SpawnOptions {
  /** Added to the child's environment. */
  variables?: Record<string, string>;
  stdio?: StdioOptions;
}

export function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

/** Resolves to the exit code of `child`, or to 1 if a signal terminated it. */
export async function waitForExit(child: ChildProcess): Promise<number> {
  if (!hasExited(child)) await once(child, 'exit');
  return child.exitCode ?? 1;
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  const exitCode = await waitForExit(child);
  if (exitCode !== 0) throw new Error(`${child.spawnargs.join(' ')} exited with code ${exitCode}.`);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  child.kill();
  await waitForExit(child);
}

/** Keeps `child` from outliving a script that is interrupted or terminated. */
export function stopOnSignal(child: ChildProcess): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => child.kill());
}

/** Runs `main` and exits with the code that it returns. An error is printed as one line. */
export function runScript(main: () => Promise<number | void>): void {
  main().then(
    (exitCode) => {
      process.exitCode = exitCode ?? 0;
    },
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}
