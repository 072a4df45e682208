import type { Browser, Page } from '@playwright/test';
import type { TestPlayer } from '@streetball/server/test/factories/players';
import type { TestServer } from '@streetball/server/test/test-server';

type ColorScheme = 'dark' | 'light';

export interface PhoneOptions {
  path?: string;
  /** Overrides of the simulated device state in `apps/mobile/dev/preview-settings.ts`. */
  device?: object;
  colorScheme?: ColorScheme;
  deviceScaleFactor?: number;
}

const SAFE_AREA_INSETS = { top: 54, bottom: 30 };

/** Opens the app in a browser context of its own, signed in as `player` unless that is null. */
export async function openPhone(
  browser: Browser,
  server: TestServer,
  player: TestPlayer | null,
  options: PhoneOptions = {},
) {
  const { path = '/', device, colorScheme = 'dark', deviceScaleFactor = 1 } = options;
  const preview = { apiUrl: server.url, now: server.clock.getNow(), pushPermission: 'granted', ...device };
  const session = player
    ? { status: 'signedIn', token: player.token, profile: player.profile }
    : { status: 'signedOut' };
  const localStorage = Object.entries({ preview, session }).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));

  const context = await browser.newContext({
    baseURL: process.env.PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    deviceScaleFactor,
    colorScheme,
    reducedMotion: 'reduce',
    timezoneId: 'America/New_York',
    locale: 'en-US',
    storageState: { cookies: [], origins: [{ origin: process.env.PREVIEW_URL, localStorage }] },
  });
  const page = await context.newPage();
  page.on('pageerror', (error) => console.error(error));
  page.on('console', (message) => /^\w*Error\b/.test(message.text()) && console.error(message.text()));
  const devtools = await context.newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await page.goto(path);
  return page;
}

/** Changes the simulated device state of a running app. */
export function updateDevice(page: Page, device: object) {
  return page.evaluate((changes) => {
    localStorage.setItem('preview', JSON.stringify({ ...JSON.parse(localStorage.getItem('preview')), ...changes }));
    window.dispatchEvent(new Event('storage'));
  }, device);
}

async function emulateColorScheme(page: Page, colorScheme: ColorScheme) {
  await page.emulateMedia({ colorScheme });
  // The media query's change event is dispatched with the next frame.
  await page.evaluate(() => new Promise(requestAnimationFrame));
}

export async function switchColorScheme(page: Page, colorScheme: ColorScheme) {
  const otherScheme = colorScheme === 'dark' ? 'light' : 'dark';
  await emulateColorScheme(page, colorScheme);
  // Chromium omits the change event if a render reads the media query before that frame.
  while (await page.getByTestId(`phone-${otherScheme}`).isVisible()) {
    await emulateColorScheme(page, otherScheme);
    await emulateColorScheme(page, colorScheme);
  }
}
