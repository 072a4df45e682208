import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** The directory is removed when the current test finishes. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'streetball-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

export async function writeTemporaryFile(fileName: string, content: string | Buffer) {
  const path = join(await createTemporaryDirectory(), fileName);
  await writeFile(path, content);
  return path;
}
