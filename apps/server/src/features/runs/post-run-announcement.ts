import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import { MAX_ANNOUNCEMENT_COUNT } from '@streetball/core/rules/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Database } from '../../infrastructure/database/database';
import { maskSlurs } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { buildBlockedBetweenSql } from '../blocks/block-queries';
import { findRunAnnouncements } from './run-announcements';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { sendRunNotification } from './run-notifications';

/** A player who blocks the host stays in the run, and must not receive the host's text as a push. */
async function findRecipientIds(database: Database, runId: string, hostId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('runPlayers')
    .select('userId')
    .where('runId', '=', runId)
    .where('userId', '!=', hostId)
    .where((where) => where.not(buildBlockedBetweenSql('runPlayers.userId', hostId)))
    .execute();
  return rows.map((row) => row.userId);
}

export function postRunAnnouncement(
  context: ServerContext,
  viewer: Viewer,
  { runId, id, ...input }: RouteParsedInput<'postRunAnnouncement'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    const { database, now } = transaction;
    assertRunHost(run);
    const announcements = await findRunAnnouncements(database, runId);
    if (announcements.some((announcement) => announcement.id === id)) return;
    assertRunActive(run);
    if (announcements.length >= MAX_ANNOUNCEMENT_COUNT) {
      throw new ApiError('too_many_announcements', `Run ${runId} has ${MAX_ANNOUNCEMENT_COUNT} announcements`);
    }

    const text = maskSlurs(input.text);
    const insertedRow = await database
      .insertInto('runAnnouncements')
      .values({ id, runId, text, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!insertedRow) throw new ApiError('id_conflict', `id ${id} belongs to an announcement of another run`);

    await sendRunNotification(transaction, runId, {
      recipientIds: await findRecipientIds(database, runId, viewer.id),
      title: `${viewer.displayName} · Run at ${run.court.name}`,
      body: text,
      actorId: viewer.id,
    });
  });
}
