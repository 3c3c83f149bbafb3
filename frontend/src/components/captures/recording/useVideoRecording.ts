import { AppError, CAPTURE_KIND_LABELS, LIMITS, MAX_MARKER_COUNT } from '@gablebid/domain';
import { attemptAsync } from 'es-toolkit';
import type { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { AppState } from 'react-native';
import { toast } from 'sonner-native';

import { showError } from '@/hooks/useAsyncAction';
import { createId } from '@/services/createId';

import { useCaptureJournal } from './useCaptureJournal';

const TIMER_INTERVAL_MS = 250;

export interface VideoProgress {
  elapsedSeconds: number;
  markerCount: number;
}

interface VideoRecording {
  /** Null unless a recording runs. */
  progress: VideoProgress | null;
  startRecording: () => void;
  addMarker: () => void;
  /** Resolves once the file is finalized, after which the camera may close. */
  finishRecording: () => Promise<void>;
}

interface RecordingSession {
  getElapsedSeconds: () => number;
  markerSeconds: number[];
  result: ReturnType<CameraView['recordAsync']>;
}

function startSession(camera: CameraView): RecordingSession {
  const startedAt = Date.now();
  return {
    getElapsedSeconds: () => (Date.now() - startedAt) / 1000,
    markerSeconds: [],
    // iOS applies videoBitrate only when a codec is given.
    result: camera.recordAsync({ maxDuration: LIMITS.maxVideoSeconds, codec: 'avc1' }),
  };
}

async function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState !== 'inactive' && AppState.currentState !== 'background') return;
  await new Promise<void>((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export function useVideoRecording(
  projectId: string,
  kind: 'video' | 'walkthrough',
  camera: CameraView | null,
): VideoRecording {
  const { writeEntry, saveEntry } = useCaptureJournal();
  const sessionRef = useRef<RecordingSession | null>(null);
  const [progress, setProgress] = useState<VideoProgress | null>(null);

  async function recordAndSave(): Promise<void> {
    if (!camera || sessionRef.current) return;
    sessionRef.current = startSession(camera);
    const { getElapsedSeconds, markerSeconds, result } = sessionRef.current;
    const updateProgress = (): void =>
      setProgress({ elapsedSeconds: getElapsedSeconds(), markerCount: markerSeconds.length });
    const timer = setInterval(updateProgress, TIMER_INTERVAL_MS);
    updateProgress();
    const [cause, video] = await attemptAsync(() => result);
    clearInterval(timer);
    sessionRef.current = null;
    setProgress(null);
    if (!video) {
      throw new AppError('recording_failed', `recordAsync returned no file: ${String(cause)}`, {
        cause,
      });
    }

    const fields = { kind, markerSeconds, durationSeconds: getElapsedSeconds() };
    const entry = { id: createId(), projectId, uri: video.uri, fields };
    await writeEntry(entry);
    // iOS suspends a backgrounded app, which would fail the frame extraction.
    await waitUntilAppIsActive();
    await saveEntry(entry);
    toast.success(`${CAPTURE_KIND_LABELS[kind]} saved`);
  }

  return {
    progress,
    startRecording: () => recordAndSave().catch(showError),
    addMarker() {
      const session = sessionRef.current;
      if (session && session.markerSeconds.length < MAX_MARKER_COUNT) {
        session.markerSeconds.push(session.getElapsedSeconds());
      }
    },
    async finishRecording() {
      camera?.stopRecording();
      // recordAndSave reports a rejection.
      await Promise.allSettled([sessionRef.current?.result]);
    },
  };
}
