import type { Browser } from '@playwright/test';
import { existsSync, rmSync } from 'node:fs';

export interface Screenshot {
  caption: string;
  image: Buffer;
}

const SCREENSHOTS_PER_SHEET = 16;

const SHEET_STYLES = `
  main { display: inline-grid; grid-template-columns: repeat(8, 254px); gap: 8px; padding: 8px; background: #70757D }
  figure { margin: 0; color: white; font: 14px sans-serif }
  img { zoom: 0.65; border-radius: 24px }
`;

function renderFigure({ caption, image }: Screenshot) {
  return `<figure><figcaption>${caption}</figcaption><img src="data:image/png;base64,${image.toString('base64')}"></figure>`;
}

/** Writes `<pathPrefix>-1.png`, `<pathPrefix>-2.png` and so on, in place of those of an earlier run. */
export async function writeContactSheets(browser: Browser, screenshots: Screenshot[], pathPrefix: string) {
  const getSheetPath = (sheetIndex: number) => `${pathPrefix}-${sheetIndex + 1}.png`;
  for (let sheetIndex = 0; existsSync(getSheetPath(sheetIndex)); sheetIndex += 1) rmSync(getSheetPath(sheetIndex));

  const page = await browser.newPage({ viewport: { width: 2200, height: 1200 } });
  for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
    const figures = screenshots.slice(index, index + SCREENSHOTS_PER_SHEET).map(renderFigure);
    await page.setContent(`<style>${SHEET_STYLES}</style><main>${figures.join('')}</main>`);
    await page.locator('main').screenshot({ path: getSheetPath(index / SCREENSHOTS_PER_SHEET) });
  }
  await page.close();
}
