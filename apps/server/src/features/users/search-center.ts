import type { Coordinates } from '@streetball/core/rules/geography';
import type { Database } from '../../infrastructure/database/database';
import type { Viewer } from '../../infrastructure/session';
import { findCourt } from '../courts/court-queries';

/** The center of a "nearby" list: the given position, or else the viewer's home court. */
export async function findSearchCenter(
  database: Database,
  viewer: Viewer,
  { lat, lng }: Partial<Coordinates>,
): Promise<Coordinates | null> {
  if (lat !== undefined && lng !== undefined) return { lat, lng };
  const homeCourt = viewer.homeCourtId ? await findCourt(database, viewer.homeCourtId) : undefined;
  return homeCourt ? { lat: homeCourt.lat, lng: homeCourt.lng } : null;
}
