import { findCaptureFileExtension, formatFileSize, getSafeCaptureKey } from './captureFiles';

const capture = { id: 'c1', orgId: 'o1', projectId: 'p1' };

test('accepts a key under the capture’s prefix', () => {
  const key = 'o1/projects/p1/captures/c1/frame-0.jpg';

  expect(getSafeCaptureKey(capture, key)).toBe(key);
});

test.each([
  'o2/projects/p1/captures/c1/original.jpg',
  'o1/projects/p1/captures/c12/original.jpg',
  'o1/projects/p1/captures/c1/../c2/original.jpg',
  null,
])('refuses key %s', (key) => {
  expect(getSafeCaptureKey(capture, key)).toBeNull();
});

test.each([
  ['Living room.v2.USDZ', 'usdz'],
  ['scan.obj.zip', null],
  ['glb', null],
])('the scan extension of %s is %s', (fileName, expected) => {
  expect(findCaptureFileExtension('scan3d', fileName)).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [13_002_342, '12.4 MB'],
  [209_715_200, '200 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected);
});
