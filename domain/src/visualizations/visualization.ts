import type { ProjectChild } from '../core';

export interface Visualization extends ProjectChild {
  baseCaptureId: string;
  scope: 'interior' | 'exterior';
  /** Names the variant's choice, such as "Slate blue". */
  label: string;
  style: string;
  color: string | null;
  material: string | null;
  finish: string | null;
  prompt: string | null;
  resultKey: string | null;
  thumbnailKey: string | null;
  state: 'pending' | 'done' | 'failed';
  isSaved: boolean;
  /** The customer's choice, shown in proposals. */
  isChosen: boolean;
}

/** The marked area of one photo. */
export interface Mask extends ProjectChild {
  captureId: string;
}
