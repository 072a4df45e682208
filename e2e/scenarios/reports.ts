import { expect } from '@playwright/test';
import type { Scenario, ScenarioContext } from '../support/scenario';

async function openPlayerReport({ openApp, signInAs }: ScenarioContext) {
  const { id } = await signInAs('Buckets');
  const page = await openApp(await signInAs('JayRock'), { path: `/report?targetType=user&targetId=${id}` });
  await page.getByRole('radio', { name: 'Harassment or threats' }).click();
  return page;
}

export const scenarios: Scenario[] = [
  {
    name: 'court',
    route: 'report',
    open: async ({ openApp, signInAs, getCourtId }) =>
      openApp(await signInAs('JayRock'), { path: `/report?targetType=court&targetId=${await getCourtId('The Cage')}` }),
  },
  { name: 'player', route: 'report', open: openPlayerReport },
  {
    name: 'details-missing',
    route: 'report',
    async open(context) {
      const page = await openPlayerReport(context);
      await page.getByRole('radio', { name: 'Something else' }).click();
      await page.getByRole('button', { name: 'Send report' }).click();
      await page.getByText('Tell us what is wrong').scrollIntoViewIfNeeded();
      return page;
    },
  },
  {
    name: 'sent',
    route: 'report',
    async open(context) {
      const page = await openPlayerReport(context);
      await page.getByRole('button', { name: 'Send report' }).click();
      await expect(page.getByRole('button', { name: 'Block Buckets' })).toBeVisible();
      return page;
    },
  },
];
