import { ApiError } from '@streetball/core/contract/api-error';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { insertBlock } from '../blocks/blocks';
import { applyBlockToOffers } from '../offers/apply-block';
import { applyBlockToRuns } from '../runs/apply-block';
import { applyBlockToTeams } from '../teams/apply-block';
import { applyBlockToTournaments } from '../tournaments/apply-block';

/** A suspended player can be blocked, since the suspension may end. Matches that already exist are unaffected. */
export function blockUser(context: ServerContext, viewer: Viewer, blockedId: string): Promise<void> {
  if (blockedId === viewer.id) throw new ApiError('invalid_input', 'playerId must differ from the id of the caller');
  return runTransaction(context, async (transaction) => {
    const user = await transaction.database
      .selectFrom('users')
      .select('id')
      .where('id', '=', blockedId)
      .where('deletedAt', 'is', null)
      .executeTakeFirst();
    if (!user) throw new ApiError('not_found', `Player ${blockedId} does not exist`);

    await insertBlock(transaction, viewer.id, blockedId);
    await applyBlockToRuns(transaction, viewer.id, blockedId);
    // Teams are locked before offers and tournaments everywhere, which prevents deadlocks.
    await applyBlockToTeams(transaction, viewer.id, blockedId);
    await applyBlockToOffers(transaction, viewer.id, blockedId);
    await applyBlockToTournaments(transaction, viewer.id, blockedId);
  });
}
