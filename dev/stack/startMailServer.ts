import { once } from 'node:events';
import { appendFile, writeFile } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, PORTS, STACK_NAME } from '../stackConfig';
import { MAILBOX_PATH } from './paths';
import type { AddCleanup } from './runScript';

async function receiveMail(stream: Readable): Promise<void> {
  const { to: recipients, subject, text } = await PostalMime.parse(await buffer(stream));
  const to = recipients?.[0]?.address;
  await appendFile(MAILBOX_PATH, `${JSON.stringify({ to, subject, text })}\n`);
  if (STACK_NAME === 'dev') console.log(`\nEmail to ${to}: ${subject}\n${text}`);
}

/** Accepts every message and prints it. Nothing is delivered. */
export async function startMailServer(addCleanup: AddCleanup): Promise<void> {
  await writeFile(MAILBOX_PATH, '');
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) =>
      void receiveMail(stream).then(() => callback(), callback),
  });
  addCleanup(() => server.close());
  await once(server.listen(PORTS.smtp, LOOPBACK_HOST), 'listening');
}
