import { shareAsync } from 'expo-sharing';

import { deviceFileSharer } from './fileSharer';

const mockCopy = jest.fn();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    return { uri, name: uri.split('/').at(-1), copy: (target) => mockCopy(uri, target.uri) };
  }),
}));

beforeEach(() => mockCopy.mockClear());

test.each([
  ['Kitchen.usdz', 'file:///cache/Kitchen.usdz'],
  ['Kitchen [1/2].usdz', 'file:///cache/Kitchen -1-2-.usdz'],
])('shares a copy for fileName %s', async (fileName, expectedUri) => {
  const uri = 'file:///documents/original.usdz';

  await deviceFileSharer.shareFile({ uri, fileName, contentType: 'model/vnd.usdz+zip' });

  expect(mockCopy).toHaveBeenCalledWith(uri, expectedUri);
  expect(shareAsync.mock.lastCall[0]).toBe(expectedUri);
});

test('shares a file that already has the name without copying it', async () => {
  const uri = 'file:///cache/Jose\u0301.pdf';

  await deviceFileSharer.shareFile({ uri, fileName: 'José.pdf', contentType: 'application/pdf' });

  expect(mockCopy).not.toHaveBeenCalled();
  expect(shareAsync.mock.lastCall[0]).toBe(uri);
});
