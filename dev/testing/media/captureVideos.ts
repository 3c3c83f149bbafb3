import { range } from 'es-toolkit';
import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

const SAMPLE_RATE = 44_100;
const AAC_PACKET_SECONDS = 1024 / SAMPLE_RATE;
const VIDEO_BYTES_PER_SECOND = 100_000;

/** A well-formed MP4 container whose packets are placeholders, for code that does not decode them. */
export async function buildMp4({ durationSeconds = 2, hasAudio = true } = {}): Promise<Buffer> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const videoSource = new EncodedVideoPacketSource('vp8');
  const audioSource = new EncodedAudioPacketSource('aac');
  output.addVideoTrack(videoSource);
  if (hasAudio) output.addAudioTrack(audioSource);
  await output.start();
  for (const second of range(durationSeconds)) {
    await videoSource.add(
      new EncodedPacket(new Uint8Array(VIDEO_BYTES_PER_SECOND), 'key', second, 1),
      {
        decoderConfig: { codec: 'vp8', codedWidth: 1280, codedHeight: 720 },
      },
    );
  }
  for (const index of hasAudio ? range(0, durationSeconds / AAC_PACKET_SECONDS) : []) {
    await audioSource.add(
      new EncodedPacket(new Uint8Array(100), 'key', index * AAC_PACKET_SECONDS, AAC_PACKET_SECONDS),
      {
        decoderConfig: {
          codec: 'mp4a.40.2',
          numberOfChannels: 1,
          sampleRate: SAMPLE_RATE,
          description: new Uint8Array([0x12, 0x08]),
        },
      },
    );
  }
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer(0));
}
