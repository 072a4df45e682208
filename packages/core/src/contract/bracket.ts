import * as v from 'valibot';
import { ABSENT_SIDES, GAME_STATUSES } from '../rules/bracket';
import { MAX_SCORE, SIDES } from '../rules/score';
import { createIntegerSchema, idSchema } from './fields';

const MAX_ROUND_INDEX = 3;
const MAX_GAME_INDEX = 7;

const pointsSchema = createIntegerSchema(0, MAX_SCORE);

export const gamePositionEntries = {
  roundIndex: createIntegerSchema(0, MAX_ROUND_INDEX),
  gameIndex: createIntegerSchema(0, MAX_GAME_INDEX),
};

/** A tie passes this schema, so that the server can refuse it with its own error code. */
export const gameResultSchema = v.variant('kind', [
  v.object({ kind: v.literal('score'), score: v.object({ a: pointsSchema, b: pointsSchema }) }),
  v.object({ kind: v.literal('forfeit'), absentSide: v.picklist(ABSENT_SIDES) }),
]);

const slotSchema = v.variant('kind', [
  v.object({ kind: v.literal('entrant'), entrantId: idSchema, seed: v.number() }),
  v.object({ kind: v.literal('bye') }),
  v.object({ kind: v.literal('undecided') }),
]);

/** The wire form of `Bracket`. */
export const bracketSchema = v.array(
  v.array(
    v.object({
      ...gamePositionEntries,
      slotA: slotSchema,
      slotB: slotSchema,
      status: v.picklist(GAME_STATUSES),
      result: v.nullable(gameResultSchema),
      winnerSide: v.nullable(v.picklist(SIDES)),
    }),
  ),
);
