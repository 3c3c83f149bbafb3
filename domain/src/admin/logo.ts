import { BYTES_PER_MEGABYTE } from '../core';

export const LOGO_LIMITS = { maxMegabytes: 5, maxMegapixels: 50 } as const;

export const MAX_LOGO_BYTES = LOGO_LIMITS.maxMegabytes * BYTES_PER_MEGABYTE;

export const LOGO_CONTENT_TYPES = ['image/png', 'image/jpeg', 'image/webp'];
