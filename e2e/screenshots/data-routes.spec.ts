import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  buildRoutePath,
  DATA_ROUTE_GROUPS,
  findDemoIds,
  hasIdParameter,
  signInRoutePlayer,
} from '../support/data-routes';
import { loadDemoCity } from '../support/demo-city';
import { expect, test } from '../support/fixtures';
import { updateDevice } from '../support/phone';
import { createScreenshotRecorder, isSelected } from './screenshot-recorder';

const UNAVAILABLE_TITLE = /Not here anymore|Not allowed/;

function getSkeletons(page: Page) {
  return page.getByRole('progressbar', { name: /^Loading/ });
}

/** Takes a page whose calls are pending through the first load, the error, a retry and the loss of the connection. */
async function captureLoadingStates(page: Page, captureState: (state: string) => Promise<void>) {
  const retryButtons = page.getByRole('button', { name: 'Retry' });

  await expect.soft(getSkeletons(page).first(), 'A skeleton during the first load').toBeVisible();
  await captureState('first-load');

  await updateDevice(page, { apiFault: 'serverError' });
  await expect.soft(retryButtons.first(), 'Retry after a failed load').toBeVisible();
  await captureState('error');

  await updateDevice(page, { apiFault: null });
  // A screen may have several failed parts, and one retry may replace them all.
  await expect(async () => {
    if (await retryButtons.first().isVisible()) await retryButtons.first().click({ timeout: 2000 });
    await expect(retryButtons.or(getSkeletons(page))).toHaveCount(0, { timeout: 2000 });
  }).toPass({ timeout: 40_000 });

  await page.context().setOffline(true);
  await expect.soft(page.getByText('Offline', { exact: true }).last(), 'The offline banner').toBeVisible();
  await captureState('offline');
}

for (const [groupName, dataRoutes] of Object.entries(DATA_ROUTE_GROUPS)) {
  test(`loading states of ${groupName}`, async ({ browser, server, openApp }) => {
    test.setTimeout(180_000 * (dataRoutes.length + 1));
    await loadDemoCity(server);
    const demoIds = await findDemoIds(server);
    const recorder = createScreenshotRecorder(server, `loading-${groupName}`);

    for (const dataRoute of dataRoutes.filter(({ route }) => isSelected(route))) {
      const routeName = dataRoute.route.replace(/\[\w+\]/, 'id').replaceAll('/', '-') || 'map';
      const player = await signInRoutePlayer(server, dataRoute);

      await test.step(routeName, async () => {
        const path = buildRoutePath(dataRoute, (parameterName) => demoIds[parameterName]);
        const page = await openApp(player, { path, device: { apiFault: 'pending' } });
        await captureLoadingStates(page, (state) => recorder.captureThemes(page, `${routeName}-${state}`));
        await page.context().close();
      });

      if (!hasIdParameter(dataRoute)) continue;
      await test.step(`${routeName} with an unknown id`, async () => {
        const page = await openApp(player, { path: buildRoutePath(dataRoute, () => randomUUID()) });
        await expect.soft(page.getByText(dataRoute.unknownIdText ?? UNAVAILABLE_TITLE)).toBeVisible();
        await recorder.captureThemes(page, `${routeName}-unknown`);
        await page.context().close();
      });
    }
    await recorder.writeContactSheets(browser);
  });
}
