import { once } from 'es-toolkit';

import { SetupError } from './SetupError';

/** Registers a function that stops something when the script ends. */
export type AddCleanup = (cleanup: () => unknown) => void;

/** Runs `main`, then its cleanups in reverse order, whether it returns, throws or is interrupted. */
export function runScript(main: (addCleanup: AddCleanup) => Promise<number>): void {
  const cleanups: (() => unknown)[] = [];
  const exitAfterCleanup = once(async (exitCode: number) => {
    for (const cleanup of cleanups.toReversed()) await cleanup();
    process.exit(exitCode);
  });

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => exitAfterCleanup(130));
  }
  main((cleanup) => cleanups.push(cleanup)).then(exitAfterCleanup, (error) => {
    console.error(error instanceof SetupError ? error.message : error);
    return exitAfterCleanup(1);
  });
}
