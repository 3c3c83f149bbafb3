export const CAPTURE_MODES = [
  { value: 'photo', label: 'Photo' },
  { value: 'video', label: 'Video' },
  { value: 'walkthrough', label: 'Walkthrough' },
  { value: 'voice', label: 'Voice' },
  { value: 'measure', label: 'Measure' },
] as const;

export type CaptureMode = (typeof CAPTURE_MODES)[number]['value'];

export function parseCaptureMode(text: string | undefined): CaptureMode {
  return CAPTURE_MODES.find(({ value }) => value === text)?.value ?? 'photo';
}
