import { HOUR_MS } from '@streetball/core/rules/durations';
import { SESSION_IDLE_TIMEOUT_MS } from '@streetball/core/rules/sign-in';
import { hash, randomBytes } from 'node:crypto';
import type { ServerContext } from '../../infrastructure/context';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { createSessionRevocation } from '../../infrastructure/realtime/publication';
import type { Session } from '../../infrastructure/session';
import { mapViewer, VIEWER_COLUMNS } from '../users/viewer';

// last_used_at is written at most this often, so that a read does not cause a write.
const LAST_USED_PRECISION_MS = HOUR_MS;

function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns the token. Only its hash is stored. */
export async function createSession(
  { database, now }: TransactionContext,
  owner: { userId: string } | { signUpEmail: string },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insertInto('sessions')
    .values({ ...owner, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now })
    .execute();
  return token;
}

const selectSession = defineStatement((builder, { tokenHash }: Placeholders<{ tokenHash: string }>) =>
  builder
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'sessions.lastUsedAt', ...VIEWER_COLUMNS])
    .where('tokenHash', '=', tokenHash)
    .where('users.suspendedAt', 'is', null)
    .where('users.deletedAt', 'is', null),
);

export async function authenticateToken({ database, clock }: ServerContext, token: string): Promise<Session | null> {
  const now = clock.getNow();
  const [row] = await selectSession(database, { tokenHash: hashToken(token) });
  if (!row) return null;

  const idleMs = now.getTime() - row.lastUsedAt.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) return null;
  if (idleMs >= LAST_USED_PRECISION_MS) {
    await database.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', row.sessionId).execute();
  }
  // The left join makes every user column nullable. They are null together, before sign-up.
  const viewer = row.id === null ? null : mapViewer(row as Parameters<typeof mapViewer>[0], now);
  return { id: row.sessionId, viewer };
}

/** Deletes the matching sessions and closes their sockets on every instance. */
export async function revokeSessions(
  transaction: TransactionContext,
  column: 'id' | 'userId' | 'signUpEmail',
  value: string,
): Promise<void> {
  const sessions = await transaction.database
    .deleteFrom('sessions')
    .where(column, '=', value)
    .returning('id')
    .execute();
  transaction.publish(createSessionRevocation(sessions.map((session) => session.id)));
}

export function signOut(context: ServerContext, session: Session): Promise<void> {
  return runTransaction(context, (transaction) => revokeSessions(transaction, 'id', session.id));
}
