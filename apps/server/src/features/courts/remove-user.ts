import type { TransactionContext } from '../../infrastructure/database/transaction';

/** The courts stay, without their contributor. */
export async function removeUserFromCourts({ database }: TransactionContext, userId: string): Promise<void> {
  await database.updateTable('courts').set({ addedBy: null }).where('addedBy', '=', userId).execute();
}
