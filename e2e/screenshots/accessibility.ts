import type { Page } from '@playwright/test';
import axe from 'axe-core';

// These rules concern web documents and keyboards, and have no counterpart on a phone.
const BROWSER_ONLY_RULES = [
  'document-title',
  'html-has-lang',
  'meta-viewport',
  'scrollable-region-focusable',
  'aria-hidden-focus',
];

/** Returns one line for each element that fails a WCAG A or AA rule. */
export async function findAccessibilityViolations(page: Page): Promise<string[]> {
  if (await page.evaluate(() => !globalThis.axe)) await page.evaluate(axe.source);
  const rules = Object.fromEntries(BROWSER_ONLY_RULES.map((id) => [id, { enabled: false }]));
  return page.evaluate(
    async (options) => {
      const { violations } = await globalThis.axe.run(options);
      return violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-160)}`),
      );
    },
    { runOnly: ['wcag2a', 'wcag2aa'], resultTypes: ['violations'], rules },
  );
}
