import { expect, type Browser, type Page } from '@playwright/test';
import type { TestServer } from '@streetball/server/test/test-server';
import { fileURLToPath } from 'node:url';
import { switchColorScheme, updateDevice } from '../support/phone';
import { findAccessibilityViolations } from './accessibility';
import { writeContactSheets, type Screenshot } from './contact-sheet';
import { findLayoutFaults } from './layout-faults';
import { showLongestNames } from './longest-names';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SMALLEST_VIEWPORT = { width: 320, height: 640 };

/** The SCENARIO environment variable is a regular expression that selects scenarios and data routes. */
export function isSelected(name: string) {
  return new RegExp(process.env.SCENARIO ?? '').test(name);
}

/** Resolves to the first image that equals its predecessor, so that layout and transitions have ended. */
async function captureStableImage(page: Page, path: string) {
  const takeScreenshot = () => page.screenshot({ path, animations: 'disabled' });
  let image = await takeScreenshot();
  await expect(async () => {
    const previousImage = image;
    image = await takeScreenshot();
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ timeout: 20_000 });
  return image;
}

/** Writes the screenshots of one group, and fails the test softly for each layout or accessibility fault. */
export function createScreenshotRecorder(server: TestServer, groupName: string) {
  const screenshots: Screenshot[] = [];

  async function captureVariant(page: Page, name: string, variant: string) {
    const caption = `${name} (${variant})`;
    const image = await captureStableImage(page, `${OUTPUT_DIRECTORY}/${groupName}/${name}-${variant}.png`);
    screenshots.push({ caption, image });
    expect.soft(await findLayoutFaults(page), `Layout of ${caption}`).toEqual([]);
  }

  async function captureThemes(page: Page, name: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await switchColorScheme(page, colorScheme);
      await captureVariant(page, name, colorScheme);
      expect.soft(await findAccessibilityViolations(page), `Accessibility of ${name} (${colorScheme})`).toEqual([]);
    }
  }

  return {
    captureThemes,
    /** Leaves the page at the smallest size, with its names replaced. */
    async captureAllVariants(page: Page, name: string) {
      await captureThemes(page, name);

      await updateDevice(page, { fontScale: 2 });
      await captureVariant(page, name, 'large-text');
      await updateDevice(page, { fontScale: 1 });

      await switchColorScheme(page, 'dark');
      await page.setViewportSize(SMALLEST_VIEWPORT);
      await showLongestNames(page, server);
      await captureVariant(page, name, 'narrow');
    },
    writeContactSheets: (browser: Browser) =>
      writeContactSheets(browser, screenshots, `${OUTPUT_DIRECTORY}/${groupName}`),
  };
}
