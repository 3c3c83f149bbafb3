import { clamp, round } from 'es-toolkit';

import type { MaskPoint, MaskShape, MaskSize } from './mask';

// Distances on the screen, in points.
const MIN_POINT_SPACING = 4;
const TAP_RADIUS = 10;
const CLOSING_RADIUS = 14;

const MIN_POLYGON_POINT_COUNT = 3;

export interface MaskDrawing {
  shapes: MaskShape[];
  /** A polygon that further taps extend. */
  openOutline: MaskShape | null;
}

/** Converts an offset from the center of the photo, as displayed at `displaySize`, to image coordinates. */
export function convertToMaskPoint(
  offset: { x: number; y: number },
  displaySize: MaskSize,
): MaskPoint {
  return {
    x: round(clamp(offset.x / displaySize.width + 0.5, 0, 1), 4),
    y: round(clamp(offset.y / displaySize.height + 0.5, 0, 1), 4),
  };
}

function measureDistance(
  first: MaskPoint | undefined,
  second: MaskPoint | undefined,
  { width, height }: MaskSize,
): number {
  if (!first || !second) return Infinity;
  return Math.hypot((first.x - second.x) * width, (first.y - second.y) * height);
}

/** Appends `point` unless it is too close to the previous one to be visible. */
export function extendMaskShape(
  shape: MaskShape,
  point: MaskPoint,
  displaySize: MaskSize,
): MaskShape {
  if (measureDistance(shape.points.at(-1), point, displaySize) < MIN_POINT_SPACING) return shape;
  return { ...shape, points: [...shape.points, point] };
}

/** An outline with too few points to enclose an area is dropped. */
export function closeMaskOutline({ shapes, openOutline }: MaskDrawing): MaskDrawing {
  const hasArea = openOutline && openOutline.points.length >= MIN_POLYGON_POINT_COUNT;
  return { shapes: hasArea ? [...shapes, openOutline] : shapes, openOutline: null };
}

/**
 * Adds what one touch drew. A brush stroke is complete; a tap or trace of an outline extends the open
 * polygon, and closes it by ending at its first point.
 */
export function addMaskGesture(
  drawing: MaskDrawing,
  gesture: MaskShape,
  displaySize: MaskSize,
): MaskDrawing {
  if (gesture.strokeWidth !== null) {
    return { shapes: [...closeMaskOutline(drawing).shapes, gesture], openOutline: null };
  }
  const { shapes, openOutline } =
    drawing.openOutline?.operation === gesture.operation ? drawing : closeMaskOutline(drawing);
  const isTap = gesture.points.every(
    (point) => measureDistance(gesture.points[0], point, displaySize) < TAP_RADIUS,
  );
  const points = [
    ...(openOutline?.points ?? []),
    ...(isTap ? gesture.points.slice(0, 1) : gesture.points),
  ];
  const extendedDrawing = { shapes, openOutline: { ...gesture, points } };
  const isClosed =
    points.length > MIN_POLYGON_POINT_COUNT &&
    measureDistance(points[0], points.at(-1), displaySize) < CLOSING_RADIUS;
  if (!isClosed) return extendedDrawing;
  // A closing tap is no corner of its own.
  return closeMaskOutline(isTap ? { shapes, openOutline } : extendedDrawing);
}

/** The shapes to store. Erasing alone marks nothing, so it gives none. */
export function finishMaskDrawing(drawing: MaskDrawing): MaskShape[] {
  const { shapes } = closeMaskOutline(drawing);
  return shapes.some(({ operation }) => operation === 'add') ? shapes : [];
}
