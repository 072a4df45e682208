import type { HeadToHead } from '@streetball/core/contract/ratings';

/** "18–9" */
export function formatRecord({ winCount, lossCount }: HeadToHead): string {
  return `${winCount}–${lossCount}`;
}

/** "+23" or "−12". */
export function formatDelta(delta: number): string {
  return delta < 0 ? `−${-delta}` : `+${delta}`;
}
