import type { AddCleanup } from '../stack/runScript';
import { PORTS } from '../stackConfig';

export async function startAdminServer(host: string, addCleanup: AddCleanup): Promise<void> {
  const { createServer } = await import('vite');
  const server = await createServer({
    root: __dirname,
    logLevel: 'warn',
    server: { host, port: PORTS.admin, strictPort: true },
  });
  addCleanup(() => server.close());
  await server.listen();
}
