import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import { calculateReminderTime } from '@streetball/core/rules/runs';
import type { ServerContext } from '../../infrastructure/context';
import { maskSlurs } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { findRunGuestIds } from './run-audience';
import { assertRunActive, assertRunHost, changeRun } from './run-lock';
import { sendRunNotification } from './run-notifications';
import { findRunPlayerIds } from './run-players';
import { promoteWaitlistedPlayers } from './run-waitlist';
import { assertRunStartTime } from './start-time';

export function updateRun(
  context: ServerContext,
  viewer: Viewer,
  { runId, playerCap, ...input }: RouteParsedInput<'updateRun'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    const { database, now } = transaction;
    assertRunHost(run);
    assertRunActive(run);
    const startsAt = new Date(input.startsAt);
    const isRescheduled = startsAt.toISOString() !== run.startsAt;
    if (isRescheduled) assertRunStartTime(startsAt, now);
    if (playerCap < run.playerCount) {
      throw new ApiError(
        'cap_below_player_count',
        `playerCap must be at least ${run.playerCount}, received ${playerCap}`,
      );
    }

    const note = maskSlurs(input.note);
    const previous = await database.selectFrom('runs').select('note').where('id', '=', runId).executeTakeFirstOrThrow();
    const schedule = isRescheduled ? { startsAt, reminderDueAt: calculateReminderTime(startsAt, now) } : {};
    await database
      .updateTable('runs')
      .set({ playerCap, note, ...schedule })
      .where('id', '=', runId)
      .execute();

    if (isRescheduled) {
      const recipientIds = await findRunGuestIds(database, { id: runId, hostId: viewer.id });
      await sendRunNotification(transaction, runId, { recipientIds, title: 'Your run has a new time' });
    } else if (note !== previous.note || playerCap !== run.playerCap) {
      await sendRunNotification(transaction, runId, {
        recipientIds: await findRunPlayerIds(database, runId, { excludedId: viewer.id }),
        title: note === previous.note ? `Your run now takes ${playerCap} players` : 'The host updated your run',
      });
    }
    await promoteWaitlistedPlayers(transaction, runId);
  });
}
