import { expect, type Locator, type Page } from '@playwright/test';

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

/** Resolves once the message is in the outbox. */
export async function sendChatMessage(page: Page, text: string) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getComposer(page)).toHaveValue('');
  await expect(page.getByText(text, { exact: true })).toBeVisible();
}

/** FlashList positions its rows absolutely, so their document order is not their visual order. */
export function listTextsFromTop(locator: Locator) {
  return locator.evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().top - second.getBoundingClientRect().top)
      .map((element) => element.textContent),
  );
}

/** Waits for the thread to load first, since an uncached thread cannot open offline. */
export async function disconnectThread(page: Page) {
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
}
