import { runScript, stopOnSignal, waitForExit } from './processes';
import { spawnVenvCommand } from './virtualEnvironment';

runScript(async () => {
  const [command, ...args] = process.argv.slice(2);
  if (!command) throw new Error('Usage: runInVenv.ts COMMAND [ARGUMENT...]');

  const child = spawnVenvCommand(command, args);
  stopOnSignal(child);
  return waitForExit(child);
});
