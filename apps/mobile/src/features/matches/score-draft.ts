import { getOppositeSide, MAX_SCORE, mapSides, type Score, type Side } from '@streetball/core/rules/score';

const MAX_DIGIT_COUNT = String(MAX_SCORE).length;

export interface ScoreDraft {
  digits: Record<Side, string>;
  activeSide: Side;
  /** True from the selection of a side until its first key, which then overwrites the value. */
  isOverwriting: boolean;
}

export function createScoreDraft(activeSide: Side, score?: Score | null): ScoreDraft {
  return { digits: mapSides((side) => String(score?.[side] ?? '')), activeSide, isOverwriting: true };
}

export function selectDraftSide(draft: ScoreDraft, activeSide: Side): ScoreDraft {
  return { ...draft, activeSide, isOverwriting: true };
}

/** A full value moves the input on to the other side while that one is empty. */
export function appendDraftDigit({ digits, activeSide, isOverwriting }: ScoreDraft, digit: string): ScoreDraft {
  const prefix = isOverwriting || digits[activeSide] === '0' ? '' : digits[activeSide];
  const value = prefix + digit;
  const isFull = value.length === MAX_DIGIT_COUNT;
  const otherSide = getOppositeSide(activeSide);
  return {
    digits: { ...digits, [activeSide]: value },
    activeSide: isFull && digits[otherSide] === '' ? otherSide : activeSide,
    isOverwriting: isFull,
  };
}

/** On an empty side, it deletes from the other one. */
export function deleteDraftDigit({ digits, activeSide }: ScoreDraft): ScoreDraft {
  const otherSide = getOppositeSide(activeSide);
  const side = digits[activeSide] === '' && digits[otherSide] !== '' ? otherSide : activeSide;
  return { digits: { ...digits, [side]: digits[side].slice(0, -1) }, activeSide: side, isOverwriting: false };
}

/** Null until both sides have a value. The result can be a tie. */
export function parseScoreDraft({ digits }: ScoreDraft): Score | null {
  return digits.a === '' || digits.b === '' ? null : mapSides((side) => Number(digits[side]));
}
