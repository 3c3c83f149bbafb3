import { context } from 'esbuild';

import { STACK_NAME } from '../stackConfig';
import { ROOT_DIRECTORY } from './paths';
import type { AddCleanup } from './runScript';

/** Bundles the dev entry of the functions. Under `npm run dev` it rebuilds on every change. */
export async function buildFunctions(addCleanup: AddCleanup): Promise<void> {
  const builder = await context({
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/dist/index.js',
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions', 'sharp'],
  });
  addCleanup(() => builder.dispose());
  await builder.rebuild();
  if (STACK_NAME === 'dev') await builder.watch();
}
