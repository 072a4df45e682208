/** Indexed by the number of rounds that follow. */
const ROUND_LABELS = [
  { round: 'Final', game: 'Final', short: 'Final' },
  { round: 'Semi-finals', game: 'Semi-final', short: 'Semis' },
  { round: 'Quarter-finals', game: 'Quarter-final', short: 'Quarters' },
];
const FIRST_ROUND_LABEL = 'First round';

export function getRoundName(roundIndex: number, roundCount: number): string {
  return ROUND_LABELS[roundCount - 1 - roundIndex]?.round ?? FIRST_ROUND_LABEL;
}

/** Names one game of a round: "Semi-final". */
export function getGameName(roundIndex: number, roundCount: number): string {
  return ROUND_LABELS[roundCount - 1 - roundIndex]?.game ?? FIRST_ROUND_LABEL;
}

export function getShortRoundName(roundIndex: number, roundCount: number): string {
  return ROUND_LABELS[roundCount - 1 - roundIndex]?.short ?? FIRST_ROUND_LABEL;
}
