import { BUSY_COURT_PLAYER_COUNT } from '@streetball/core/rules/check-ins';
import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import { sql } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction, type TransactionContext } from '../../infrastructure/database/transaction';
import { processRows } from '../../infrastructure/jobs/process-rows';
import { createNotifications } from '../notifications/create-notifications';
import { buildCategoryEnabledSql } from '../notifications/preferences';
import { buildPresenceSql } from './presence-sql';

interface BusyCourt {
  id: string;
  name: string | null;
  playerIds: string[];
}

async function sendHomeCourtAlert(transaction: TransactionContext, court: BusyCourt): Promise<void> {
  const { database, now } = transaction;
  // The upsert returns only the users whose last alert is 24 hours old, also when two schedulers run at once.
  const { rows } = await sql<{ userId: string }>`
    insert into home_court_alerts (user_id, sent_at)
    select id, ${now} from users
    where home_court_id = ${court.id} and id <> all(${court.playerIds}::uuid[])
      and ${buildCategoryEnabledSql('users.id', 'homeCourt')}
    order by id
    on conflict (user_id) do update set sent_at = excluded.sent_at
    where home_court_alerts.sent_at <= ${new Date(now.getTime() - DAY_MS)}
    returning user_id
  `.execute(database);

  await createNotifications(transaction, {
    recipientIds: rows.map((row) => row.userId),
    category: 'homeCourt',
    target: { type: 'court', id: court.id },
    title: 'Your home court is busy',
    body: `${court.playerIds.length} playing at ${court.name ?? UNNAMED_COURT_NAME} right now.`,
    expiresAt: new Date(now.getTime() + HOUR_MS),
  });
}

/** Alerts the users who opted in and are not at the court themselves. */
export async function sendHomeCourtAlerts(context: ServerContext): Promise<void> {
  const busyCourts = await context.database
    .selectFrom(buildPresenceSql(context.clock.getNow()))
    .innerJoin('courts', 'courts.id', 'presence.courtId')
    .select(['courts.id', 'courts.name', sql<string[]>`array_agg(presence.user_id)`.as('playerIds')])
    .where('hiddenAt', 'is', null)
    .groupBy('courts.id')
    .having((having) => having.fn.countAll(), '>=', BUSY_COURT_PLAYER_COUNT)
    .execute();
  await processRows(context, busyCourts, (court) =>
    runTransaction(context, (transaction) => sendHomeCourtAlert(transaction, court)),
  );
}
