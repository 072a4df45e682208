import { VOID_REASON_TEXTS, type VoidReason } from '@streetball/core/rules/matches';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { addSystemMessage } from '../chat/channels';
import { updateMatch } from './match-lock';
import { getOpponentName, notifyParticipants } from './match-notifications';
import type { MatchRecord } from './match-records';
import { getClosingColumns } from './match-timers';

/** `match` must be locked. Ratings and court results are left as they are. */
export async function voidMatch(
  transaction: TransactionContext,
  match: MatchRecord,
  reason: VoidReason,
  actingUserId?: string,
): Promise<void> {
  await updateMatch(transaction, match, { ...getClosingColumns(transaction.now), status: 'void', voidReason: reason });
  const isCancelled = reason === 'cancelled';
  await addSystemMessage(
    transaction,
    match.channelId,
    isCancelled ? { text: 'cancelled the match', actorId: actingUserId } : { text: VOID_REASON_TEXTS[reason] },
  );
  await notifyParticipants(
    transaction,
    match,
    (side) => ({
      title: `Match vs ${getOpponentName(match, side)} ${isCancelled ? 'cancelled' : 'is void'}`,
      body: VOID_REASON_TEXTS[reason],
    }),
    actingUserId,
  );
}
