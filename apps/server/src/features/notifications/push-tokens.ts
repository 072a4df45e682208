import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';

/**
 * A session has one token and a token has one session. Rows are replaced and never updated, so that the queued pushes
 * and pending receipts of the previous owner are deleted with them.
 */
export function registerPushToken(context: ServerContext, sessionId: string, token: string): Promise<void> {
  return runTransaction(context, async ({ database }) => {
    await database
      .deleteFrom('pushTokens')
      .where(sql<boolean>`(session_id = ${sessionId} or token = ${token})`)
      .where(sql<boolean>`not (session_id = ${sessionId} and token = ${token})`)
      .execute();
    // Selecting the session inserts nothing after a concurrent sign-out, where a plain value would violate the key.
    await sql`
      insert into push_tokens (session_id, token)
      select id, ${token} from sessions where id = ${sessionId} for key share
      on conflict do nothing
    `.execute(database);
  });
}
