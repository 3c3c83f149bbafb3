import { wcagContrast } from 'culori';

import { PALETTES } from './palettes';

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textMuted',
  'primary',
  'ai',
  'warning',
  'danger',
  'info',
];
const SURFACES = ['background', 'raised', 'card', 'high'];

describe.each(Object.entries(PALETTES))('%s palette', (_name, palette) => {
  test.each(TEXT_COLORS)('%s has a contrast of 4.5 on every surface', (textColor) => {
    const contrasts = SURFACES.map((surface) => wcagContrast(palette[textColor], palette[surface]));

    expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
  });
});
