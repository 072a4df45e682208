import { findRowId, loadDemoCity, signInDemoPlayer } from '../support/demo-city';
import { expect, test } from '../support/fixtures';
import { loadScenarioGroups } from '../support/load-scenarios';
import type { ScenarioContext } from '../support/scenario';
import { createScreenshotRecorder, isSelected } from './screenshot-recorder';

for (const { groupName, scenarios } of await loadScenarioGroups()) {
  test(`screenshots of ${groupName}`, async ({ browser, server, openApp }) => {
    test.setTimeout(90_000 * (scenarios.length + 1));
    await loadDemoCity(server);
    const recorder = createScreenshotRecorder(server, groupName);
    const context: ScenarioContext = {
      server,
      openApp,
      signInAs: (name) => signInDemoPlayer(server, name),
      getCourtId: (name) => findRowId(server, 'courts', 'name', name),
    };

    for (const scenario of scenarios.filter(({ name }) => isSelected(name))) {
      await test.step(scenario.name, async () => {
        const page = await scenario.open(context);
        await expect(page.getByRole('heading').or(page.getByRole('button')).first()).toBeAttached();
        if (!scenario.isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
        await recorder.captureAllVariants(page, scenario.name);
        await page.context().close();
      });
    }
    await recorder.writeContactSheets(browser);
  });
}
