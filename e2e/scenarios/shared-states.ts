import { expect, type Page } from '@playwright/test';
import { pressButton } from '../support/buttons';
import { updateDevice } from '../support/phone';
import type { Scenario, ScenarioContext } from '../support/scenario';

// States that look the same on every screen. `screenshots/data-routes.spec.ts` captures those that differ by route.

const route = 'runs/[runId]';

async function openJoinableRun({ openApp, signInAs }: ScenarioContext, device = {}) {
  const { runs } = await (await signInAs('DreDay')).call('listMyRuns');
  return openApp(await signInAs('JayRock'), { path: `/runs/${runs.find((run) => run.isHost).id}`, device });
}

function getJoinButton(page: Page) {
  return page.getByRole('button', { name: 'Join run', exact: true });
}

export const scenarios: Scenario[] = [
  {
    name: 'slow-call',
    route,
    async open(context) {
      const page = await openJoinableRun(context);
      await expect(getJoinButton(page)).toBeVisible();
      await updateDevice(page, { apiFault: 'pending' });
      await getJoinButton(page).click();
      await expect(getJoinButton(page)).toHaveAttribute('aria-busy', 'true');
      return page;
    },
  },
  {
    name: 'timeout',
    route,
    async open(context) {
      const page = await openJoinableRun(context);
      await expect(getJoinButton(page)).toBeVisible();
      // The request is never answered.
      await page.route('**/v1/runs/*/**', () => undefined);
      await getJoinButton(page).click();
      await expect(page.getByRole('alert')).toBeVisible();
      return page;
    },
  },
  {
    name: 'load-error',
    route,
    async open(context) {
      const page = await openJoinableRun(context, { apiFault: 'serverError' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      return page;
    },
  },
  {
    name: 'error-boundary',
    route,
    async open(context) {
      const page = await openJoinableRun(context, { apiFault: 'serverError' });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
      // The screen throws while it renders a run without fields.
      await page.route('**/v1/runs/*', (request) => request.fulfill({ json: {} }));
      await updateDevice(page, { apiFault: null });
      await pressButton(page, 'Retry');
      await expect(page.getByText('This screen ran into a problem')).toBeVisible();
      return page;
    },
  },
];
