import type { Page } from '@playwright/test';

/** Starts the app afresh, as a tap on a push with `data` does. */
export async function launchFromPush(page: Page, data: object) {
  await page.addInitScript((json) => localStorage.setItem('preview-push-tap', json), JSON.stringify(data));
  await page.goto('/');
}
