import { getGameEntrantIds, getReadyGames, type Bracket, type BracketGame } from '@streetball/core/rules/bracket';
import { getGameName } from '@streetball/core/rules/bracket-labels';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';
import { findEntry, getEnteredPlayerIds, type TournamentState } from './tournament-state';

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

export function getPlayerIds(tournament: TournamentState, entrantIds: string[]): string[] {
  return entrantIds.flatMap((entrantId) => findEntry(tournament, entrantId)?.playerIds ?? []);
}

function getPairingKey(game: BracketGame): string {
  return getGameEntrantIds(game).sort().join();
}

/** Notifies both sides of each ready game whose pairing is not in `previousBracket`. */
export async function notifyReadyGames(
  transaction: TransactionContext,
  tournament: TournamentState,
  previousBracket: Bracket,
): Promise<void> {
  const previousKeys = previousBracket.flat().map(getPairingKey);
  for (const game of getReadyGames(tournament.bracket)) {
    if (previousKeys.includes(getPairingKey(game))) continue;
    const gameName = getGameName(game.roundIndex, tournament.bracket.length);
    const body = `Your game is ready: ${gameName} at ${tournament.court.name}.`;
    await notifyPlayers(transaction, tournament, getPlayerIds(tournament, getGameEntrantIds(game)), body);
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
