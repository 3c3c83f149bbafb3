const { EventEmitter } = require('expo');

const mockVideoPlayer = Object.assign(new EventEmitter(), {
  duration: 12,
  currentTime: 0,
  play: jest.fn(),
  seekBy: jest.fn(),
  async replaceAsync() {
    setTimeout(() => this.emit('statusChange', { status: 'readyToPlay' }));
  },
  generateThumbnailsAsync: jest.fn(async (times) => {
    const data = await require('../../media/capturePhotos').buildTwoColorJpeg();
    return times.map(() => ({ data, release() {} }));
  }),
  release() {
    this.removeAllListeners('statusChange');
  },
});

module.exports = {
  mockVideoPlayer,
  createVideoPlayer: () => mockVideoPlayer,
  useVideoPlayer: () => mockVideoPlayer,
  VideoView: 'VideoView',
};
