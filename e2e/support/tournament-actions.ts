import { expect, type Page } from '@playwright/test';

/** Types both scores in the open result sheet. */
export async function typeScore(page: Page, scores: [number, number]) {
  for (const [index, score] of scores.entries()) {
    await page.getByRole('dialog').getByRole('radio').nth(index).click();
    for (const digit of String(score)) await page.getByRole('button', { name: digit, exact: true }).click();
  }
}

export async function pressSheetButton(page: Page, name: string) {
  await page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
