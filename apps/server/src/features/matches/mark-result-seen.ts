import type { Database } from '../../infrastructure/database/database';

/** Does nothing unless the match is confirmed and the player is in a lineup. */
export async function markMatchResultSeen(database: Database, userId: string, matchId: string): Promise<void> {
  await database
    .updateTable('matchPlayers')
    .set({ hasSeenResult: true })
    .where('userId', '=', userId)
    .where('matchId', '=', (builder) =>
      builder.selectFrom('matches').select('id').where('id', '=', matchId).where('status', '=', 'confirmed'),
    )
    .execute();
}
