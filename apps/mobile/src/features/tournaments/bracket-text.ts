import type { Tournament } from '@streetball/core/contract/tournaments';
import { getSlot, type BracketGame } from '@streetball/core/rules/bracket';
import { getGameName } from '@streetball/core/rules/bracket-labels';
import { formatScore, getOppositeSide, SIDES, type Side } from '@streetball/core/rules/score';

/** The entrant's name, "Bye", or the earlier game that decides the slot. */
export function getSlotName(tournament: Tournament, game: BracketGame, side: Side): string {
  const slot = getSlot(game, side);
  if (slot.kind === 'bye') return 'Bye';
  if (slot.kind === 'entrant') return tournament.entrants.find(({ id }) => id === slot.entrantId)?.name ?? '';
  const earlierGame = tournament.bracket[game.roundIndex - 1]?.[2 * game.gameIndex + SIDES.indexOf(side)];
  if (earlierGame?.slotA.kind !== 'entrant' || earlierGame.slotB.kind !== 'entrant') return 'To be decided';
  return `Winner of ${earlierGame.slotA.seed} v ${earlierGame.slotB.seed}`;
}

export function describePairing(tournament: Tournament, game: BracketGame): string {
  return SIDES.map((side) => getSlotName(tournament, game, side)).join(' vs ');
}

/** "Beat KO 21–18". Null for a game that nobody has won. */
export function describeWin(tournament: Tournament, game: BracketGame): string | null {
  const { winnerSide, result } = game;
  if (!winnerSide) return null;
  if (!result) return game.roundIndex === 0 ? 'Advanced on a bye' : 'Won by walkover';
  const loserName = getSlotName(tournament, game, getOppositeSide(winnerSide));
  return `Beat ${loserName} ${result.kind === 'score' ? formatScore(result.score, winnerSide) : 'by forfeit'}`;
}

/** The whole game in one sentence, for a screen reader. */
export function describeGame(tournament: Tournament, game: BracketGame): string {
  const heading = `${getGameName(game.roundIndex, tournament.bracket.length)}: ${describePairing(tournament, game)}`;
  if (game.status === 'ready') return `${heading}. Ready to play`;
  if (game.winnerSide)
    return `${heading}. ${getSlotName(tournament, game, game.winnerSide)}: ${describeWin(tournament, game)}`;
  return game.result ? `${heading}. Neither showed` : heading;
}
