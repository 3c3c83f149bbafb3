import { findMentionSeconds } from './findMentionSeconds';

const segments = [
  { startSeconds: 0, endSeconds: 5, text: 'The ridge is sagging.' },
  { startSeconds: 68, endSeconds: 72, text: 'She wants ridge vents.' },
];

test('finds the segment that shares the most words', () => {
  expect(findMentionSeconds(segments, 'Ridge vent')).toBe(68);
});

test('returns null when no segment mentions the line', () => {
  expect(findMentionSeconds(segments, 'The dumpster')).toBeNull();
});
