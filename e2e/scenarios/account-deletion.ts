import type { Scenario, ScenarioContext } from '../support/scenario';

const ROUTE = 'settings/delete-account';

async function openScreen({ openApp, signInAs }: ScenarioContext) {
  return openApp(await signInAs('JayRock'), { path: `/${ROUTE}` });
}

export const scenarios: Scenario[] = [
  { name: 'explanation', route: ROUTE, open: openScreen },
  {
    name: 'confirmation',
    route: ROUTE,
    async open(context) {
      const page = await openScreen(context);
      await page.getByRole('button', { name: 'Delete my account' }).click();
      return page;
    },
  },
];
