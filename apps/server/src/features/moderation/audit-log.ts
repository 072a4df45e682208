import type { AuditEntry } from '@streetball/core/contract/moderation-views';
import type { RouteOutput } from '@streetball/core/contract/routes';
import { sql, type Expression, type ExpressionBuilder, type SqlBool } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';
import { PAGE_SIZE, splitPage } from './pagination';
import { buildTargetNameSql } from './target-names';

type AuditFilter = (where: ExpressionBuilder<DB, 'moderationActions'>) => Expression<SqlBool>;

/** Newest first. */
export async function findAuditEntries(database: Database, filter: AuditFilter, limit: number): Promise<AuditEntry[]> {
  const rows = await database
    .selectFrom('moderationActions')
    .select(['id', 'type', 'targetType', 'targetId', 'summary', 'note', 'createdAt'])
    .select(buildTargetNameSql('moderationActions').as('targetName'))
    .select(sql<string | null>`(select display_name from users where users.id = moderator_id)`.as('moderatorName'))
    .where(filter)
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
}

export async function listAuditEntries(
  database: Database,
  cursor: string | undefined,
): Promise<RouteOutput<'listAuditEntries'>> {
  const condition =
    cursor === undefined
      ? sql<boolean>`true`
      : sql<boolean>`sequence_number < (select sequence_number from moderation_actions where id = ${cursor})`;
  const { page, nextCursor } = splitPage(await findAuditEntries(database, () => condition, PAGE_SIZE + 1));
  return { entries: page, nextCursor };
}
