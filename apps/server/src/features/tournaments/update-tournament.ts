import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import type { ServerContext } from '../../infrastructure/context';
import { assertAcceptableName } from '../../infrastructure/profanity';
import type { Viewer } from '../../infrastructure/session';
import { assertTournamentStartTime } from './start-time';
import { assertRegistrationOpen, changeOwnTournament } from './tournament-lock';
import { notifyEntrants } from './tournament-notifications';

export function updateTournament(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, name, size, ...input }: RouteParsedInput<'updateTournament'>,
): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, tournament) => {
    const { database, now } = transaction;
    assertRegistrationOpen(tournament, now);
    assertAcceptableName(name);
    const entrantCount = tournament.entries.length;
    if (size < entrantCount) {
      throw new ApiError('size_below_entrant_count', `size must be at least ${entrantCount}, received ${size}`);
    }
    const startsAt = new Date(input.startsAt);
    if (startsAt.getTime() !== tournament.startsAt.getTime()) {
      assertTournamentStartTime(startsAt, now);
      await notifyEntrants(
        transaction,
        { ...tournament, name },
        'The start time changed. Check that it still works for you.',
      );
    }
    await database.updateTable('tournaments').set({ name, size, startsAt }).where('id', '=', tournamentId).execute();
  });
}
