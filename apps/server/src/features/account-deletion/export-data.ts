import type { DataExport } from '@streetball/core/contract/account-deletion';
import type { ServerContext } from '../../infrastructure/context';
import { EXPORT_SECTIONS } from './export-sections';

/** Reads one snapshot, so that the sections agree with each other. */
export function exportData(context: ServerContext, userId: string): Promise<DataExport> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (database) => {
      const profile = await database
        .selectFrom('users')
        .leftJoin('courts', 'courts.id', 'users.homeCourtId')
        .select(['users.id', 'email', 'displayName', 'birthDate', 'users.timeZone', 'skillLevel'])
        .select(['homeCourtId', 'courts.name as homeCourtName', 'lastLat', 'lastLng', 'isPresenceHidden'])
        .select(['isModerator', 'rulesAcceptedAt', 'users.createdAt'])
        .where('users.id', '=', userId)
        .executeTakeFirstOrThrow();
      const sections: DataExport['sections'] = {};
      for (const [name, buildQuery] of Object.entries(EXPORT_SECTIONS)) {
        sections[name] = await buildQuery(database, userId).execute();
      }
      return { exportedAt: context.clock.getNow().toISOString(), profile, sections };
    });
}
