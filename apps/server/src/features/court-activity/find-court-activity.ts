import type { CourtActivity } from '@streetball/core/contract/court-activity';
import { sql } from 'kysely';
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
  const isOnCourt = sql<boolean>`court_id = any(${courtIds}::uuid[])`;
  const [runs, matches, tournaments] = await Promise.all([
    findActiveRuns(context, viewer, () => isOnCourt),
    findActiveMatches(context, viewer, courtIds),
    findActiveTournaments(context, viewer, () => isOnCourt),
  ]);
  return { runs, matches, tournaments };
}
