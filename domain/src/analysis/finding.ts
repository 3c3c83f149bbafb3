import type { ProjectChild } from '../core';

export const FINDING_CATEGORIES = ['issue', 'area', 'material'] as const;

export type FindingCategory = (typeof FINDING_CATEGORIES)[number];

export interface Finding extends ProjectChild {
  text: string;
  category: FindingCategory;
  sourceCaptureIds: string[];
  aiGenerated: boolean;
  edited: boolean;
}
