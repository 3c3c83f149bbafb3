import type { Member } from '../accounts';
import type { EpochMs, ProjectChild } from '../core';

export const CAPTURE_KINDS = [
  'photo',
  'video',
  'voice',
  'walkthrough',
  'scan3d',
  'measurement',
] as const;

export type CaptureKind = (typeof CAPTURE_KINDS)[number];

export const CAPTURE_KIND_LABELS: Record<CaptureKind, string> = {
  photo: 'Photo',
  video: 'Video',
  voice: 'Voice note',
  walkthrough: 'Walkthrough',
  scan3d: '3D scan',
  measurement: 'Measurement',
};

/** Firestore holds `queued` or `done`; the owner's upload queue holds the states between them. */
export type UploadState = 'queued' | 'uploading' | 'done' | 'failed';

export interface TranscriptSegment {
  startSeconds: number;
  endSeconds: number;
  text: string;
}

/** A JPEG still of a video, used for analysis. */
export interface VideoFrame {
  atSeconds: number;
  storageKey: string;
}

export interface Capture extends ProjectChild {
  kind: CaptureKind;
  caption: string;
  storageKey: string | null;
  thumbnailKey: string | null;
  uploadState: UploadState;
  parentCaptureId: string | null;
  /** Original name of an imported file. */
  fileName: string | null;
  sizeBytes: number | null;
  /** Pixel dimensions as displayed, after EXIF orientation. */
  width: number | null;
  height: number | null;
  durationSeconds: number | null;
  markerSeconds: number[];
  frames: VideoFrame[];
  transcript: string | null;
  transcriptSegments: TranscriptSegment[];
  transcriptState: 'pending' | 'done' | 'failed' | null;
  /** A transcription that is still pending after this time has failed. */
  transcriptDeadlineAt: EpochMs | null;
  transcriptErrorCode: string | null;
}

/** Values of the fields that only some kinds of capture use. */
export const CAPTURE_DEFAULTS: Omit<Capture, keyof ProjectChild | 'kind' | 'uploadState'> = {
  caption: '',
  storageKey: null,
  thumbnailKey: null,
  parentCaptureId: null,
  fileName: null,
  sizeBytes: null,
  width: null,
  height: null,
  durationSeconds: null,
  markerSeconds: [],
  frames: [],
  transcript: null,
  transcriptSegments: [],
  transcriptState: null,
  transcriptDeadlineAt: null,
  transcriptErrorCode: null,
};

export function canDeleteCapture(member: Member, capture: Capture): boolean {
  return capture.createdBy === member.userId || member.role === 'admin';
}
