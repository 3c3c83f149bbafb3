import { CameraView, type CameraRecordingOptions } from 'expo-camera';

/** Adds recording, which expo-camera lacks in the browser. */
export class BrowserCameraView extends CameraView {
  private recorderPromise: Promise<MediaRecorder> | null = null;

  override async recordAsync({ maxDuration }: CameraRecordingOptions = {}): Promise<{
    uri: string;
  }> {
    this.recorderPromise = navigator.mediaDevices
      .getUserMedia({ video: true, audio: true })
      .then((stream) => new MediaRecorder(stream, { mimeType: 'video/mp4' }));
    const recorder = await this.recorderPromise;
    recorder.start();
    const timer = maxDuration ? setTimeout(() => recorder.stop(), maxDuration * 1000) : undefined;
    const { data } = await new Promise<BlobEvent>((resolve) =>
      recorder.addEventListener('dataavailable', resolve),
    );
    clearTimeout(timer);
    recorder.stream.getTracks().forEach((track) => track.stop());
    return { uri: URL.createObjectURL(data) };
  }

  override stopRecording(): void {
    void this.recorderPromise?.then((recorder) => recorder.stop());
  }
}
