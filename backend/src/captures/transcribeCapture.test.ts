import { createMemberContext } from '@gablebid/dev/testing/backend/backendContext';
import { createCaptureContext } from '@gablebid/dev/testing/backend/captureContext';
import { buildMp4 } from '@gablebid/dev/testing/media/captureVideos';
import { AppError } from '@gablebid/domain';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';

import { retryTranscription, transcribeCapture } from './transcribeCapture';

const SEGMENTS = [{ startSeconds: 0, endSeconds: 2, text: ' Two layers.' }];

async function createRecording(fields = {}, { file = Buffer.from('audio'), ...options } = {}) {
  const transcribeAudio = jest.fn(async () => SEGMENTS);
  const context = await createCaptureContext(
    { kind: 'voice', ...fields },
    { transcriber: { transcribeAudio }, ...options },
  );
  const captureId = context.capture.id;
  await context.objectStore.putObject(context.capture.storageKey, file, 'audio/mp4');
  const reference = context.db.doc(`captures/${captureId}`);
  return {
    context,
    captureId,
    transcribeAudio,
    reference,
    readCapture: async () => (await reference.get()).data(),
  };
}

test('stores the transcript of a voice note', async () => {
  const { context, captureId, readCapture } = await createRecording();

  await transcribeCapture(context, captureId);

  expect(await readCapture()).toMatchObject({ transcriptState: 'done', transcript: 'Two layers.' });
});

test('ignores a second event that arrives during the transcription', async () => {
  const { context, captureId, transcribeAudio } = await createRecording();
  transcribeAudio.mockImplementationOnce(() =>
    transcribeCapture(context, captureId).then(() => SEGMENTS),
  );

  await transcribeCapture(context, captureId);

  expect(transcribeAudio).toHaveBeenCalledTimes(1);
});

test('sends only the audio track of a video', async () => {
  const { context, captureId, transcribeAudio } = await createRecording(
    { kind: 'video' },
    { file: await buildMp4() },
  );

  await transcribeCapture(context, captureId);

  const source = new BufferSource(transcribeAudio.mock.calls[0][0].m4a);
  const tracks = await new Input({ source, formats: ALL_FORMATS }).getTracks();
  expect(tracks.map(({ type }) => type)).toEqual(['audio']);
});

test('gives a video without an audio track an empty transcript', async () => {
  const { context, captureId, readCapture } = await createRecording(
    { kind: 'video' },
    { file: await buildMp4({ hasAudio: false }) },
  );

  await transcribeCapture(context, captureId);

  expect(await readCapture()).toMatchObject({ transcriptState: 'done', transcript: '' });
});

test.each([
  ['that has a transcript', { transcript: 'Corrected text.' }],
  ['that is not uploaded', { uploadState: 'queued' }],
  ['whose key is outside its prefix', { storageKey: 'other-org/original.m4a' }],
  [
    'that is still being transcribed',
    { transcriptState: 'pending', transcriptDeadlineAt: Number.MAX_SAFE_INTEGER },
  ],
])('does not transcribe a capture %s', async (_description, fields) => {
  const { context, captureId, transcribeAudio } = await createRecording(fields);

  await transcribeCapture(context, captureId);
  await retryTranscription(context, { captureId });

  expect(transcribeAudio).not.toHaveBeenCalled();
});

test('fails while the plan is past due', async () => {
  const { context, captureId, readCapture } = await createRecording(
    {},
    { organization: { planStatus: 'past_due' } },
  );

  await transcribeCapture(context, captureId);

  expect(await readCapture()).toMatchObject({
    transcriptState: 'failed',
    transcriptErrorCode: 'plan_inactive',
  });
});

test('records why the transcriber failed', async () => {
  const { context, captureId, transcribeAudio, readCapture } = await createRecording();
  transcribeAudio.mockRejectedValueOnce(new AppError('model_unavailable', 'HTTP 503.'));

  await transcribeCapture(context, captureId);

  expect(await readCapture()).toMatchObject({
    transcriptState: 'failed',
    transcriptErrorCode: 'model_unavailable',
  });
});

test.each([
  { transcriptState: 'failed', transcriptErrorCode: 'internal' },
  { transcriptState: 'pending', transcriptDeadlineAt: 1 },
])('retries from %j', async (fields) => {
  const { context, captureId, readCapture } = await createRecording(fields);

  await retryTranscription(context, { captureId });

  expect(await readCapture()).toMatchObject({ transcriptState: 'done', transcriptErrorCode: null });
});

test('refuses a retry from another organization', async () => {
  const { captureId } = await createRecording();

  await expect(
    retryTranscription(await createMemberContext(), { captureId }),
  ).rejects.toMatchObject({ errorCode: 'not_found' });
});

test('does not recreate a capture that is deleted during the transcription', async () => {
  const { context, captureId, transcribeAudio, reference, readCapture } = await createRecording();
  transcribeAudio.mockImplementationOnce(() => reference.delete().then(() => SEGMENTS));

  await transcribeCapture(context, captureId);

  expect(await readCapture()).toBeUndefined();
});
