import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Types two scores of two digits each, the left one first, into an open and empty score sheet. */
export async function typeScore(page: Page, leftScore: number, rightScore: number) {
  for (const digit of `${leftScore}${rightScore}`) await pressButton(page, digit);
}

export async function submitScore(page: Page, ownScore: number, opponentScore: number) {
  await typeScore(page, ownScore, opponentScore);
  await pressButton(page, 'Submit score');
}
