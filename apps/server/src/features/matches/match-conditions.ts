import type { Competitor } from '@streetball/core/contract/ratings';
import type { Format } from '@streetball/core/rules/rating';
import { sql, type RawBuilder } from 'kysely';

/** Holds for a match in which the player (1v1) or the team (3v3) is a side. */
export function buildCompetitorSql(format: Format, competitorId: string): RawBuilder<boolean> {
  return sql`(matches.format = ${format} and (competitor_id_a = ${competitorId} or competitor_id_b = ${competitorId}))`;
}

/** Holds for a team's matches, or for those of either format that have the player in a lineup. */
export function buildPlayedBySql(kind: Competitor['kind'], id: string): RawBuilder<boolean> {
  if (kind === 'team') return buildCompetitorSql('3v3', id);
  return sql`matches.id in (select match_id from match_players where user_id = ${id})`;
}

/** Holds for a match that has the player in a lineup or as a captain. */
export function buildParticipantSql(userId: string): RawBuilder<boolean> {
  return sql`matches.id in (
    select match_id from match_players where user_id = ${userId}
    union
    select team_matches.id from teams
    join matches as team_matches on team_matches.competitor_id_a = teams.id or team_matches.competitor_id_b = teams.id
    where teams.captain_id = ${userId} and teams.archived_at is null and team_matches.format = '3v3'
  )`;
}

/** Holds unless the match would show an outsider where an under-16 plays, which a corrected birth date can cause. */
export function buildListableSql(viewerId: string, now: Date): RawBuilder<boolean> {
  return sql`(
    select coalesce(bool_or(users.id = ${viewerId}) or bool_and(users.sixteenth_birthday_at <= ${now}), true)
    from match_players join users on users.id = match_players.user_id
    where match_players.match_id = matches.id
  )`;
}
