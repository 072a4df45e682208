import { getSlot, type Bracket, type BracketGame } from '@streetball/core/rules/bracket';
import { getRoundName } from '@streetball/core/rules/bracket-labels';
import { SIDES, type Side } from '@streetball/core/rules/score';

interface SideView {
  name: string;
  seed?: number;
  score?: number;
  isAbsent?: boolean;
  state: 'empty' | 'active' | 'winner' | 'loser';
}

export interface RoundView {
  name: string;
  games: SideView[][];
}

function buildSideView(game: BracketGame, side: Side, namesById: Map<string, string>): SideView {
  const slot = getSlot(game, side);
  if (slot.kind === 'bye') return { name: 'Bye', state: 'empty' };
  if (slot.kind === 'undecided') return { name: 'To be decided', state: 'empty' };

  const name = namesById.get(slot.entrantId);
  if (name === undefined) throw new Error(`namesById has no entry for entrant ${slot.entrantId}`);
  const { result } = game;
  if (!result) return { name, seed: slot.seed, state: 'active' };
  const isWinner = game.winnerSide === side;
  const outcome = result.kind === 'score' ? { score: result.score[side] } : { isAbsent: !isWinner };
  return { name, seed: slot.seed, ...outcome, state: isWinner ? 'winner' : 'loser' };
}

export function buildBracketView(bracket: Bracket, namesById: Map<string, string>): RoundView[] {
  return bracket.map((games, roundIndex) => ({
    name: getRoundName(roundIndex, bracket.length),
    games: games.map((game) => SIDES.map((side) => buildSideView(game, side, namesById))),
  }));
}
