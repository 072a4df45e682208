import type { Channel } from '@streetball/core/contract/chat';
import { sql, type RawBuilder } from 'kysely';

/** The player or team that the current `channels` row is named after, from the side of `viewerId`. */
export function buildCounterpartSql(viewerId: string): RawBuilder<Channel['counterpart']> {
  const otherMemberId = sql`(
    select user_id from channel_members as other where other.channel_id = channels.id and other.user_id <> ${viewerId}
  )`;
  // A captain who is not in the lineup belongs to a side through the roster.
  const opponentId = sql`(
    select case
      when exists (select from match_players where match_id = matches.id and user_id = ${viewerId} and side = 'b')
        or exists (
          select from team_members where team_id = competitor_id_b and user_id = ${viewerId} and status = 'active'
        )
      then competitor_id_a else competitor_id_b end
    from matches where matches.id = channels.ref_id
  )`;
  return sql<Channel['counterpart']>`(
    select json_build_object(
      'id', counterpart.id,
      'kind', case when teams.id is null then 'player' else 'team' end,
      'name', coalesce(teams.name, users.display_name)
    )
    from (
      select case channels.kind when 'dm' then ${otherMemberId} when 'team' then channels.ref_id else ${opponentId} end
      -- OFFSET keeps the planner from inlining the subqueries into each join condition.
      offset 0
    ) as counterpart (id)
    left join teams on teams.id = counterpart.id
    left join users on users.id = counterpart.id
  )`;
}
