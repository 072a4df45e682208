import { ApiError } from '@streetball/core/contract/api-error';
import { SIDES, type Side } from '@streetball/core/rules/score';
import type { MatchRecord } from './match-records';

export function getLineupIds(match: MatchRecord, side: Side): string[] {
  return match.sides[side].players.map((player) => player.id);
}

/** The lineup and the representative, who need not be in it. */
export function getSideParticipantIds(match: MatchRecord, side: Side): string[] {
  const { representativeId } = match.sides[side];
  return [...new Set([...getLineupIds(match, side), ...(representativeId ? [representativeId] : [])])];
}

export function getParticipantIds(match: MatchRecord): string[] {
  return SIDES.flatMap((side) => getSideParticipantIds(match, side));
}

export function findLineupSide(match: MatchRecord, userId: string): Side | null {
  return SIDES.find((side) => getLineupIds(match, side).includes(userId)) ?? null;
}

export function findRepresentedSide(match: MatchRecord, userId: string): Side | null {
  return SIDES.find((side) => match.sides[side].representativeId === userId) ?? null;
}

export function getRepresentedSide(match: MatchRecord, userId: string): Side {
  const side = findRepresentedSide(match, userId);
  if (!side) throw new ApiError('forbidden', `Only a side's player or captain may act in match ${match.id}`);
  return side;
}
