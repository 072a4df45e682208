import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { APP_DIRECTORY, exportBundle } from './expo-cli';

const MAX_BUNDLE_BYTES = 6_000_000;
const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_SOURCE_PATTERN = /(^|apps\/mobile)\/(dev|test)\/|node_modules\/react-native-web\/|\.test\.tsx?$/;

function findFile(directory: string, extension: string): string {
  const fileName = readdirSync(directory).find((name) => name.endsWith(extension));
  if (!fileName) throw new Error(`${directory} has no ${extension} file`);
  return join(directory, fileName);
}

/** Prints the size of one bundle and returns its violations. */
function checkBundle(outputDirectory: string, platform: string): string[] {
  const directory = join(outputDirectory, '_expo/static/js', platform);
  const byteCount = statSync(findFile(directory, '.hbc')).size;
  const { sources } = JSON.parse(readFileSync(findFile(directory, '.map'), 'utf8')) as { sources: string[] };
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`);

  const violations = sources
    .filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source))
    .map((source) => `contains ${source}`);
  if (!sources.some((source) => source.endsWith('/native-platform.ts'))) violations.push('lacks the native adapters');
  if (byteCount > MAX_BUNDLE_BYTES) violations.push(`has ${byteCount} bytes, above the limit of ${MAX_BUNDLE_BYTES}`);
  return violations.map((violation) => `The ${platform} bundle ${violation}`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'streetball-bundles-'));
try {
  const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  exportBundle(APP_DIRECTORY, [...platformOptions, '--source-maps', '--output-dir', outputDirectory]);
  const violations = PLATFORMS.flatMap((platform) => checkBundle(outputDirectory, platform));
  for (const violation of violations) console.error(violation);
  process.exitCode = violations.length === 0 ? 0 : 1;
} finally {
  rmSync(outputDirectory, { recursive: true });
}
