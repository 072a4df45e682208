import type { Browser } from '@playwright/test';

export interface Screenshot {
  caption: string;
  image: Buffer;
}

const COLUMN_COUNT = 6;

export async function writeContactSheet(browser: Browser, screenshots: Screenshot[], path: string) {
  const figures = screenshots.map(
    ({ caption, image }) =>
      `<figure style="margin:0"><img height="640" style="border-radius:24px" src="data:image/png;base64,${image.toString('base64')}"><figcaption>${caption}</figcaption></figure>`,
  );
  const page = await browser.newPage({ viewport: { width: 2200, height: 800 } });
  await page.setContent(
    `<main style="display:inline-grid;grid-template-columns:repeat(${COLUMN_COUNT},auto);gap:12px;padding:12px;background:#70757D;color:white;font:14px sans-serif">${figures.join('')}</main>`,
  );
  await page.locator('main').screenshot({ path });
  await page.close();
}
