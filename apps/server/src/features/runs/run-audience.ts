import type { Database } from '../../infrastructure/database/database';

/** The users whose own list shows the run: its host, its players, its waitlist and its pending invitees. */
export async function findRunAudienceIds(database: Database, runId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('runs')
    .select('hostId as userId')
    .where('id', '=', runId)
    .union(database.selectFrom('runPlayers').select('userId').where('runId', '=', runId))
    .union(database.selectFrom('runWaitlistEntries').select('userId').where('runId', '=', runId))
    .union(
      database.selectFrom('runInvitations').select('userId').where('runId', '=', runId).where('isPending', '=', true),
    )
    .execute();
  return rows.map((row) => row.userId);
}

/** The joined and waitlisted players other than the host. They are told of a new time or a cancellation. */
export async function findRunGuestIds(database: Database, run: { id: string; hostId: string }): Promise<string[]> {
  const rows = await database
    .selectFrom('runPlayers')
    .select('userId')
    .where('runId', '=', run.id)
    .union(database.selectFrom('runWaitlistEntries').select('userId').where('runId', '=', run.id))
    .execute();
  return rows.map((row) => row.userId).filter((userId) => userId !== run.hostId);
}
