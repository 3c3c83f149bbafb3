import type { MaskShape } from '@gablebid/domain';

import type { IconName } from '@/components/ui';

export interface MaskTool {
  label: string;
  icon: IconName;
  hint: string;
  /** Null for the tool that moves the photo. */
  operation: MaskShape['operation'] | null;
  isBrush: boolean;
}

export const MASK_TOOLS: [MaskTool, ...MaskTool[]] = [
  {
    label: 'Outline',
    icon: 'hexagon',
    hint: 'Tap each corner, or trace the edge. Pinch to zoom.',
    operation: 'add',
    isBrush: false,
  },
  {
    label: 'Cut out',
    icon: 'scissors',
    hint: 'Outline a window or door to leave it as it is.',
    operation: 'subtract',
    isBrush: false,
  },
  { label: 'Brush', icon: 'edit-2', hint: 'Brush size', operation: 'add', isBrush: true },
  { label: 'Erase', icon: 'delete', hint: 'Eraser size', operation: 'subtract', isBrush: true },
  {
    label: 'Zoom',
    icon: 'zoom-in',
    hint: 'Double-tap or pinch to zoom. Drag to move the photo.',
    operation: null,
    isBrush: false,
  },
];

export const BRUSH_SIZES = ['Fine', 'Medium', 'Wide'] as const;

export type BrushSize = (typeof BRUSH_SIZES)[number];

/** Diameters on the screen in points, so that zooming in gives a finer brush. */
export const BRUSH_DIAMETERS: Record<BrushSize, number> = { Fine: 10, Medium: 24, Wide: 48 };
