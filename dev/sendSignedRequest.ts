import { buildSignatureHeader } from '@gablebid/backend/src/webhooks/signature';
import type { EpochMs } from '@gablebid/domain';

import { fetchOk } from './fetchOk';

interface SignedRequest {
  url: string;
  headerName: string;
  secret: string;
  body: object;
  now?: EpochMs;
}

/** Posts `body` to a signed webhook and resolves with the response's JSON. Rejects unless 2xx. */
export async function sendSignedRequest({
  url,
  headerName,
  secret,
  body,
  now = Date.now(),
}: SignedRequest): Promise<unknown> {
  const rawBody = JSON.stringify(body);
  const headers = {
    'Content-Type': 'application/json',
    [headerName]: buildSignatureHeader({ secret, rawBody, now }),
  };
  return (await fetchOk(url, { method: 'POST', headers, body: rawBody })).json();
}
