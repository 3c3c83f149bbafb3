import type { Visualization } from '@gablebid/domain';
import { compact } from 'es-toolkit';

export function buildEditPrompt({
  scope,
  surface,
  color,
  colorHex,
  material,
  finish,
  style,
  prompt,
}: Visualization): string {
  return compact([
    `Change only the ${surface} in this ${scope} photo of a home.`,
    material && `Material: ${material}.`,
    color && `Color: ${color} (${colorHex}).`,
    finish && `Finish: ${finish}.`,
    style && `Style: ${style}.`,
    prompt && `Details: ${prompt}`,
    'Keep the architecture, camera angle, lighting, shadows and every other object as they are. The result is a realistic photograph.',
  ]).join('\n');
}
