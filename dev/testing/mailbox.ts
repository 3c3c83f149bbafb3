import { readFile } from 'node:fs/promises';

import type { MailMessage } from '@gablebid/backend/src/adapters/mailer';

import { MAILBOX_PATH } from '../stack/paths';

/** The messages that the local SMTP server received for `address`, oldest first. */
export async function readMail(address: string): Promise<MailMessage[]> {
  const lines = (await readFile(MAILBOX_PATH, 'utf8')).split('\n').filter(Boolean);
  return lines.map((line): MailMessage => JSON.parse(line)).filter(({ to }) => to === address);
}
