// Run `npx tsx dev/scripts/renderPreviewNotice.ts` after changing PREVIEW_NOTICE.
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PREVIEW_NOTICE } from '@gablebid/domain';
import sharp from 'sharp';

import { ROOT_DIRECTORY } from '../stack/paths';

const OUTPUT_PATH = path.join(
  ROOT_DIRECTORY,
  'backend/src/visualizations/images/previewNotice.json',
);

async function renderPreviewNotice(): Promise<void> {
  const fontfile = require.resolve('@expo-google-fonts/geist/500Medium/Geist_500Medium.ttf');
  const png = await sharp({ text: { text: PREVIEW_NOTICE, font: 'Geist Medium 56', fontfile } })
    .extend({ top: 32, bottom: 28, left: 48, right: 48, background: 'black' })
    .png({ colours: 4, dither: 0 })
    .toBuffer();
  const notice = { text: PREVIEW_NOTICE, pngBase64: png.toString('base64') };
  await writeFile(OUTPUT_PATH, `${JSON.stringify(notice, null, 2)}\n`);
}

void renderPreviewNotice();
