import { difference } from 'es-toolkit';

import type { AddCleanup } from '../stack/runScript';
import { PORTS } from '../stackConfig';

export async function startAdminServer(host: string, addCleanup: AddCleanup): Promise<void> {
  const { createServer } = await import('vite');
  const ownListeners = process.listeners('SIGTERM');
  const server = await createServer({
    root: __dirname,
    logLevel: 'warn',
    server: { host, port: PORTS.admin, strictPort: true },
  });
  // Vite exits the process on SIGTERM, which would leave the emulators running.
  for (const listener of difference(process.listeners('SIGTERM'), ownListeners)) {
    process.off('SIGTERM', listener);
  }
  addCleanup(() => server.close());
  await server.listen();
}
