import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import { buildJsonReply } from '@gablebid/dev/testing/backend/modelServer';

import { createOpenAiTranscriber } from './transcriber';

const SPEECH = { start: 0.5, end: 2, text: 'Two layers.' };

/** Runs the adapter against a loopback server. `reply` receives the response and the posted form. */
async function transcribeWith(reply, signal = new AbortController().signal) {
  const server = createServer(async (request, response) => {
    const body = new Response(await buffer(request), { headers: request.headers });
    reply(response, { url: request.url, ...Object.fromEntries(await body.formData()) });
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const transcriber = createOpenAiTranscriber({
    TRANSCRIBER_BASE_URL: `http://127.0.0.1:${server.address().port}/v1`,
    TRANSCRIBER_NAME: 'whisper',
  });
  return transcriber
    .transcribeAudio({ m4a: Buffer.from('audio'), signal })
    .finally(() => server.close().closeAllConnections());
}

test('posts an M4A file and asks for segment timestamps', async () => {
  const reply = jest.fn(buildJsonReply(200, { text: '', segments: [] }));

  await transcribeWith(reply);

  const { file, ...fields } = reply.mock.calls[0][1];
  expect([file.name, await file.text()]).toEqual(['audio.m4a', 'audio']);
  expect(fields).toEqual({
    url: '/v1/audio/transcriptions',
    model: 'whisper',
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

test('stops waiting for a stalled body when the signal aborts', async () => {
  const controller = new AbortController();
  const reply = (response) =>
    response
      .writeHead(200, { 'Content-Type': 'application/json' })
      .write('{"text":', () => controller.abort());

  await expect(transcribeWith(reply, controller.signal)).rejects.toMatchObject({
    errorCode: 'model_unavailable',
  });
});
