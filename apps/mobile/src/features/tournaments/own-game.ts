import type { Tournament } from '@streetball/core/contract/tournaments';
import { getSlot, type BracketGame } from '@streetball/core/rules/bracket';
import { SIDES, type Side } from '@streetball/core/rules/score';

export function findOwnSide({ ownEntrantId }: Tournament, game: BracketGame): Side | undefined {
  return SIDES.find((side) => {
    const slot = getSlot(game, side);
    return slot.kind === 'entrant' && slot.entrantId === ownEntrantId;
  });
}

/** The furthest game that the viewer has reached. */
export function findOwnGame(tournament: Tournament): BracketGame | undefined {
  return tournament.bracket
    .flat()
    .reverse()
    .find((game) => findOwnSide(tournament, game));
}
