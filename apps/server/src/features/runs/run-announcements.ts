import type { Run } from '@streetball/core/contract/runs';
import type { Database } from '../../infrastructure/database/database';

/** Newest first. A run has at most MAX_ANNOUNCEMENT_COUNT. */
export async function findRunAnnouncements(database: Database, runId: string): Promise<Run['announcements']> {
  const rows = await database
    .selectFrom('runAnnouncements')
    .select(['id', 'text', 'createdAt'])
    .where('runId', '=', runId)
    .orderBy('createdAt', 'desc')
    .orderBy('id')
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}
