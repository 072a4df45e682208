import { ApiError } from '@streetball/core/contract/api-error';
import type { Match } from '@streetball/core/contract/matches';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { getProposalRefusalReason, MAX_PROPOSAL_LEAD_DAY_COUNT } from '@streetball/core/rules/matches';
import { getOppositeSide } from '@streetball/core/rules/score';
import { isEqual } from 'date-fns/isEqual';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { addSystemMessage } from '../chat/channels';
import { assertMatchUnstarted, changeMatch, updateMatch } from './match-lock';
import { formatMatchTime, getOpponentName, notifyParticipants, notifyRepresentative } from './match-notifications';
import { getScheduledTimers, NO_PROPOSAL } from './match-timers';
import { getRepresentedSide } from './participants';

function assertProposedTime(startsAt: Date, scheduledAt: Date, now: Date): void {
  const reason = getProposalRefusalReason(startsAt, scheduledAt, now);
  if (!reason) return;
  const requirement =
    reason === 'proposal_unchanged'
      ? 'differ from scheduledAt'
      : `be after now and within ${MAX_PROPOSAL_LEAD_DAY_COUNT} days`;
  throw new ApiError(reason, `startsAt must ${requirement}, received ${startsAt.toISOString()}`);
}

export function proposeMatchTime(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'proposeMatchTime'>,
): Promise<Match> {
  return changeMatch(context, viewer, input.matchId, async (transaction, match) => {
    const startsAt = new Date(input.startsAt);
    const side = getRepresentedSide(match, viewer.id);
    assertMatchUnstarted(match, transaction.now);
    assertProposedTime(startsAt, match.scheduledAt, transaction.now);
    if (match.proposingSide === side && match.proposedStartAt && isEqual(startsAt, match.proposedStartAt)) return;

    await updateMatch(transaction, match, { proposedStartAt: startsAt, proposingSide: side });
    const time = formatMatchTime(match, startsAt);
    await addSystemMessage(transaction, match.channelId, { text: `proposed ${time}`, actorId: viewer.id });
    const oppositeSide = getOppositeSide(side);
    await notifyRepresentative(transaction, match, oppositeSide, {
      title: 'New time proposed',
      body: `${getOpponentName(match, oppositeSide)} wants to play ${time} instead.`,
      expiresAt: match.scheduledAt,
    });
  });
}

/** The request repeats the proposed time, so that a proposal replaced meanwhile is not accepted unseen. */
export function acceptMatchTime(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'acceptMatchTime'>,
): Promise<Match> {
  return changeMatch(context, viewer, input.matchId, async (transaction, match) => {
    const startsAt = new Date(input.startsAt);
    const side = getRepresentedSide(match, viewer.id);
    assertMatchUnstarted(match, transaction.now);
    if (isEqual(startsAt, match.scheduledAt)) return;
    if (match.proposingSide !== getOppositeSide(side) || match.proposedStartAt?.getTime() !== startsAt.getTime()) {
      throw new ApiError('proposal_changed', `The other side has no proposal for ${input.startsAt}`);
    }
    assertProposedTime(startsAt, match.scheduledAt, transaction.now);

    const timers = getScheduledTimers(startsAt, transaction.now);
    await updateMatch(transaction, match, { scheduledAt: startsAt, ...timers, ...NO_PROPOSAL });
    const time = formatMatchTime(match, startsAt);
    await addSystemMessage(transaction, match.channelId, { text: `accepted ${time}`, actorId: viewer.id });
    await notifyParticipants(
      transaction,
      match,
      (notifiedSide) => ({
        title: `Match vs ${getOpponentName(match, notifiedSide)} moved`,
        body: `It’s now ${time}, at ${match.court.name}.`,
      }),
      viewer.id,
    );
  });
}

/** Withdraws the viewer's own proposal, or declines the other side's. */
export function discardMatchProposal(context: ServerContext, viewer: Viewer, matchId: string): Promise<Match> {
  return changeMatch(context, viewer, matchId, async (transaction, match) => {
    const side = getRepresentedSide(match, viewer.id);
    assertMatchUnstarted(match, transaction.now);
    const { proposingSide } = match;
    if (!proposingSide) return;

    await updateMatch(transaction, match, NO_PROPOSAL);
    const text = `${proposingSide === side ? 'withdrew' : 'declined'} the new time`;
    await addSystemMessage(transaction, match.channelId, { text, actorId: viewer.id });
    if (proposingSide === side) return;
    await notifyRepresentative(transaction, match, proposingSide, {
      title: `${getOpponentName(match, proposingSide)} declined the new time`,
      body: `The match stays on ${formatMatchTime(match, match.scheduledAt)}.`,
    });
  });
}
