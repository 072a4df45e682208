import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const ADMIN_ENTRY_PATH = fileURLToPath(new URL('../src/cli/main.ts', import.meta.url));

/** Runs `npm run admin` as a child process, and resolves whatever its exit code is. */
export function runAdminCommand(databaseUrl: string, ...args: string[]) {
  const env = { ...process.env, DATABASE_URL: databaseUrl };
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, ['--import', 'tsx', ADMIN_ENTRY_PATH, ...args], { env }, (error, stdout, stderr) =>
      resolve({ exitCode: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}
