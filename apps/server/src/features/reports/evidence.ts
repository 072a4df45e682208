import { ApiError } from '@streetball/core/contract/api-error';
import type { ReportTarget } from '@streetball/core/contract/reports';
import type { Database } from '../../infrastructure/database/database';
import type { EvidenceKind } from '../../infrastructure/database/schema';
import { findCourt } from '../courts/court-queries';

export interface EvidenceItem {
  kind: EvidenceKind;
  text: string;
  userId?: string | null;
  authorName?: string;
}

/** A copy of a target's content at the time of the report. */
export interface TargetSnapshot {
  /** Differs from the reported id for a merged court. */
  targetId: string;
  subjectId: string | null;
  items: EvidenceItem[];
}

async function copyUser(database: Database, userId: string): Promise<TargetSnapshot | undefined> {
  const user = await database
    .selectFrom('users')
    .select('displayName')
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  return user && { targetId: userId, subjectId: userId, items: [{ kind: 'name', text: user.displayName, userId }] };
}

async function copyCourt(database: Database, courtId: string): Promise<TargetSnapshot | undefined> {
  const court = await findCourt(database, courtId);
  if (!court) return undefined;
  const { addedBy } = await database
    .selectFrom('courts')
    .select('addedBy')
    .where('id', '=', court.id)
    .executeTakeFirstOrThrow();
  const items: EvidenceItem[] = [
    { kind: 'name', text: court.name },
    { kind: 'notes', text: court.accessNotes },
  ];
  return { targetId: court.id, subjectId: addedBy, items };
}

export async function copyTarget(database: Database, { targetType, targetId }: ReportTarget): Promise<TargetSnapshot> {
  const snapshot = await (targetType === 'user' ? copyUser : copyCourt)(database, targetId);
  if (!snapshot) throw new ApiError('not_found', `The ${targetType} ${targetId} does not exist`);
  return snapshot;
}
