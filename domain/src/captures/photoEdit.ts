import { clamp, minBy } from 'es-toolkit';

export interface PhotoPoint {
  x: number;
  y: number;
}

export interface PhotoRect extends PhotoPoint {
  width: number;
  height: number;
}

export type PhotoMark =
  | { type: 'arrow'; color: string; from: PhotoPoint; to: PhotoPoint }
  | { type: 'text'; color: string; center: PhotoPoint; text: string };

/** Every coordinate is in pixels of the whole photo after its rotation. */
export interface PhotoEdit {
  width: number;
  height: number;
  /** Clockwise: 0, 90, 180 or 270. */
  rotationDegrees: number;
  crop: PhotoRect;
  marks: PhotoMark[];
}

export const MARKUP_COLORS = {
  Red: '#FF3B30',
  Yellow: '#FFD60A',
  Green: '#30D158',
  Blue: '#0A84FF',
  White: '#FFFFFF',
  Black: '#000000',
} as const;

const MIN_CROP_FRACTION = 0.1;

export function createPhotoEdit(width: number, height: number): PhotoEdit {
  return { width, height, rotationDegrees: 0, crop: { x: 0, y: 0, width, height }, marks: [] };
}

/** Rotates a quarter turn clockwise. The crop and the marks stay on the same part of the picture. */
export function rotatePhotoEdit({
  width,
  height,
  rotationDegrees,
  crop,
  marks,
}: PhotoEdit): PhotoEdit {
  const rotatePoint = ({ x, y }: PhotoPoint): PhotoPoint => ({ x: height - y, y: x });
  return {
    width: height,
    height: width,
    rotationDegrees: (rotationDegrees + 90) % 360,
    crop: {
      ...rotatePoint({ x: crop.x, y: crop.y + crop.height }),
      width: crop.height,
      height: crop.width,
    },
    marks: marks.map((mark) =>
      mark.type === 'arrow'
        ? { ...mark, from: rotatePoint(mark.from), to: rotatePoint(mark.to) }
        : { ...mark, center: rotatePoint(mark.center) },
    ),
  };
}

interface Interval {
  start: number;
  length: number;
}

type Handle = 'start' | 'end' | 'both' | null;

function findHandle({ start, length }: Interval, position: number, tolerance: number): Handle {
  const [startDistance, endDistance] = [
    Math.abs(position - start),
    Math.abs(position - start - length),
  ];
  if (Math.min(startDistance, endDistance) > tolerance) return null;
  return startDistance < endDistance ? 'start' : 'end';
}

function dragInterval(
  { start, length }: Interval,
  handle: Handle,
  distance: number,
  limit: number,
): Interval {
  const offset = Math.round(distance);
  const minLength = Math.ceil(limit * MIN_CROP_FRACTION);
  if (handle === null) return { start, length };
  if (handle === 'both') return { start: clamp(start + offset, 0, limit - length), length };
  if (handle === 'end') return { start, length: clamp(length + offset, minLength, limit - start) };
  const nextStart = clamp(start + offset, 0, start + length - minLength);
  return { start: nextStart, length: start + length - nextStart };
}

/** A drag that starts within `tolerance` of an edge or corner resizes the crop; any other moves it. */
export function dragPhotoCrop(
  edit: PhotoEdit,
  from: PhotoPoint,
  to: PhotoPoint,
  tolerance: number,
): PhotoEdit {
  const horizontal = { start: edit.crop.x, length: edit.crop.width };
  const vertical = { start: edit.crop.y, length: edit.crop.height };
  const horizontalHandle = findHandle(horizontal, from.x, tolerance);
  const verticalHandle = findHandle(vertical, from.y, tolerance);
  const isMove = !horizontalHandle && !verticalHandle;
  const { start: x, length: width } = dragInterval(
    horizontal,
    isMove ? 'both' : horizontalHandle,
    to.x - from.x,
    edit.width,
  );
  const { start: y, length: height } = dragInterval(
    vertical,
    isMove ? 'both' : verticalHandle,
    to.y - from.y,
    edit.height,
  );
  return { ...edit, crop: { x, y, width, height } };
}

export function addPhotoMark(edit: PhotoEdit, mark: PhotoMark): PhotoEdit {
  return { ...edit, marks: [...edit.marks, mark] };
}

export function clampToPhotoCrop({ crop }: PhotoEdit, { x, y }: PhotoPoint): PhotoPoint {
  return { x: clamp(x, crop.x, crop.x + crop.width), y: clamp(y, crop.y, crop.y + crop.height) };
}

/** Moves the text that is nearest to `from` by the distance of the drag. */
export function dragPhotoText(edit: PhotoEdit, from: PhotoPoint, to: PhotoPoint): PhotoEdit {
  const textMarks = edit.marks.filter((mark) => mark.type === 'text');
  const nearestMark = minBy(textMarks, ({ center }) =>
    Math.hypot(center.x - from.x, center.y - from.y),
  );
  if (!nearestMark) return edit;
  const center = clampToPhotoCrop(edit, {
    x: nearestMark.center.x + to.x - from.x,
    y: nearestMark.center.y + to.y - from.y,
  });
  return {
    ...edit,
    marks: edit.marks.map((mark) => (mark === nearestMark ? { ...nearestMark, center } : mark)),
  };
}
