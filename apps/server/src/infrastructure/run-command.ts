import dotenv from 'dotenv';
import { join } from 'node:path';

/** An error whose message states the cause and the fix, so that it is printed without a stack trace. */
export class OperatorError extends Error {
  override readonly name = 'OperatorError';
}

/**
 * Loads `.env`, runs `command`, and exits with status 1 on an OperatorError. The file is read from the repository
 * root, which npm exports as npm_config_local_prefix, or else from the working directory.
 */
export async function runCommand(command: () => Promise<unknown>): Promise<void> {
  dotenv.config({ path: join(process.env.npm_config_local_prefix ?? '.', '.env'), quiet: true });
  try {
    await command();
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
