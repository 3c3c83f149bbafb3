import { retry } from 'es-toolkit';
import { CameraView, type CameraRecordingOptions } from 'expo-camera';

/** Adds recording, which expo-camera lacks in the browser. */
export class BrowserCameraView extends CameraView {
  private recorderPromise: Promise<MediaRecorder> | null = null;

  // The browser reports the camera as ready before its first frame.
  override takePictureAsync = (() =>
    retry(() => super.takePictureAsync(), {
      retries: 20,
      delay: 100,
    })) as CameraView['takePictureAsync'];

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
