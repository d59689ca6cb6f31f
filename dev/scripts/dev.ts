import { networkInterfaces } from 'node:os';

import { environment } from './environment';
import { spawnExpo } from './expo';
import { waitUntilHealthy } from './network';
import { formatPhoneInstructions } from './phoneInstructions';
import { runScript, stopOnSignal, stopProcess, waitForExit } from './processes';
import { spawnVenvCommand } from './virtualEnvironment';

// The API listens on every interface by default, so that a phone on the same Wi-Fi reaches it.
const { HOST = '0.0.0.0', PORT = '8000', APP_PORT = '8081' } = environment;
const API_URL = `http://${HOST === '0.0.0.0' ? '127.0.0.1' : HOST}:${PORT}`;

function findLanAddress(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
}

function printAddresses(): void {
  console.log(`
${formatPhoneInstructions(findLanAddress(), APP_PORT)}

  Browser preview  http://localhost:${APP_PORT}
  API              ${API_URL}
  Test logins      dev/README.md

  The first load compiles the app, which can take a few minutes.
  Mail is printed here. Ctrl-C stops the app and the server.
`);
}

runScript(async () => {
  const server = spawnVenvCommand('python', ['-m', 'tredici_dev.serve', '--seed'], {
    variables: { HOST, PORT },
  });
  stopOnSignal(server);
  if (!(await waitUntilHealthy(API_URL, server))) return waitForExit(server);

  printAddresses();
  const expo = spawnExpo('dev/app', ['start', '--port', APP_PORT, ...process.argv.slice(2)], {
    variables: { EXPO_PUBLIC_API_PORT: PORT },
  });
  stopOnSignal(expo);

  const exitCode = await Promise.race([waitForExit(server), waitForExit(expo)]);
  await Promise.all([stopProcess(server), stopProcess(expo)]);
  return exitCode;
});
