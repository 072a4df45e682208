import { idSchema } from '@streetball/core/contract/fields';
import type { Coordinates } from '@streetball/core/rules/geography';
import { BROADCAST_RADIUS_METERS } from '@streetball/core/rules/runs';
import { formatSkillRange } from '@streetball/core/rules/skill';
import * as v from 'valibot';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { buildWithinRadiusSql } from '../../infrastructure/database/geography-sql';
import { runTransaction } from '../../infrastructure/database/transaction';
import type { JobDefinition } from '../../infrastructure/jobs/job';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { buildCourtWithinRadiusSql } from '../courts/nearby-courts';
import { findRunAudienceIds } from './run-audience';
import { sendRunNotification } from './run-notifications';
import { buildRunActiveSql } from './run-summaries';

const USER_COORDINATES = { lat: 'users.lastLat', lng: 'users.lastLng' };

export const BROADCAST_RUN_JOB: JobDefinition<{ runId: string }> = {
  name: 'broadcastRun',
  payloadSchema: v.object({ runId: idSchema }),
  maxAttemptCount: 8,
};

/** The users whose last location or home court is within the radius, without those who have a block with the host. */
async function findNearbyUserIds(database: Database, center: Coordinates, hostId: string): Promise<string[]> {
  const candidates = database
    .selectFrom('users')
    .select('users.id')
    .where((where) => where.not(buildBlockedBetweenSql('users.id', hostId)));
  const rows = await candidates
    .where(buildWithinRadiusSql(USER_COORDINATES, center, BROADCAST_RADIUS_METERS))
    .union(
      candidates
        .innerJoin('courts', 'courts.id', 'users.homeCourtId')
        .where(buildCourtWithinRadiusSql(center, BROADCAST_RADIUS_METERS)),
    )
    .execute();
  return rows.map((row) => row.id);
}

/** The text names no host, who can be under 16. A player who is in the run or invited to it is skipped. */
export function broadcastRun(context: ServerContext, { runId }: { runId: string }): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const run = await database
      .selectFrom('runs')
      .innerJoin('courts', 'courts.id', 'runs.courtId')
      .select(['hostId', 'skillMin', 'skillMax', 'lat', 'lng'])
      .where('runs.id', '=', runId)
      .where(buildRunActiveSql(now))
      .executeTakeFirst();
    if (!run) return;

    const isFirstAttempt = await database
      .insertInto('runBroadcasts')
      .values({ runId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('runId')
      .executeTakeFirst();
    if (!isFirstAttempt) return;

    const audienceIds = new Set(await findRunAudienceIds(database, runId));
    const nearbyUserIds = await findNearbyUserIds(database, run, run.hostId);
    await sendRunNotification(transaction, runId, {
      recipientIds: nearbyUserIds.filter((userId) => !audienceIds.has(userId)),
      category: 'nearbyRuns',
      title: `New run near you · ${formatSkillRange(run)}`,
    });
  });
}
