import { expect, type Page } from '@playwright/test';

/** A string must equal the button's whole accessible name. */
type ButtonName = string | RegExp;

export function pressButton(page: Page, name: ButtonName) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Presses the buttons in order, and resolves to `page` so that a scenario can return it. */
export async function pressButtons(page: Page, ...names: ButtonName[]) {
  for (const name of names) await pressButton(page, name);
  return page;
}

/** Presses a button of the open sheet, and waits until the sheet has closed. */
export async function pressSheetButton(page: Page, name: ButtonName) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
