import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createMessagePublication } from '../../infrastructure/realtime/publication';
import { findMemberIds } from './membership';
import { getMessage } from './message-queries';

/** Sends the stored state of a message to the current members of its channel, after the commit. */
export async function publishMessage({ database, publish }: TransactionContext, messageId: string): Promise<void> {
  const message = await getMessage(database, messageId);
  publish(createMessagePublication(await findMemberIds(database, message.channelId), message));
}
