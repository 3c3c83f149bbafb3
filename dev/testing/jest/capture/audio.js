const { EventEmitter } = require('expo');

const { buildWav, writeCacheFile } = require('../../media/captureFiles');

/** Tests advance the recording by setting `durationMillis`. */
const mockRecorder = Object.assign(new EventEmitter(), {
  uri: null,
  canRecord: false,
  isRecording: false,
  durationMillis: 0,
  async prepareToRecordAsync() {
    this.canRecord = true;
  },
  record() {
    this.isRecording = true;
  },
  pause() {
    this.isRecording = false;
  },
  async stop() {
    Object.assign(this, {
      canRecord: false,
      isRecording: false,
      durationMillis: 0,
      uri: writeCacheFile('m4a', buildWav(1)),
    });
  },
  getStatus() {
    const { canRecord, isRecording, durationMillis } = this;
    return { canRecord, isRecording, durationMillis, metering: -30, mediaServicesDidReset: false };
  },
});

const mockAudioPlayer = { play: jest.fn(), pause: jest.fn(), seekTo: jest.fn(async () => {}) };

module.exports = {
  mockRecorder,
  mockAudioPlayer,
  RecordingPresets: { HIGH_QUALITY: {} },
  setAudioModeAsync: jest.fn(async () => {}),
  useAudioRecorder: () => mockRecorder,
  useAudioPlayer: jest.fn(() => mockAudioPlayer),
  useAudioPlayerStatus: jest.fn(() => ({
    isLoaded: true,
    playing: false,
    currentTime: 0,
    duration: 0,
  })),
};
