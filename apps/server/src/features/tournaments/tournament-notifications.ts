import {
  countAdvancements,
  getGameEntrantIds,
  getReadyGames,
  type Bracket,
  type BracketGame,
} from '@streetball/core/rules/bracket';
import { getGameName } from '@streetball/core/rules/bracket-labels';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';
import { getEnteredPlayerIds, getEntrantPlayerIds, type TournamentState } from './tournament-state';

/** `body` must name no player, because no actor is recorded. */
export async function notifyPlayers(
  transaction: TransactionContext,
  tournament: TournamentState,
  recipientIds: string[],
  body: string,
): Promise<void> {
  await createNotifications(transaction, {
    recipientIds: [...new Set(recipientIds)],
    category: 'tournaments',
    target: { type: 'tournament', id: tournament.id },
    title: tournament.name,
    body,
  });
}

/** Notifies every entered player except the organiser. */
export function notifyEntrants(
  transaction: TransactionContext,
  tournament: TournamentState,
  body: string,
): Promise<void> {
  const recipientIds = getEnteredPlayerIds(tournament).filter((playerId) => playerId !== tournament.organiser.id);
  return notifyPlayers(transaction, tournament, recipientIds, body);
}

function getPairingKey(game: BracketGame): string {
  return getGameEntrantIds(game).sort().join();
}

/** Notifies both sides of each ready game whose pairing is not in `previousBracket`. */
async function notifyReadyGames(
  transaction: TransactionContext,
  tournament: TournamentState,
  previousBracket: Bracket,
): Promise<void> {
  const previousKeys = previousBracket.flat().map(getPairingKey);
  for (const game of getReadyGames(tournament.bracket)) {
    if (previousKeys.includes(getPairingKey(game))) continue;
    const gameName = getGameName(game.roundIndex, tournament.bracket.length);
    const body = `Your game is ready: ${gameName} at ${tournament.court.name}.`;
    await notifyPlayers(transaction, tournament, getEntrantPlayerIds(tournament, getGameEntrantIds(game)), body);
  }
}

/** Sends each entrant one notification about a new bracket: that their game is ready, or that they have a bye. */
export async function notifySeeding(
  transaction: TransactionContext,
  tournament: TournamentState,
  announcement: string,
): Promise<void> {
  await notifyReadyGames(transaction, tournament, []);
  const playingIds = getReadyGames(tournament.bracket).flatMap(getGameEntrantIds);
  const waitingEntries = tournament.entries.filter((entry) => !playingIds.includes(entry.entrantId));
  const body = `${announcement} You have a bye, and we’ll tell you when your game is ready.`;
  await notifyPlayers(
    transaction,
    tournament,
    waitingEntries.flatMap((entry) => entry.playerIds),
    body,
  );
}

/** Notifies each entrant who lost an advancement, or the title, because a result was corrected or cleared. */
async function notifyRevokedAdvancements(
  transaction: TransactionContext,
  tournament: TournamentState,
  previousBracket: Bracket,
): Promise<void> {
  const recipientIds = tournament.entries
    .filter(
      ({ entrantId }) =>
        countAdvancements(tournament.bracket, entrantId) < countAdvancements(previousBracket, entrantId),
    )
    .flatMap((entry) => entry.playerIds)
    .filter((playerId) => playerId !== tournament.organiser.id);
  await notifyPlayers(transaction, tournament, recipientIds, 'The organiser changed a result. Check where you stand.');
}

/** Sends the notifications that follow from the difference between `previous` and `tournament`. */
export async function notifyResultChange(
  transaction: TransactionContext,
  tournament: TournamentState,
  previous: TournamentState,
): Promise<void> {
  await notifyRevokedAdvancements(transaction, tournament, previous.bracket);
  await notifyReadyGames(transaction, tournament, previous.bracket);

  const { championId, organiser } = tournament;
  const championPlayerIds = championId ? getEntrantPlayerIds(tournament, [championId]) : [];
  if (championId !== previous.championId) {
    await notifyPlayers(transaction, tournament, championPlayerIds, 'You won it all. The title is on your profile.');
  }
  if (tournament.status === 'finished' && previous.status === 'live') {
    const excludedIds = [organiser.id, ...championPlayerIds];
    const recipientIds = getEnteredPlayerIds(tournament).filter((playerId) => !excludedIds.includes(playerId));
    await notifyPlayers(transaction, tournament, recipientIds, 'That’s a wrap. See how the bracket ended.');
  }
}
