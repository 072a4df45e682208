import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { getRoster, type Roster } from './roster-queries';
import { publishTeamChange } from './team-events';

/**
 * A roster cannot change while its team row is locked. To prevent deadlocks, a transaction locks all of its teams in
 * one call, before any offer, match or tournament.
 */
export async function lockTeams({ database }: TransactionContext, teamIds: string[]): Promise<void> {
  if (teamIds.length === 0) return;
  await database.selectFrom('teams').select('id').where('id', 'in', teamIds).orderBy('id').forNoKeyUpdate().execute();
}

export async function lockRoster(transaction: TransactionContext, teamId: string): Promise<Roster> {
  await lockTeams(transaction, [teamId]);
  return getRoster(transaction, teamId);
}

/** Runs `operation` under the team's row lock and publishes the change. */
export function changeTeam(
  context: ServerContext,
  teamId: string,
  operation: (transaction: TransactionContext, roster: Roster) => Promise<void>,
): Promise<Record<string, never>> {
  return runTransaction(context, async (transaction) => {
    await operation(transaction, await lockRoster(transaction, teamId));
    await publishTeamChange(transaction, teamId);
    return {};
  });
}
