import { extractSignInCode } from '@gablebid/domain';

import { readMail } from './mailbox';

/** The newest sign-in code that the local SMTP server received for `address`. */
export async function readSignInCode(address: string): Promise<string> {
  const message = (await readMail(address)).findLast(({ subject }) => subject.endsWith('code'));
  if (!message) throw new Error(`No sign-in code was sent to ${address}.`);
  return extractSignInCode(message.text);
}

export function buildWrongCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}
