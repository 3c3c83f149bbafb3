import { buildTranscriptFields, selectFrameTimes } from './recordings';

test('spaces six frames evenly over a long video', () => {
  expect(selectFrameTimes(300, [])).toEqual([25, 75, 125, 175, 225, 275]);
});

test('takes one frame of a very short video', () => {
  expect(selectFrameTimes(0.1, [])).toEqual([0]);
});

test('keeps the frame of a late marker inside the video', () => {
  expect(selectFrameTimes(10, [4, 10.3])).toEqual([4, 9.8]);
});

test('leaves blank segments out of a transcript', () => {
  const segments = [' Two layers.', ' ', 'No vents. '].map((text) => ({ text }));

  expect(buildTranscriptFields(segments)).toEqual({
    transcript: 'Two layers. No vents.',
    transcriptSegments: [{ text: 'Two layers.' }, { text: 'No vents.' }],
  });
});
