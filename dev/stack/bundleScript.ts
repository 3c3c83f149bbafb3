import path from 'node:path';

import { buildSync } from 'esbuild';

import { ROOT_DIRECTORY } from './paths';

/** Bundles a script as the functions are bundled, and returns the path of the result. */
export function bundleScript(filePath: string): string {
  // Two levels below the root, like the modules that find the root from `__dirname`.
  const outfile = path.join(ROOT_DIRECTORY, 'dev/.data', `${path.parse(filePath).name}.js`);
  buildSync({ entryPoints: [filePath], outfile, bundle: true, platform: 'node' });
  return outfile;
}
