import path from 'node:path';

import { STACK_NAME } from '../stackConfig';

// The bundled functions run from another directory and receive the root as a variable.
export const ROOT_DIRECTORY = process.env.GABLEBID_ROOT ?? path.resolve(__dirname, '../..');

export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data', STACK_NAME);
export const FILES_DIRECTORY = path.join(DATA_DIRECTORY, 'files');
export const MAILBOX_PATH = path.join(DATA_DIRECTORY, 'mail.jsonl');
export const EMULATOR_LOG_PATH = path.join(DATA_DIRECTORY, 'emulators.log');
export const EMULATOR_EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');
