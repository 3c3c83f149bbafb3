import { createHash } from 'node:crypto';

/** A number in a 555 exchange, derived from `orgId` so that organizations in one emulator do not share one. */
export function buildReceptionistNumber(orgId: string): string {
  const hash = createHash('sha256').update(orgId).digest();
  const areaCode = 200 + (hash.readUInt32BE(0) % 800);
  const lineNumber = String(hash.readUInt32BE(4) % 10_000).padStart(4, '0');
  return `+1${areaCode}555${lineNumber}`;
}
