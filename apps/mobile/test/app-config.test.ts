import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const APP_DIRECTORY = path.join(__dirname, '..');

/** Gradle merges these into the app's manifest, which introspection does not. */
function readLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => path.join(APP_DIRECTORY, '../../node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

let nativeConfig;

beforeAll(() => {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  nativeConfig = JSON.parse(output)._internal.modResults;
});

describe('app.config.ts', () => {
  it('requests only the Android permissions that the app uses', () => {
    const entries = nativeConfig.android.manifest.manifest['uses-permission'].map((entry) => entry.$);
    const permissions = new Set([...entries.map((entry) => entry['android:name']), ...readLibraryPermissions()]);
    for (const entry of entries) if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);

    expect([...permissions].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it('describes only the iOS permissions that the app uses', () => {
    const keys = Object.keys(nativeConfig.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    // expo-dev-client adds the local network key, and removes it from a release build.
    expect(keys.sort()).toEqual(['NSLocalNetworkUsageDescription', 'NSLocationWhenInUseUsageDescription']);
  });
});
