import { getOppositeSide, getWinningSide, SIDES, type Score, type Side } from './score';

export const ABSENT_SIDES = [...SIDES, 'both'] as const;
export const GAME_STATUSES = ['waiting', 'ready', 'walkover', 'completed'] as const;

export type AbsentSide = (typeof ABSENT_SIDES)[number];

/** A `bye` will never hold an entrant. An `undecided` slot waits for the result of an earlier game. */
export type BracketSlot =
  { kind: 'entrant'; entrantId: string; seed: number } | { kind: 'bye' } | { kind: 'undecided' };

export type GameResult = { kind: 'score'; score: Score } | { kind: 'forfeit'; absentSide: AbsentSide };

export interface GamePosition {
  roundIndex: number;
  gameIndex: number;
}

export interface RecordedResult extends GamePosition {
  result: GameResult;
}

export interface BracketGame extends GamePosition {
  slotA: BracketSlot;
  slotB: BracketSlot;
  /**
   * - `waiting`: a slot is undecided.
   * - `ready`: two entrants and no result.
   * - `walkover`: a slot is a bye, so the other slot advances without a result.
   * - `completed`: two entrants and a result.
   */
  status: (typeof GAME_STATUSES)[number];
  result: GameResult | null;
  /** Null until the game is decided, and when no entrant advances. */
  winnerSide: Side | null;
}

/** The rounds from first to final. The winners of games 2n and 2n + 1 meet in game n of the next round. */
export type Bracket = BracketGame[][];

export type ResultRefusalReason = 'not_found' | 'game_not_ready' | 'result_locked' | 'game_tied';

export const MIN_ENTRANT_COUNT = 2;

/** Lists the seeds by first-round slot, so that the best seeds meet as late as possible: 1, 8, 4, 5, 2, 7, 3, 6. */
function getSeedOrder(slotCount: number): number[] {
  if (slotCount === 1) return [1];
  return getSeedOrder(slotCount / 2).flatMap((seed) => [seed, slotCount + 1 - seed]);
}

function createFirstRoundSlots(entrantIds: string[]): BracketSlot[] {
  const slotCount = 2 ** Math.ceil(Math.log2(entrantIds.length));
  return getSeedOrder(slotCount).map((seed) => {
    const entrantId = entrantIds[seed - 1];
    return entrantId === undefined ? { kind: 'bye' } : { kind: 'entrant', entrantId, seed };
  });
}

function getResultWinnerSide(result: GameResult): Side | null {
  if (result.kind === 'score') return getWinningSide(result.score);
  return result.absentSide === 'both' ? null : getOppositeSide(result.absentSide);
}

function getGameOutcome(
  slotA: BracketSlot,
  slotB: BracketSlot,
  result: GameResult | undefined,
): Pick<BracketGame, 'status' | 'result' | 'winnerSide'> {
  const noOutcome = { result: null, winnerSide: null };
  if (slotA.kind === 'undecided' || slotB.kind === 'undecided') return { ...noOutcome, status: 'waiting' };
  if (slotA.kind === 'bye' && slotB.kind === 'bye') return { ...noOutcome, status: 'walkover' };
  if (slotB.kind === 'bye') return { status: 'walkover', result: null, winnerSide: 'a' };
  if (slotA.kind === 'bye') return { status: 'walkover', result: null, winnerSide: 'b' };
  if (!result) return { ...noOutcome, status: 'ready' };
  return { status: 'completed', result, winnerSide: getResultWinnerSide(result) };
}

export function getSlot(game: BracketGame, side: Side): BracketSlot {
  return side === 'a' ? game.slotA : game.slotB;
}

/** What the game passes to the next round. A decided game without a winner passes on a bye. */
function getAdvancingSlot(game: BracketGame): BracketSlot {
  if (game.status === 'waiting' || game.status === 'ready') return { kind: 'undecided' };
  return game.winnerSide ? getSlot(game, game.winnerSide) : { kind: 'bye' };
}

export function isSamePosition(first: GamePosition, second: GamePosition): boolean {
  return first.roundIndex === second.roundIndex && first.gameIndex === second.gameIndex;
}

function buildRound(roundIndex: number, slots: BracketSlot[], results: RecordedResult[]): BracketGame[] {
  const games: BracketGame[] = [];
  for (let gameIndex = 0; gameIndex < slots.length / 2; gameIndex++) {
    // The slot count is a power of two, so every game has both slots.
    const [slotA, slotB] = slots.slice(2 * gameIndex) as [BracketSlot, BracketSlot];
    const position = { roundIndex, gameIndex };
    const result = results.find((recorded) => isSamePosition(recorded, position))?.result;
    games.push({ ...position, slotA, slotB, ...getGameOutcome(slotA, slotB, result) });
  }
  return games;
}

/**
 * Derives the smallest bracket that fits `entrantIds`, which are in seed order. Advancement is never stored, so a
 * corrected result cannot leave its former winner in a later round.
 */
export function buildBracket(entrantIds: string[], results: RecordedResult[]): Bracket {
  if (entrantIds.length < MIN_ENTRANT_COUNT) {
    throw new RangeError(`entrantIds must have at least ${MIN_ENTRANT_COUNT} items, received ${entrantIds.length}`);
  }
  const bracket: Bracket = [];
  let slots = createFirstRoundSlots(entrantIds);
  while (slots.length > 1) {
    const round = buildRound(bracket.length, slots, results);
    bracket.push(round);
    slots = round.map(getAdvancingSlot);
  }
  return bracket;
}

/** Undecided until the bracket is finished. A bye means that it finished without a champion. */
export function getChampionSlot(bracket: Bracket): BracketSlot {
  const finalGame = bracket.at(-1)?.[0];
  return finalGame ? getAdvancingSlot(finalGame) : { kind: 'undecided' };
}

export function getGameEntrantIds({ slotA, slotB }: BracketGame): string[] {
  return [slotA, slotB].flatMap((slot) => (slot.kind === 'entrant' ? [slot.entrantId] : []));
}

/** Earliest round first. */
export function getReadyGames(bracket: Bracket): BracketGame[] {
  return bracket.flat().filter((game) => game.status === 'ready');
}

/** The rounds through which the entrant has advanced, by a win or a walkover. */
export function countAdvancements(bracket: Bracket, entrantId: string): number {
  const advancingSlots = bracket.flat().map(getAdvancingSlot);
  return advancingSlots.filter((slot) => slot.kind === 'entrant' && slot.entrantId === entrantId).length;
}

export function hasAnyResult(bracket: Bracket): boolean {
  return bracket.flat().some((game) => game.result !== null);
}

/** Checks every later game on the path to the final, because the next game can be a walkover, which has no result. */
export function isResultLocked(bracket: Bracket, { roundIndex, gameIndex }: GamePosition): boolean {
  return bracket
    .slice(roundIndex + 1)
    .some((round, offset) => round[Math.floor(gameIndex / 2 ** (offset + 1))]?.status === 'completed');
}

/** Returns null if the result may be recorded, as the game's first result or as a correction. */
export function getResultRefusalReason(bracket: Bracket, recorded: RecordedResult): ResultRefusalReason | null {
  const { roundIndex, gameIndex, result } = recorded;
  const game = bracket[roundIndex]?.[gameIndex];
  if (!game) return 'not_found';
  if (game.status === 'waiting' || game.status === 'walkover') return 'game_not_ready';
  if (isResultLocked(bracket, recorded)) return 'result_locked';
  return result.kind === 'score' && result.score.a === result.score.b ? 'game_tied' : null;
}
