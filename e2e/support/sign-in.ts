import { expect, type Page } from '@playwright/test';
import type { TestServer } from '@streetball/server/test/test-server';

export async function signInWithCode(page: Page, server: TestServer, email: string) {
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByLabel('6-digit code')).toBeVisible();
  await page.getByLabel('6-digit code').fill(server.mailer.getLatestCode(email));
}

export async function completeProfileSetup(page: Page, displayName: string, birthDate: string) {
  await page.getByLabel('Display name').fill(displayName);
  await page.getByRole('button', { name: 'Date of birth' }).click();
  await page.getByLabel('Picked date').fill(birthDate);
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('switch', { name: 'I accept the community rules' }).click();
  await page.getByRole('button', { name: 'Start playing' }).click();
}
