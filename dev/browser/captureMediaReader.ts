import type { MediaReader } from '@/services/capture/mediaReader';

function waitForEvent(
  video: HTMLVideoElement,
  eventName: 'loadeddata' | 'seeked',
): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener('error', () => reject(new Error(video.error?.message)), { once: true });
  });
}

async function loadVideo(uri: string): Promise<HTMLVideoElement> {
  const video = Object.assign(document.createElement('video'), { src: uri, preload: 'auto' });
  await waitForEvent(video, 'loadeddata');
  return video;
}

export const browserMediaReader: MediaReader = {
  getDurationSeconds: async (uri) => (await loadVideo(uri)).duration,
  async extractFrames(uri, times) {
    const video = await loadVideo(uri);
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    const frameUris: string[] = [];
    for (const time of times) {
      video.currentTime = time;
      await waitForEvent(video, 'seeked');
      canvas.getContext('2d')?.drawImage(video, 0, 0);
      frameUris.push(canvas.toDataURL('image/jpeg'));
    }
    return frameUris;
  },
};
