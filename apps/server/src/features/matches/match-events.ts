import type { TransactionContext } from '../../infrastructure/database/transaction';
import { publishCourtChange } from '../courts/publish-court-change';
import type { MatchRecord } from './match-records';
import { getParticipantIds } from './participants';

export function publishMatchChange(transaction: TransactionContext, match: MatchRecord): void {
  transaction.publishChange(`match:${match.id}`);
  for (const { competitor } of Object.values(match.sides))
    transaction.publishChange(`${competitor.kind}:${competitor.id}`);
  if (match.format === '3v3') {
    // A player's page lists their 3v3 matches, and the Teams tab shows each team's rating.
    for (const { id } of Object.values(match.sides).flatMap((side) => side.players))
      transaction.publishChange(`player:${id}`);
    transaction.publishAccountChange(getParticipantIds(match), 'account:teams');
  }
  transaction.publishAccountChange(getParticipantIds(match), 'account:ranked');
  publishCourtChange(transaction, match.court);
}
