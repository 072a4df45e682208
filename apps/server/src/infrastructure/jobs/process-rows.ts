import type { ServerContext } from '../context';

/**
 * Processes the due rows of a scheduled task in order. A failure is logged and does not stop the remaining rows. The
 * failed row stays due, so the next run of the task retries it.
 */
export async function processRows<Row extends { id: string }>(
  { logger }: ServerContext,
  rows: Row[],
  processRow: (row: Row) => Promise<void>,
): Promise<void> {
  for (const row of rows) {
    try {
      await processRow(row);
    } catch (error) {
      logger.error({ error, rowId: row.id }, 'scheduled task failed for a row');
    }
  }
}
