import { getAreaTopic } from '@streetball/core/contract/topics';
import type { Coordinates } from '@streetball/core/rules/geography';
import type { TransactionContext } from '../../infrastructure/database/transaction';

/** Refreshes the court's page and every map that shows the court. */
export function publishCourtChange(transaction: TransactionContext, court: Coordinates & { id: string }): void {
  transaction.publishChange(`court:${court.id}`, getAreaTopic(court));
}
