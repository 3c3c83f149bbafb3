import { createHmac, timingSafeEqual } from 'node:crypto';

import { AppError, type EpochMs } from '@gablebid/domain';

const REPLAY_WINDOW_SECONDS = 300;

interface SignedContent {
  secret: string;
  rawBody: Buffer | string;
  now: EpochMs;
}

function computeSignature({ secret, rawBody }: SignedContent, timestamp: number): string {
  return createHmac('sha256', secret).update(`${timestamp}.`).update(rawBody).digest('hex');
}

/** Formats `t=<Unix seconds>,v1=<hex HMAC-SHA256 of "<t>.<rawBody>">`. */
export function buildSignatureHeader(content: SignedContent): string {
  const timestamp = Math.floor(content.now / 1000);
  return `t=${timestamp},v1=${computeSignature(content, timestamp)}`;
}

/**
 * Returns the time of signing, or throws `unauthenticated`. One matching `v1` value suffices, so a
 * sender can sign with two secrets while they are rotated.
 */
export function verifySignatureHeader(header: string, content: SignedContent): EpochMs {
  const timestamp = Number(/\bt=(\d+)\b/.exec(header)?.[1]);
  if (Number.isNaN(timestamp)) {
    throw new AppError('unauthenticated', 'The signature header has no timestamp t.');
  }
  if (Math.abs(content.now / 1000 - timestamp) > REPLAY_WINDOW_SECONDS) {
    throw new AppError(
      'unauthenticated',
      `Timestamp t=${timestamp} is more than ${REPLAY_WINDOW_SECONDS} seconds from the server time.`,
    );
  }

  const expectedSignature = Buffer.from(computeSignature(content, timestamp), 'hex');
  const signatures = header.match(/(?<=\bv1=)[\da-f]{64}\b/gi) ?? [];
  if (!signatures.some((hex) => timingSafeEqual(Buffer.from(hex, 'hex'), expectedSignature))) {
    throw new AppError('unauthenticated', 'No v1 signature matches the request body.');
  }
  return timestamp * 1000;
}
