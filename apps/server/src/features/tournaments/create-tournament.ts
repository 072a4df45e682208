import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import { runTransaction } from '../../infrastructure/database/transaction';
import { assertAcceptableName } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { getCourt } from '../courts/court-queries';
import { assertRankedAge } from '../users/viewer';
import { getTournament } from './get-tournament';
import { assertTournamentStartTime } from './start-time';
import { publishTournamentChange } from './tournament-lock';
import { getTournamentState } from './tournament-state';

export function createTournament(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'createTournament'>,
): Promise<Tournament> {
  assertRankedAge(viewer);
  assertAcceptableName(input.name);
  return runTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    const { id: courtId } = await getCourt(database, input.courtId);
    const { numInsertedOrUpdatedRows } = await database
      .insertInto('tournaments')
      .values({ ...input, courtId, startsAt: new Date(input.startsAt), organiserId: viewer.id, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .executeTakeFirstOrThrow();

    const tournament = await getTournamentState(database, input.id);
    if (tournament.organiser.id !== viewer.id) {
      throw new ApiError('id_conflict', `id ${input.id} belongs to another player's tournament`);
    }
    // A retry inserts no row, and succeeds even if its start time is no longer valid.
    if (numInsertedOrUpdatedRows) {
      assertTournamentStartTime(tournament.startsAt, now);
      publishTournamentChange(transaction, tournament);
    }
    return getTournament(transaction, viewer, input.id);
  });
}
