import { formatCourtTime } from '@streetball/core/rules/court-time';
import { formatScore, getOppositeSide, SIDES, type Side } from '@streetball/core/rules/score';
import type { Claim } from '@streetball/core/rules/score-confirmation';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { createNotifications } from '../notifications/create-notifications';
import type { MatchRecord } from './match-records';
import { getSideParticipantIds } from './participants';

/** A text may name the opponent of the notified side, and no other player. */
interface MatchNotification {
  title: string;
  body: string;
  expiresAt?: Date;
}

export function getOpponentName(match: MatchRecord, side: Side): string {
  return match.sides[getOppositeSide(side)].competitor.name;
}

export function formatMatchTime(match: MatchRecord, time: Date): string {
  return formatCourtTime(time, match.court.timeZone);
}

/** Completes the sentence "The opponent says …" for a reader on `side`. */
export function describeClaim(claim: Claim, side: Side): string {
  if (claim === 'not_played') return 'you didn’t play';
  return `you ${claim[side] > claim[getOppositeSide(side)] ? 'won' : 'lost'} ${formatScore(claim, side)}`;
}

export async function notifyPlayers(
  transaction: TransactionContext,
  match: MatchRecord,
  { side, recipientIds }: { side: Side; recipientIds: string[] },
  notification: MatchNotification,
): Promise<void> {
  await createNotifications(transaction, {
    ...notification,
    recipientIds,
    category: 'ranked',
    target: { type: 'match', id: match.id },
    actorId: match.format === '1v1' ? match.sides[getOppositeSide(side)].competitor.id : undefined,
  });
}

/** Notifies the player or captain who must act for `side`. */
export function notifyRepresentative(
  transaction: TransactionContext,
  match: MatchRecord,
  side: Side,
  notification: MatchNotification,
): Promise<void> {
  const { representativeId } = match.sides[side];
  const recipientIds = representativeId ? [representativeId] : [];
  return notifyPlayers(transaction, match, { side, recipientIds }, notification);
}

/** Notifies both lineups and both representatives, except the user whose request caused the event. */
export async function notifyParticipants(
  transaction: TransactionContext,
  match: MatchRecord,
  getNotification: (side: Side) => MatchNotification,
  actingUserId?: string,
): Promise<void> {
  for (const side of SIDES) {
    const recipientIds = getSideParticipantIds(match, side).filter((id) => id !== actingUserId);
    await notifyPlayers(transaction, match, { side, recipientIds }, getNotification(side));
  }
}

export function notifyNamedPlayers(
  transaction: TransactionContext,
  match: MatchRecord,
  side: Side,
  playerIds: string[],
): Promise<void> {
  const { competitor, representativeId } = match.sides[side];
  return notifyPlayers(
    transaction,
    match,
    { side, recipientIds: playerIds.filter((id) => id !== representativeId) },
    {
      title: `You’re playing for ${competitor.name}`,
      body: `vs ${getOpponentName(match, side)} at ${match.court.name}, ${formatMatchTime(match, match.scheduledAt)}.`,
    },
  );
}
