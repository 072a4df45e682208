import type { MapArea } from '@streetball/core/contract/court-activity';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { formatCount } from '../../ui/format';
import { formatShortDay, formatTime, getDayOffset } from '../../ui/time';

export interface CourtBadge {
  kind: 'live' | 'run' | 'match' | 'tournament';
  text: string;
}

function countByCourt(items: { court: CourtSummary }[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { court } of items) counts.set(court.id, (counts.get(court.id) ?? 0) + 1);
  return counts;
}

/** Returns the most immediate activity of each court that has any, by court id. */
export function buildCourtBadges(area: MapArea, now: Date): Map<string, CourtBadge> {
  const badges = new Map<string, CourtBadge>();
  const isToday = (instant: string, court: CourtSummary): boolean => getDayOffset(instant, court.timeZone, now) === 0;
  function addBadge(courtId: string, kind: CourtBadge['kind'], text: string): void {
    if (!badges.has(courtId)) badges.set(courtId, { kind, text });
  }

  for (const { courtId, playerCount } of area.presences) addBadge(courtId, 'live', `${playerCount} playing`);
  for (const { court, status } of area.tournaments) if (status === 'live') addBadge(court.id, 'tournament', 'Live');
  for (const { court, isLive, startsAt } of area.runs) {
    if (isLive) addBadge(court.id, 'live', 'Live');
    else if (isToday(startsAt, court)) addBadge(court.id, 'run', formatTime(startsAt, court.timeZone));
  }
  const matchesToday = area.matches.filter((match) => isToday(match.scheduledAt, match.court));
  for (const [courtId, count] of countByCourt(matchesToday)) addBadge(courtId, 'match', `${count} today`);
  for (const { court, startsAt } of area.tournaments) {
    addBadge(court.id, 'tournament', formatShortDay(startsAt, court.timeZone, now));
  }
  for (const { courtId, offerCount } of area.offerCounts) addBadge(courtId, 'match', formatCount(offerCount, 'offer'));
  return badges;
}
