import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ROOT_DIRECTORY } from './paths';
import type { AddCleanup } from './runScript';

/** Runs Node on this terminal and resolves with its exit code. */
export async function runNodeProcess(
  args: string[],
  addCleanup: AddCleanup,
  env: Record<string, string> = {},
): Promise<number> {
  const child = spawn(process.execPath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  addCleanup(() => child.kill());
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
