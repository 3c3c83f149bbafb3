import { buildJsonReply, startModelServer } from '@gablebid/dev/testing/backend/modelServer';

import { createOpenAiTranscriber } from './transcriber';

const SPEECH = { start: 0.5, end: 2, text: 'Two layers.' };

let server;

afterEach(() => server.close());

async function transcribeWith(reply) {
  server = await startModelServer([reply]);
  const { signal } = new AbortController();
  return createOpenAiTranscriber(server.settings).transcribeAudio({
    m4a: Buffer.from('audio'),
    signal,
  });
}

test('posts an M4A file and asks for segment timestamps', async () => {
  await transcribeWith(buildJsonReply(200, { text: '', segments: [] }));

  const [{ file, ...fields }] = server.requestBodies;
  expect(server.requests[0].url).toBe('/v1/audio/transcriptions');
  expect([file.name, await file.text()]).toEqual(['audio.m4a', 'audio']);
  expect(fields).toEqual({
    model: 'test-model',
    response_format: 'verbose_json',
    'timestamp_granularities[]': 'segment',
  });
});

test('returns segments that have no confidence fields', async () => {
  expect(
    await transcribeWith(buildJsonReply(200, { text: SPEECH.text, segments: [SPEECH] })),
  ).toEqual([{ startSeconds: 0.5, endSeconds: 2, text: 'Two layers.' }]);
});

test.each([
  [0.9, -1.4, 0],
  [0.9, -0.3, 1],
  [0.1, -1.4, 1],
])(
  'no_speech_prob %d with avg_logprob %d keeps %i segments',
  async (noSpeechProb, avgLogprob, expectedCount) => {
    const segments = [{ ...SPEECH, no_speech_prob: noSpeechProb, avg_logprob: avgLogprob }];

    expect(await transcribeWith(buildJsonReply(200, { text: SPEECH.text, segments }))).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  [200, 'model_output_invalid'],
  [413, 'model_unavailable'],
])('reports an error body with status %i as %s', async (status, errorCode) => {
  await expect(
    transcribeWith(buildJsonReply(status, { error: 'failed to read audio' })),
  ).rejects.toMatchObject({ errorCode });
});
