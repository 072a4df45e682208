import type { CourtActivity } from '@streetball/core/contract/court-activity';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findActiveMatches } from '../matches/match-lists';
import { findActiveRuns } from '../runs/run-summaries';
import { findActiveTournaments } from '../tournaments/tournament-summaries';

export async function findCourtActivity(
  context: QueryContext,
  viewer: Viewer,
  courtIds: string[],
): Promise<CourtActivity> {
  const [runs, matches, tournaments] = await Promise.all([
    findActiveRuns(context, viewer, courtIds),
    findActiveMatches(context, viewer, courtIds),
    findActiveTournaments(context, viewer, courtIds),
  ]);
  return { runs, matches, tournaments };
}
