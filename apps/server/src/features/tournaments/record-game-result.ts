import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Tournament } from '@streetball/core/contract/tournaments';
import {
  getChampionSlot,
  getResultRefusalReason,
  isResultLocked,
  type GamePosition,
  type ResultRefusalReason,
} from '@streetball/core/rules/bracket';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { deleteResult, replaceResult } from './results';
import { assertNotCancelled, changeOwnTournament } from './tournament-lock';
import { notifyResultChange } from './tournament-notifications';
import { getEntrantPlayerIds, getTournamentState, type TournamentState } from './tournament-state';

const REFUSAL_CAUSES: Record<ResultRefusalReason, string> = {
  not_found: 'is not in the bracket',
  game_not_ready: 'does not have two entrants',
  result_locked: 'cannot change, because a later game has a result',
  game_tied: 'must have a score.a that differs from score.b',
};

function createRefusal(reason: ResultRefusalReason, { roundIndex, gameIndex }: GamePosition): ApiError {
  return new ApiError(reason, `The game at roundIndex ${roundIndex}, gameIndex ${gameIndex} ${REFUSAL_CAUSES[reason]}`);
}

/** A title appears on the page of its entrant and of each of the entrant's players. */
function publishTitleChange(transaction: TransactionContext, tournament: TournamentState, entrantId: string): void {
  for (const playerId of getEntrantPlayerIds(tournament, [entrantId])) transaction.publishChange(`player:${playerId}`);
  if (tournament.format === '3v3') transaction.publishChange(`team:${entrantId}`);
}

/** Derives the status and champion from the results. A correction can therefore reopen a finished tournament. */
async function applyResultChange(transaction: TransactionContext, previous: TournamentState): Promise<void> {
  const { database } = transaction;
  const { bracket } = await getTournamentState(database, previous.id);
  const championSlot = getChampionSlot(bracket);
  const championId = championSlot.kind === 'entrant' ? championSlot.entrantId : null;
  const status = championSlot.kind === 'undecided' ? 'live' : 'finished';
  await database.updateTable('tournaments').set({ status, championId }).where('id', '=', previous.id).execute();
  await notifyResultChange(transaction, { ...previous, bracket, status, championId }, previous);
  if (championId === previous.championId) return;
  if (previous.championId) publishTitleChange(transaction, previous, previous.championId);
  if (championId) publishTitleChange(transaction, previous, championId);
}

export function recordGameResult(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, ...recorded }: RouteParsedInput<'recordGameResult'>,
): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, tournament) => {
    assertNotCancelled(tournament);
    const reason = getResultRefusalReason(tournament.bracket, recorded);
    if (reason) throw createRefusal(reason, recorded);
    await replaceResult(transaction.database, tournamentId, recorded);
    await applyResultChange(transaction, tournament);
  });
}

export function clearGameResult(
  context: ServerContext,
  viewer: Viewer,
  { tournamentId, ...position }: RouteParsedInput<'clearGameResult'>,
): Promise<Tournament> {
  return changeOwnTournament(context, viewer, tournamentId, async (transaction, tournament) => {
    assertNotCancelled(tournament);
    if (!tournament.bracket[position.roundIndex]?.[position.gameIndex]) throw createRefusal('not_found', position);
    if (isResultLocked(tournament.bracket, position)) throw createRefusal('result_locked', position);
    await deleteResult(transaction.database, tournamentId, position);
    await applyResultChange(transaction, tournament);
  });
}
