import type { CourtOutcome, Match } from '@streetball/core/contract/matches';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { DELETED_PLAYER_NAME } from '@streetball/core/rules/display-name';
import { isMatchClosed, isMatchUnstarted } from '@streetball/core/rules/matches';
import { getOppositeSide, type Side } from '@streetball/core/rules/score';
import { getCorrectionDeadline, getSubmissionRefusalReason } from '@streetball/core/rules/score-confirmation';
import type { QueryContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { getCourtLeaderboard } from '../ratings/court-leaderboard';
import { getRoster } from '../teams/roster-queries';
import { createMatchNotFoundError, getMatchRecord, type MatchRecord } from './match-records';
import { loadHeadToHeads } from './match-statistics';
import { mapMatchSummary } from './match-summaries';
import { isMatchVisible } from './match-visibility';
import { findLineupSide, findRepresentedSide } from './participants';

async function findCourtOutcome(
  context: QueryContext,
  viewer: Viewer,
  match: MatchRecord,
): Promise<CourtOutcome | null> {
  const result = await context.database
    .selectFrom('courtResults')
    .innerJoin('matchPlayers', (join) =>
      join
        .onRef('matchPlayers.matchId', '=', 'courtResults.matchId')
        .onRef('matchPlayers.userId', '=', 'courtResults.userId'),
    )
    .select(['points', 'hasSeenResult'])
    .where('courtResults.matchId', '=', match.id)
    .where('courtResults.userId', '=', viewer.id)
    .executeTakeFirst();
  if (!result) return null;
  const { crownHolder, viewerStanding, crownGap } = await getCourtLeaderboard(context, viewer, match.courtId);
  const hasTakenCrown = match.crownWinnerId === viewer.id;
  return {
    crownHolder,
    viewerStanding,
    crownGap,
    points: result.points,
    hasTakenCrown,
    isUnseen: !result.hasSeenResult,
  };
}

async function findLineupCandidates(context: QueryContext, match: MatchRecord, side: Side): Promise<PlayerSummary[]> {
  if (match.format === '1v1' || !isMatchUnstarted(match, context.now)) return [];
  const roster = await getRoster(context, match.sides[side].competitor.id);
  return roster.members.map(({ id, displayName }) => ({ id, displayName }));
}

/** False when the opponent is a deleted player or an archived team. */
function isOpponentActive(match: MatchRecord, side: Side): boolean {
  const { competitor, representativeId } = match.sides[getOppositeSide(side)];
  return competitor.kind === 'player' ? competitor.name !== DELETED_PLAYER_NAME : representativeId !== null;
}

export async function getMatch(context: QueryContext, viewer: Viewer, matchId: string): Promise<Match> {
  const { database, now } = context;
  const match = await getMatchRecord(database, matchId);
  const summary = mapMatchSummary(match, viewer, now);
  const side = findRepresentedSide(match, viewer.id);
  const isParticipant = summary.viewerSide !== null;
  // The error is that of an unknown id, so that it does not reveal an age.
  if (!isParticipant && !(await isMatchVisible(context, viewer, matchId))) throw createMatchNotFoundError(matchId);
  const isUnstarted = isMatchUnstarted(match, now);
  const { proposedStartAt, proposingSide } = match;
  const getHeadToHead = await loadHeadToHeads(database, match.format, match.competitorIdA);

  return {
    ...summary,
    channelId: isParticipant ? match.channelId : null,
    isRepresentative: side !== null,
    isUnstarted,
    canWithdraw: isUnstarted && match.format === '3v3' && findLineupSide(match, viewer.id) !== null,
    canRematch: side !== null && isMatchClosed(match.status) && isOpponentActive(match, side),
    submissionRefusalReason: side ? getSubmissionRefusalReason(match, side, now) : 'forbidden',
    correctionDeadlineAt: (side && getCorrectionDeadline(match, side)?.toISOString()) ?? null,
    proposal:
      isParticipant && isUnstarted && proposedStartAt && proposingSide
        ? { startsAt: proposedStartAt.toISOString(), side: proposingSide }
        : null,
    lineupCandidates: side ? await findLineupCandidates(context, match, side) : [],
    headToHead: getHeadToHead(match.competitorIdB),
    confirmationMethod: match.confirmationMethod,
    courtOutcome: match.status === 'confirmed' ? await findCourtOutcome(context, viewer, match) : null,
  };
}
