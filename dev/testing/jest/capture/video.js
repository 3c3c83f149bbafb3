const { statSync } = require('node:fs');

const { EventEmitter } = require('expo');

const mockVideoPlayer = Object.assign(new EventEmitter(), {
  currentTime: 0,
  play: jest.fn(),
  seekBy: jest.fn(),
});

const mockGenerateThumbnails = jest.fn(async (times) => {
  const data = await require('../../media/capturePhotos').buildTwoColorJpeg();
  return times.map(() => ({ data, release() {} }));
});

/** Fails to load a missing or empty file. Any other file is 12 seconds long. */
function createVideoPlayer(uri) {
  const isPlayable = statSync(uri.replace('file://', ''), { throwIfNoEntry: false })?.size > 0;
  const player = Object.assign(new EventEmitter(), {
    duration: 12,
    generateThumbnailsAsync: mockGenerateThumbnails,
    release() {},
  });
  setTimeout(() => player.emit('statusChange', { status: isPlayable ? 'readyToPlay' : 'error' }));
  return player;
}

module.exports = {
  mockGenerateThumbnails,
  mockVideoPlayer,
  createVideoPlayer,
  useVideoPlayer: jest.fn(() => mockVideoPlayer),
  VideoView: 'VideoView',
};
