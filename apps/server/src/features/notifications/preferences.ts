import type { NotificationPreferences } from '@streetball/core/contract/notifications';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import {
  isCategoryEnabledByDefault,
  OPTIONAL_CATEGORIES,
  type NotificationCategory,
} from '@streetball/core/rules/notifications';
import { sql, type RawBuilder } from 'kysely';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';

/** True where the user in `userIdColumn` has `category` turned on. */
export function buildCategoryEnabledSql(userIdColumn: string, category: NotificationCategory): RawBuilder<boolean> {
  return sql`coalesce(
    (select is_enabled from notification_preferences where user_id = ${sql.ref(userIdColumn)} and category = ${category}),
    ${isCategoryEnabledByDefault(category)}
  )`;
}

export async function getNotificationPreferences(database: Database, userId: string): Promise<NotificationPreferences> {
  const rows = await database
    .selectFrom('notificationPreferences')
    .select(['category', 'isEnabled'])
    .where('userId', '=', userId)
    .execute();
  const entries = OPTIONAL_CATEGORIES.map((category) => [
    category,
    rows.find((row) => row.category === category)?.isEnabled ?? isCategoryEnabledByDefault(category),
  ]);
  return Object.fromEntries(entries) as NotificationPreferences;
}

export function setNotificationPreference(
  context: ServerContext,
  viewer: Viewer,
  { category, isEnabled }: RouteParsedInput<'setNotificationPreference'>,
): Promise<NotificationPreferences> {
  return runTransaction(context, async (transaction) => {
    await transaction.database
      .insertInto('notificationPreferences')
      .values({ userId: viewer.id, category, isEnabled })
      .onConflict((conflict) => conflict.columns(['userId', 'category']).doUpdateSet({ isEnabled }))
      .execute();
    transaction.publishAccountChange([viewer.id], 'account:notifications');
    return getNotificationPreferences(transaction.database, viewer.id);
  });
}
