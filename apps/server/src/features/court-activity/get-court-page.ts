import type { CourtPage } from '@streetball/core/contract/court-activity';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { findActiveRuns } from '../runs/run-summaries';

export async function getCourtPage(context: QueryContext, viewer: Viewer, courtId: string): Promise<CourtPage> {
  const court = await getCourt(context.database, courtId);
  const runs = await findActiveRuns(context, viewer, (where) => where('runs.courtId', '=', court.id));
  return { court, runs };
}
