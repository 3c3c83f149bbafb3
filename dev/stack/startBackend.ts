import { mkdir, rm } from 'node:fs/promises';

import { LOOPBACK_HOST, STACK_NAME } from '../stackConfig';
import { buildFunctions } from './buildFunctions';
import { checkPrerequisites } from './checkPrerequisites';
import { DATA_DIRECTORY, FILES_DIRECTORY } from './paths';
import type { AddCleanup } from './runScript';
import { EMULATOR_NAMES, startEmulators, type EmulatorOptions } from './startEmulators';
import { startFileServer } from './startFileServer';
import { startMailServer } from './startMailServer';

/** Starts the emulators, the file server and the SMTP server. The test stack starts empty. */
export async function startBackend(
  addCleanup: AddCleanup,
  { host = LOOPBACK_HOST, isSequential = false }: Partial<EmulatorOptions> = {},
): Promise<void> {
  await checkPrerequisites([...EMULATOR_NAMES, 'files', 'smtp'], host);
  if (STACK_NAME === 'test') {
    await rm(DATA_DIRECTORY, { recursive: true, force: true, maxRetries: 3 });
  }
  await mkdir(FILES_DIRECTORY, { recursive: true });
  await buildFunctions(addCleanup);
  await Promise.all([
    startEmulators({ host, isSequential }, addCleanup),
    startFileServer(host, addCleanup),
    startMailServer(addCleanup),
  ]);
}
