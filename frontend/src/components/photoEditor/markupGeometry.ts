import type { PhotoPoint, PhotoRect } from '@gablebid/domain';
import { clamp } from 'es-toolkit';

const ARROWHEAD_ANGLE = Math.PI / 6;

// Relative to the shorter side of the crop, which therefore holds a line of 24 characters.
const FONT_SIZE_FRACTION = 0.06;
const LINE_PATTERN = /\S.{0,23}(?=\s|$)|\S{24}/gu;
// Relative to the font size.
const AVERAGE_GLYPH_WIDTH = 0.66;
const LINE_HEIGHT = 1.2;

export function buildArrowPath(from: PhotoPoint, to: PhotoPoint, headLength: number): string {
  const direction = Math.atan2(to.y - from.y, to.x - from.x);
  const [left, right] = [direction - ARROWHEAD_ANGLE, direction + ARROWHEAD_ANGLE].map(
    (angle) => `${to.x - headLength * Math.cos(angle)} ${to.y - headLength * Math.sin(angle)}`,
  );
  return `M${from.x} ${from.y}L${to.x} ${to.y}M${left}L${to.x} ${to.y}L${right}`;
}

/** `x` is the middle of the line and `y` is its baseline. */
interface TextLine extends PhotoPoint {
  text: string;
  fontSize: number;
}

/** Wraps `text`, which SVG does not do, and shifts it from `center` as needed to stay inside `crop`. */
export function layOutText(text: string, center: PhotoPoint, crop: PhotoRect): TextLine[] {
  const fontSize = Math.min(crop.width, crop.height) * FONT_SIZE_FRACTION;
  const lines = (text.match(LINE_PATTERN) ?? []).map((line) => line.trimEnd());
  const halfWidth =
    (Math.max(...lines.map((line) => line.length)) * fontSize * AVERAGE_GLYPH_WIDTH) / 2;
  const height = lines.length * fontSize * LINE_HEIGHT;
  const x = clamp(center.x, crop.x + halfWidth, crop.x + crop.width - halfWidth);
  const top = clamp(center.y - height / 2, crop.y, crop.y + crop.height - height);
  return lines.map((line, index) => ({
    text: line,
    fontSize,
    x,
    y: top + fontSize * (index * LINE_HEIGHT + 0.9),
  }));
}
