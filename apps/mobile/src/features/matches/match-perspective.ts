import type { MatchSummary } from '@streetball/core/contract/matches';
import { getOppositeSide, SIDES, type Score, type Side } from '@streetball/core/rules/score';
import type { Claim } from '@streetball/core/rules/score-confirmation';

export type MatchSide = MatchSummary['sides'][Side];

interface MatchPerspective {
  side: Side;
  own: MatchSide;
  opponent: MatchSide;
}

/** The side of the player or team `subjectId`, else the viewer's, else side A. It is shown first. */
export function getPerspective({ sides, viewerSide }: MatchSummary, subjectId?: string): MatchPerspective {
  const subjectSide = SIDES.find((side) =>
    [sides[side].competitor, ...sides[side].players].some(({ id }) => id === subjectId),
  );
  const side = subjectSide ?? viewerSide ?? 'a';
  return { side, own: sides[side], opponent: sides[getOppositeSide(side)] };
}

/** "vs DreDay" for a participant, "JayRock vs DreDay" for anyone else. */
export function formatMatchup(match: MatchSummary): string {
  const { own, opponent } = getPerspective(match);
  return `${match.viewerSide ? '' : `${own.competitor.name} `}vs ${opponent.competitor.name}`;
}

export function getClaimedScore(claim: Claim | null): Score | null {
  return claim === 'not_played' ? null : claim;
}
