import sharp from 'sharp';

const PRIMARY_COLORS = ['red', 'green', 'blue'] as const;

/** A JPEG stored with a red left half and a blue right half. With `orientation` 6 it shows red on top. */
export function buildTwoColorJpeg({
  width = 400,
  height = 300,
  orientation = 1,
} = {}): Promise<Buffer> {
  return sharp({ create: { width: width / 2, height, channels: 3, background: 'red' } })
    .extend({ right: width / 2, background: 'blue' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** The strongest channel at a point whose coordinates are fractions of the image's size. */
export async function readColorAt(
  image: Buffer,
  x: number,
  y: number,
): Promise<string | undefined> {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const offset =
    (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * info.channels;
  const channels = [...data.subarray(offset, offset + PRIMARY_COLORS.length)];
  return PRIMARY_COLORS[channels.indexOf(Math.max(...channels))];
}
