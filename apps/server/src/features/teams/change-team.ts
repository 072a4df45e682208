import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { lockRoster, type Roster } from './roster-queries';
import { publishTeamChange } from './team-events';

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
