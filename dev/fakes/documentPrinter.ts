import { chromium } from '@playwright/test';

import { findChromium } from '../stack/findChromium';

/** Prints with Chromium, the engine that expo-print uses on Android. */
export async function printHtmlToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
