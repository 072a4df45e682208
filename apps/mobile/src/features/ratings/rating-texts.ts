import type { HeadToHead } from '@streetball/core/contract/ratings';
import type { RatingDeltaRange } from '@streetball/core/rules/rating';

/** "18–9" */
export function formatRecord({ winCount, lossCount }: HeadToHead): string {
  return `${winCount}–${lossCount}`;
}

/** "+23" or "−12". */
export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}

/** "15–22", or "3" when the margin makes no difference. */
export function formatRange({ min, max }: RatingDeltaRange): string {
  return min === max ? String(min) : `${min}–${max}`;
}
