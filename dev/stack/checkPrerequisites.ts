import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { PORTS, type PortName } from '../stackConfig';
import { SetupError } from './SetupError';

const REQUIRED_COMMANDS = {
  java: 'Java was not found on PATH. Install Java 21 (17 is enough for Firebase CLI 14).',
  firebase: 'The Firebase CLI was not found on PATH. Run: npm install --global firebase-tools',
};

async function checkPort(name: PortName, host: string): Promise<void> {
  const server = createServer().listen(PORTS[name], host);
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${PORTS[name]} (${name}) is in use. Stop the program that holds it and try again.`,
    );
  });
  await once(server.close(), 'close');
}

export async function checkPrerequisites(portNames: PortName[], host: string): Promise<void> {
  for (const [command, message] of Object.entries(REQUIRED_COMMANDS)) {
    if (!(await which(command, { nothrow: true }))) throw new SetupError(message);
  }
  for (const name of portNames) await checkPort(name, host);
}
