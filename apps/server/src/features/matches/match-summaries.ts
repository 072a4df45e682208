import type { MatchSummary } from '@streetball/core/contract/matches';
import { isMatchClosed, isMatchLive, isMatchUnstarted, type MatchAction } from '@streetball/core/rules/matches';
import { getOppositeSide, mapSides, type Side } from '@streetball/core/rules/score';
import { LINEUP_SIZE } from '@streetball/core/rules/teams';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { findMatchRecords, type MatchQuery, type MatchRecord } from './match-records';
import { findLineupSide, findRepresentedSide } from './participants';

function getRequiredAction(match: MatchRecord, side: Side, now: Date): MatchAction | null {
  if (isMatchClosed(match.status)) return null;
  if (match.status === 'disputed') return 'resolve_dispute';
  if (match.status === 'awaiting_confirm') return match.submissions[side] ? null : 'confirm_score';
  if (!isMatchUnstarted(match, now)) return 'enter_score';
  if (match.proposingSide === getOppositeSide(side)) return 'answer_proposal';
  return match.format === '3v3' && match.sides[side].players.length < LINEUP_SIZE ? 'complete_lineup' : null;
}

function getRatingChange(match: MatchRecord, side: Side): MatchSummary['sides'][Side]['ratingChange'] {
  const ratingBefore = side === 'a' ? match.ratingBeforeA : match.ratingBeforeB;
  if (match.status !== 'confirmed' || ratingBefore === null || match.ratingDeltaA === null) return null;
  return { ratingBefore, delta: side === 'a' ? match.ratingDeltaA : -match.ratingDeltaA };
}

export function mapMatchSummary(match: MatchRecord, viewer: Viewer, now: Date): MatchSummary {
  const { id, format, court, status, voidReason } = match;
  const representedSide = findRepresentedSide(match, viewer.id);
  const viewerSide = representedSide ?? findLineupSide(match, viewer.id);
  const canSeeClaims = viewerSide !== null || viewer.isModerator;
  return {
    id,
    format,
    court,
    scheduledAt: match.scheduledAt.toISOString(),
    status,
    isLive: isMatchLive(match, now),
    sides: mapSides((side) => ({
      competitor: match.sides[side].competitor,
      players: match.sides[side].players,
      claim: canSeeClaims ? (match.submissions[side]?.claim ?? null) : null,
      ratingChange: getRatingChange(match, side),
    })),
    viewerSide,
    score: status === 'confirmed' ? match.score : null,
    voidReason,
    deadlineAt: match.deadlineAt?.toISOString() ?? null,
    requiredAction: representedSide && getRequiredAction(match, representedSide, now),
  };
}

export async function findMatchSummaries(
  { database, now }: QueryContext,
  viewer: Viewer,
  narrowQuery: (query: MatchQuery) => MatchQuery,
): Promise<MatchSummary[]> {
  const matches = await findMatchRecords(database, narrowQuery);
  return matches.map((match) => mapMatchSummary(match, viewer, now));
}
