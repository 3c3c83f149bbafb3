import { createHmac } from 'node:crypto';

import { buildSignatureHeader, verifySignatureHeader } from './signature';

const content = { secret: 'secret', rawBody: '{"name":"Peña"}', now: 1_800_000_000_000 };
const signature = createHmac('sha256', 'secret').update('1800000000.{"name":"Peña"}').digest('hex');
const unauthenticatedError = expect.objectContaining({ errorCode: 'unauthenticated' });

const buildHeaderAt = (offsetSeconds) =>
  buildSignatureHeader({ ...content, now: content.now + offsetSeconds * 1000 });

test('accepts the HMAC of the timestamp and the body bytes', () => {
  const rawBody = Buffer.from(content.rawBody);

  expect(verifySignatureHeader(`t=1800000000,v1=${signature}`, { ...content, rawBody })).toBe(
    content.now,
  );
});

test('accepts one matching signature among several', () => {
  const header = `t=1800000000,v1=${'0'.repeat(64)},v1=${signature}`;

  expect(verifySignatureHeader(header, content)).toBe(content.now);
});

test.each([-300, 300])('accepts a timestamp %i seconds from now', (offsetSeconds) => {
  expect(verifySignatureHeader(buildHeaderAt(offsetSeconds), content)).toBe(
    content.now + offsetSeconds * 1000,
  );
});

test.each([
  ['an expired timestamp', buildHeaderAt(-301)],
  ['a future timestamp', buildHeaderAt(301)],
  ['a changed timestamp', `t=1800000001,v1=${signature}`],
  ['another secret', buildSignatureHeader({ ...content, secret: 'other' })],
  ['another body', buildSignatureHeader({ ...content, rawBody: '{}' })],
  ['a truncated signature', `t=1800000000,v1=${signature.slice(0, 32)}`],
  ['no signature', 't=1800000000'],
  ['no timestamp', `v1=${signature}`],
  ['no content', ''],
])('refuses a header with %s', (_description, header) => {
  expect(() => verifySignatureHeader(header, content)).toThrow(unauthenticatedError);
});
