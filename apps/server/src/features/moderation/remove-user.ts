import type { TransactionContext } from '../../infrastructure/database/transaction';

/** The audit entries stay. Their notes are free text that can name or quote the user, so they are erased. */
export async function removeUserFromModeration({ database }: TransactionContext, userId: string): Promise<void> {
  const reportIds = database.selectFrom('reports').select('id').where('subjectId', '=', userId);
  const matchIds = database.selectFrom('matchPlayers').select('matchId').where('userId', '=', userId);
  const entryIds = database.selectFrom('moderationActions').select('id');
  await database
    .updateTable('moderationActions')
    .set({ note: '' })
    .where(
      'id',
      'in',
      entryIds
        .where('subjectId', '=', userId)
        .union(entryIds.where('reportId', 'in', reportIds))
        .union(entryIds.where('targetId', 'in', matchIds)),
    )
    .execute();
}
