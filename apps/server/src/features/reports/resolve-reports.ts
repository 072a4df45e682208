import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { DB, ReportTargetType } from '../../infrastructure/database/schema';
import type { TransactionContext } from '../../infrastructure/database/transaction';

export type ReportFilter = (where: ExpressionBuilder<DB, 'reports'>) => Expression<SqlBool>;

export interface ResolvedReport {
  reporterId: string | null;
  targetType: ReportTargetType;
}

/** Resolves the open reports that match `filter`. */
export function resolveReports(
  { database, now }: TransactionContext,
  filter: ReportFilter,
  status: 'dismissed' | 'actioned',
): Promise<ResolvedReport[]> {
  return database
    .updateTable('reports')
    .set({ status, resolvedAt: now })
    .where('status', '=', 'open')
    .where(filter)
    .returning(['reporterId', 'targetType'])
    .execute();
}
