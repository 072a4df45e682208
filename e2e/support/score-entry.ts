import type { Page } from '@playwright/test';
import { pressButton, pressButtons } from './buttons';

/** Types both scores, the left one first, in the open score sheet of a match or a tournament game. */
export async function typeScore(page: Page, scores: [number, number]) {
  for (const [index, score] of scores.entries()) {
    await page.getByRole('dialog').getByRole('radio').nth(index).click();
    await pressButtons(page, ...String(score));
  }
}

export async function submitScore(page: Page, ownScore: number, opponentScore: number) {
  await typeScore(page, [ownScore, opponentScore]);
  await pressButton(page, 'Submit score');
}
