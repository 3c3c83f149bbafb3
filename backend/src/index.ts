import { delay } from 'es-toolkit';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret } from 'firebase-functions/params';

import { createOpenAiImageEditor } from './adapters/imageEditor';
import { createOpenAiLanguageModel } from './adapters/languageModel';
import { createSmtpMailer } from './adapters/mailer';
import { createS3ObjectStore } from './adapters/objectStore';
import { createOpenAiTranscriber } from './adapters/transcriber';
import { createFunctions } from './createFunctions';

// Cloud Functions places bound secrets in process.env, next to the values of backend/.env.
const SECRET_NAMES = [
  'LANGUAGE_MODEL_API_KEY',
  'TRANSCRIBER_API_KEY',
  'IMAGE_EDITOR_API_KEY',
  'S3_SECRET_ACCESS_KEY',
  'SMTP_URL',
  'SIGN_IN_CODE_SECRET',
  'OPERATOR_WEBHOOK_SECRET',
  'CALL_WEBHOOK_SECRET',
];

setGlobalOptions({ secrets: SECRET_NAMES.map((name) => defineSecret(name)), maxInstances: 20 });

export = createFunctions(process.env, {
  languageModel: createOpenAiLanguageModel(process.env),
  transcriber: createOpenAiTranscriber(process.env),
  imageEditor: createOpenAiImageEditor(process.env),
  objectStore: createS3ObjectStore(process.env),
  mailer: createSmtpMailer(process.env),
  delay,
});
