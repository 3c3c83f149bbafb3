import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import firebaseConfig from '../../firebase.dev.json';
import { PORTS, PROJECT_ID, STACK_NAME } from '../stackConfig';
import { EMULATOR_EXPORT_DIRECTORY, EMULATOR_LOG_PATH, ROOT_DIRECTORY } from './paths';
import type { AddCleanup } from './runScript';
import { SetupError } from './SetupError';

export const EMULATOR_NAMES = ['auth', 'firestore', 'functions', 'hub'] as const;

export interface EmulatorOptions {
  host: string;
  /** Runs all functions in one process, one call at a time. Otherwise each starts its own, in about 2 s. */
  isSequential: boolean;
}

// The CLI takes hosts and ports only from a file, and that file must be beside firestore.rules.
const CONFIG_PATH = path.join(ROOT_DIRECTORY, `.firebase.${STACK_NAME}.json`);

async function writeConfig(host: string): Promise<void> {
  const addresses = Object.fromEntries(
    EMULATOR_NAMES.map((name) => [name, { host, port: PORTS[name] }]),
  );
  await writeFile(
    CONFIG_PATH,
    JSON.stringify({ ...firebaseConfig, emulators: { ...firebaseConfig.emulators, ...addresses } }),
  );
}

export async function startEmulators(
  { host, isSequential }: EmulatorOptions,
  addCleanup: AddCleanup,
): Promise<void> {
  await writeConfig(host);
  const dataArgs =
    STACK_NAME === 'dev' ? ['--import', EMULATOR_EXPORT_DIRECTORY, '--export-on-exit'] : [];
  const args = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
    '--config',
    CONFIG_PATH,
    ...dataArgs,
    ...(isSequential ? [`--inspect-functions=${PORTS.inspector}`] : []),
  ];
  const child = spawn('firebase', args, {
    cwd: ROOT_DIRECTORY,
    // In its own process group it gets exactly one SIGINT; a second one would abort the export.
    detached: true,
    env: {
      ...process.env,
      GABLEBID_ROOT: ROOT_DIRECTORY,
      GABLEBID_SEQUENTIAL_FUNCTIONS: isSequential ? '1' : '',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
      // Each concurrent invocation is a process of about 200 MB.
      FUNCTIONS_EMULATOR_PARALLEL: '6',
    },
  });
  const exit = once(child, 'exit');
  addCleanup(async () => {
    child.kill('SIGINT');
    await exit;
    await rm(CONFIG_PATH, { force: true });
  });

  const log = createWriteStream(EMULATOR_LOG_PATH);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });
  await new Promise<void>((resolve, reject) => {
    const rejectStart = (): void =>
      reject(new SetupError(`The emulators did not start. See ${EMULATOR_LOG_PATH}`));
    void exit.then(rejectStart);
    child.stdout.on('data', (output: Buffer) => {
      if (output.includes('Failed to load function definition')) rejectStart();
      if (output.includes('All emulators ready')) resolve();
    });
  });
}
