const { writeFileSync } = require('node:fs');

const { EventEmitter } = require('expo');

const { buildWav, writeCacheFile } = require('../../media/captureFiles');

/** Tests advance the recording by setting `durationMillis`. The file is empty until `stop`. */
const mockRecorder = Object.assign(new EventEmitter(), {
  uri: null,
  canRecord: false,
  isRecording: false,
  durationMillis: 0,
  async prepareToRecordAsync() {
    Object.assign(this, { canRecord: true, durationMillis: 0, uri: writeCacheFile('m4a', '') });
  },
  record() {
    this.isRecording = true;
  },
  pause() {
    this.isRecording = false;
  },
  async stop() {
    if (!this.canRecord) return;
    Object.assign(this, { canRecord: false, isRecording: false, durationMillis: 0 });
    writeFileSync(this.uri.replace('file://', ''), buildWav(1));
  },
  getStatus() {
    const { canRecord, isRecording, durationMillis } = this;
    return { canRecord, isRecording, durationMillis, metering: -30 };
  },
});

const mockAudioPlayer = Object.assign(new EventEmitter(), {
  play: jest.fn(),
  pause: jest.fn(),
  replace: jest.fn(),
  seekTo: jest.fn(async () => {}),
});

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
