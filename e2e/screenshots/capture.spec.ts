import type { Page } from '@playwright/test';
import { getDemoEmail } from '@streetball/server/dev/demo-data/demo-accounts';
import { loadDemoData } from '@streetball/server/dev/demo-data/load-demo-data';
import { signInTestPlayer } from '@streetball/server/test/factories/players';
import { fileURLToPath } from 'node:url';
import { expect, test } from '../support/fixtures';
import { loadScenarioGroups } from '../support/load-scenarios';
import type { ScenarioContext } from '../support/scenario';
import { findAccessibilityViolations } from './accessibility';
import { writeContactSheet, type Screenshot } from './contact-sheet';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const SCREENSHOTS_PER_SHEET = 12;
/** 6:12 PM in the demo city. */
const SCREENSHOT_TIME = '2027-01-10T23:12:00Z';

const VARIANTS = [
  { name: 'dark', colorScheme: 'dark', viewport: { width: 390, height: 844 } },
  { name: 'light', colorScheme: 'light', viewport: { width: 390, height: 844 } },
  { name: 'narrow', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
] as const;

function createScenarioContext(server, openApp): ScenarioContext {
  const findId = async (table, column, value) =>
    (await server.database.selectFrom(table).select('id').where(column, '=', value).executeTakeFirstOrThrow()).id;
  return {
    server,
    openApp,
    signInAs: async (name) => signInTestPlayer(server, await findId('users', 'email', getDemoEmail(name))),
    getCourtId: (name) => findId('courts', 'name', name),
  };
}

/** Resolves to the first image that equals its predecessor, so that layout and transitions have ended. */
async function captureStableImage(page: Page, path: string) {
  let image = await page.screenshot();
  await expect(async () => {
    const previousImage = image;
    image = await page.screenshot({ path, animations: 'disabled' });
    expect(image.equals(previousImage)).toBe(true);
  }).toPass({ timeout: 20_000 });
  return image;
}

for (const { groupName, scenarios } of await loadScenarioGroups()) {
  test(`screenshots of ${groupName}`, async ({ browser, server, openApp }) => {
    test.setTimeout(60_000 * (scenarios.length + 1));
    server.clock.setTime(SCREENSHOT_TIME);
    await loadDemoData(server.context);
    const screenshots: Screenshot[] = [];

    for (const scenario of scenarios.filter(({ name }) => new RegExp(process.env.SCENARIO ?? '').test(name))) {
      await test.step(scenario.name, async () => {
        const page = await scenario.open(createScenarioContext(server, openApp));
        await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeAttached();
        if (!scenario.isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        for (const { name, colorScheme, viewport } of VARIANTS) {
          await page.emulateMedia({ colorScheme });
          await page.setViewportSize(viewport);
          const image = await captureStableImage(page, `${OUTPUT_DIRECTORY}/${groupName}/${scenario.name}-${name}.png`);
          if (name !== 'narrow')
            expect.soft(await findAccessibilityViolations(page), `${scenario.name} (${name})`).toEqual([]);
          screenshots.push({ caption: `${scenario.name} (${name})`, image });
        }
        await page.context().close();
      });
    }

    for (let index = 0; index < screenshots.length; index += SCREENSHOTS_PER_SHEET) {
      const path = `${OUTPUT_DIRECTORY}/${groupName}-${index / SCREENSHOTS_PER_SHEET + 1}.png`;
      await writeContactSheet(browser, screenshots.slice(index, index + SCREENSHOTS_PER_SHEET), path);
    }
  });
}
