import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

/** Without these, Expo CLI contacts its servers, downloads DevTools and advertises itself on the network. */
export const OFFLINE_EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

export const APP_DIRECTORY = fileURLToPath(new URL('../apps/mobile', import.meta.url));
export const PREVIEW_DIRECTORY = `${APP_DIRECTORY}/dev`;

export function exportBundle(projectDirectory: string, options: string[]): void {
  execFileSync('npx', ['expo', 'export', ...options], {
    cwd: projectDirectory,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
