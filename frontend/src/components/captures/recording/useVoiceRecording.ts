import { AppError, VOICE_STOP_SECONDS } from '@gablebid/domain';
import { useEventListener } from 'expo';
import {
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
  type RecordingOptions,
} from 'expo-audio';
import { useEffect, useEffectEvent, useState } from 'react';
import { toast } from 'sonner-native';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { useSaveCapture } from '../useSaveCapture';

export const LEVEL_SAMPLE_COUNT = 36;

const SAMPLE_INTERVAL_MS = 100;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

interface VoiceProgress {
  durationSeconds: number;
  /** Also true while the system pauses the recorder for a phone call. */
  isPaused: boolean;
  /** The latest input levels in dBFS, oldest first. */
  levels: number[];
}

interface VoiceRecording {
  /** Null unless a note is being recorded or is paused. */
  progress: VoiceProgress | null;
  startRecording: () => Promise<void>;
  togglePause: () => void;
  finishRecording: () => Promise<void>;
}

export function useVoiceRecording(projectId: string): VoiceRecording {
  const saveCapture = useSaveCapture();
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [progress, setProgress] = useState<VoiceProgress | null>(null);

  const start = useAsyncAction(async () => {
    // By default, another app's music keeps playing into the microphone.
    await setAudioModeAsync({
      allowsRecording: true,
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
    });
    // Without options, iOS records over the file of the previous note.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    setProgress({ durationSeconds: 0, isPaused: false, levels: [] });
  });

  async function stopAndSave(lastDurationSeconds: number): Promise<void> {
    // A stopped recorder reports a duration of 0.
    const { durationMillis, mediaServicesDidReset } = recorder.getStatus();
    const durationSeconds = Math.max(lastDurationSeconds, durationMillis / 1000);
    await recorder.stop();
    const { uri } = recorder;
    if (!uri || mediaServicesDidReset) {
      throw new AppError(
        'recording_failed',
        `uri is ${uri} and mediaServicesDidReset is ${mediaServicesDidReset}.`,
      );
    }
    await saveCapture(projectId, {
      fields: { kind: 'voice', durationSeconds },
      uri,
      extension: 'm4a',
    });
    toast.success('Voice note saved');
    await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }

  const finish = useAsyncAction(async () => {
    if (progress) await stopAndSave(progress.durationSeconds).finally(() => setProgress(null));
  });

  // The system ends a recording by itself, for example when storage is full.
  useEventListener(recorder, 'recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) void finish.run();
  });

  const sampleStatus = useEffectEvent(() => {
    const { canRecord, durationMillis, isRecording, metering } = recorder.getStatus();
    if (!progress || !canRecord) return;
    const durationSeconds = durationMillis / 1000;
    const levels = isRecording
      ? [...progress.levels, metering ?? -Infinity].slice(-LEVEL_SAMPLE_COUNT)
      : progress.levels;
    setProgress({ durationSeconds, isPaused: !isRecording, levels });
    // The recorder's forDuration option would also count the time spent paused.
    if (durationSeconds >= VOICE_STOP_SECONDS) void finish.run();
  });
  const isSampling = progress !== null && !finish.isRunning;
  useEffect(() => {
    const timer = isSampling ? setInterval(() => sampleStatus(), SAMPLE_INTERVAL_MS) : undefined;
    return () => clearInterval(timer);
  }, [isSampling]);

  return {
    progress,
    startRecording: start.run,
    finishRecording: finish.run,
    togglePause() {
      if (recorder.isRecording) recorder.pause();
      else if (isSampling) recorder.record();
    },
  };
}
