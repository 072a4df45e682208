import type { MapArea } from '@streetball/core/contract/court-activity';
import { NEARBY_RADIUS_METERS, type Coordinates } from '@streetball/core/rules/geography';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findCourtsWithinRadius } from '../courts/court-queries';
import { findActiveRuns } from '../runs/run-summaries';
import { sql } from 'kysely';

const MAX_COURT_COUNT = 1000;

export async function getMapArea(context: QueryContext, viewer: Viewer, center: Coordinates): Promise<MapArea> {
  const courts = await findCourtsWithinRadius(context.database, center, NEARBY_RADIUS_METERS, MAX_COURT_COUNT);
  const courtIds = courts.map((court) => court.id);
  const runs = await findActiveRuns(context, viewer, () => sql<boolean>`runs.court_id = any(${courtIds}::uuid[])`);
  return { courts, runs };
}
