import { AppError, LOGO_CONTENT_TYPES, LOGO_LIMITS, MAX_LOGO_BYTES } from '@gablebid/domain';
import sharp from 'sharp';

// About 300 dpi at the size of a letterhead.
const MAX_OUTPUT_SIZE = { width: 800, height: 400 };

function throwUnreadable(cause: unknown): never {
  throw new AppError('logo_unreadable', `Decoding the image failed: ${String(cause)}`, { cause });
}

/** Re-encodes an uploaded image as an upright PNG that keeps transparency and has no metadata. */
export async function encodeLogo(source: Buffer): Promise<Buffer> {
  if (source.length > MAX_LOGO_BYTES) {
    throw new AppError('logo_too_large', `${source.length} bytes exceed ${MAX_LOGO_BYTES}.`);
  }
  if (source.length === 0) throw new AppError('logo_unreadable', 'The image has 0 bytes.');

  // The pixel limit is checked below, where it gets its own error code.
  const image = sharp(source, { autoOrient: true, limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(throwUnreadable);
  if (!LOGO_CONTENT_TYPES.includes(`image/${format}`)) {
    throw new AppError('logo_unreadable', `Image format ${format} is not supported.`);
  }
  if (width * height > LOGO_LIMITS.maxMegapixels * 1e6) {
    throw new AppError(
      'logo_too_large',
      `${width}×${height} exceeds ${LOGO_LIMITS.maxMegapixels} megapixels.`,
    );
  }

  return image
    .resize({ ...MAX_OUTPUT_SIZE, fit: 'inside', withoutEnlargement: true })
    .png()
    .toBuffer()
    .catch(throwUnreadable);
}
