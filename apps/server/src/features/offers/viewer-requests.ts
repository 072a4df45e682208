import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders } from '../../infrastructure/database/statement';
import type { RequestRecord } from './offer-records';

interface ViewerRequestValues {
  offerIds: string[];
  viewerId: string;
  viewerTeamIds: string[];
}

const selectViewerRequests = defineStatement(
  (builder, { offerIds, viewerId, viewerTeamIds }: Placeholders<ViewerRequestValues>) =>
    builder
      .selectFrom('offerRequests')
      .selectAll()
      .where(sql<boolean>`offer_id = any(${offerIds}::uuid[])`)
      .where(
        sql<boolean>`case when requester_team_id is null then requester_user_id = ${viewerId}
      else requester_team_id = any(${viewerTeamIds}::uuid[]) end`,
      )
      .orderBy(sql`status in ('pending', 'accepted')`, 'desc')
      .orderBy(sql`status = 'declined'`, 'desc')
      .orderBy('createdAt', 'desc'),
);

/** The requests of the viewer and of the viewer's teams: those that are pending or accepted first, then the newest. */
export function findViewerRequests(
  database: Database,
  offerIds: string[],
  viewerId: string,
  viewerTeamIds: string[],
): Promise<RequestRecord[]> {
  return selectViewerRequests(database, { offerIds, viewerId, viewerTeamIds });
}
