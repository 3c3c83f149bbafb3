import { createReceptionistContext, listLeads } from '@gablebid/dev/testing/backend/leadContext';
import { buildDailyHours } from '@gablebid/dev/testing/builders/leadBuilders';
import { DEFAULT_OPEN_RANGE } from '@gablebid/domain';

import { finishedCallSchema, receiveFinishedCall } from './receiveFinishedCall';

function sendCall(context, fields = {}) {
  return receiveFinishedCall(
    context,
    finishedCallSchema.parse({ callId: 'sip/call-1', to: context.receptionistNumber, ...fields }),
  );
}

test('writes the number, transcript and recording key', async () => {
  const context = await createReceptionistContext();
  const fields = { transcript: 'Caller: A leak', recordingKey: 'recordings/call-1.wav' };

  await sendCall(context, {
    ...fields,
    from: '(303) 555-0142',
    to: context.receptionistNumber.slice(1),
  });

  expect(await listLeads(context)).toMatchObject([
    {
      transcript: fields.transcript,
      recordingKey: `${context.member.orgId}/${fields.recordingKey}`,
      callerNumber: '+13035550142',
      status: 'new',
    },
  ]);
});

test('makes one lead of concurrent deliveries', async () => {
  const context = await createReceptionistContext();

  const results = await Promise.all([sendCall(context), sendCall(context), sendCall(context)]);

  expect(results.filter(({ isDuplicate }) => !isDuplicate)).toHaveLength(1);
  expect(await listLeads(context)).toHaveLength(1);
});

test('keeps the status when a callId is delivered again', async () => {
  const context = await createReceptionistContext();
  const { leadId } = await sendCall(context);
  await context.db.doc(`leads/${leadId}`).update({ status: 'contacted' });

  await sendCall(context);

  expect(await listLeads(context)).toMatchObject([{ status: 'contacted' }]);
});

test('keeps the same callId of two organizations apart', async () => {
  await sendCall(await createReceptionistContext());

  expect(await sendCall(await createReceptionistContext())).toMatchObject({ isDuplicate: false });
});

test.each([
  ['America/Los_Angeles', false],
  ['America/Denver', true],
])('judges the hours by startedAt in %s', async (timeZone, isAfterHours) => {
  const context = await createReceptionistContext({
    organization: { timeZone },
    config: { hours: buildDailyHours(DEFAULT_OPEN_RANGE) },
  });

  await sendCall(context, { startedAt: '2027-01-08T00:30:00Z' });

  expect(await listLeads(context)).toMatchObject([{ isAfterHours }]);
});

test.each([
  'org-2/leads/lead-1/recording.mp3',
  'recordings/../org-2/a.mp3',
  'https://example.com/a.mp3',
])('refuses recordingKey %s', (recordingKey) => {
  expect(
    finishedCallSchema.safeParse({ callId: 'call-1', to: '+13035550100', recordingKey }).success,
  ).toBe(false);
});
