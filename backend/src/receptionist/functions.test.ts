import { sendCallWebhook } from '@gablebid/dev/calls/simulateCall';
import { DEV_SECRETS } from '@gablebid/dev/devSecrets';
import { FUNCTIONS_URL } from '@gablebid/dev/stackConfig';
import { createCompanyWithLeads } from '@gablebid/dev/testing/leadServer';
import { WebhookResponse } from '@jambonz/node-client';

import { buildSignatureHeader } from '../webhooks/signature';

function buildRequest(body, secret) {
  const rawBody = JSON.stringify(body);
  const signature = buildSignatureHeader({ secret, rawBody, now: Date.now() });
  return {
    method: 'POST',
    body: rawBody,
    headers: { 'Content-Type': 'application/json', 'Jambonz-Signature': signature },
  };
}

test('answers a call whose signature jambonz’s own verifier accepts', async () => {
  const { organization } = await createCompanyWithLeads();
  const secret = DEV_SECRETS.CALL_WEBHOOK_SECRET;
  const request = buildRequest(
    {
      call_sid: organization.id,
      call_status: 'trying',
      caller_name: 'José',
      to: organization.receptionistNumber,
    },
    secret,
  );
  const onVerified = jest.fn();

  WebhookResponse.verifyJambonzSignature(secret)(
    { body: request.body, get: (name) => request.headers[name] },
    null,
    onVerified,
  );
  const response = await fetch(`${FUNCTIONS_URL}/handleCallEvent`, request);

  expect(onVerified).toHaveBeenCalled();
  expect((await response.json())[0]).toMatchObject({ verb: 'gather' });
});

test.each(['handleCallEvent', 'receiveFinishedCall'])('%s refuses another secret', async (name) => {
  expect((await fetch(`${FUNCTIONS_URL}/${name}`, buildRequest({}, 'another-secret'))).status).toBe(
    401,
  );
});

test.each([
  [{ to: '+13035550100' }, /HTTP 400.*callId/],
  [{ callId: 'call-1', to: '+442079460000' }, /HTTP 404.*\+442079460000/],
])('receiveFinishedCall names the fault in %j', async (body, expectedMessage) => {
  await expect(sendCallWebhook(`${FUNCTIONS_URL}/receiveFinishedCall`, body)).rejects.toThrow(
    expectedMessage,
  );
});
