import { UNNAMED_COURT_NAME } from '@streetball/core/rules/court-names';
import { sql, type RawBuilder } from 'kysely';

export function buildSideNameSql(side: 'a' | 'b'): RawBuilder<string> {
  const competitorId = sql.ref(`matches.competitor_id_${side}`);
  return sql<string>`case matches.format
    when '1v1' then (select display_name from users where users.id = ${competitorId})
    else (select name from teams where teams.id = ${competitorId})
  end`;
}

/** Names are read when they are shown, so that no copy of a display name outlives its account. */
export function buildTargetNameSql(table: 'reports' | 'moderationActions'): RawBuilder<string> {
  const targetId = sql.ref(`${table}.targetId`);
  return sql<string>`coalesce(case ${sql.ref(`${table}.targetType`)}
    when 'court' then (select coalesce(name, ${UNNAMED_COURT_NAME}) from courts where courts.id = ${targetId})
    when 'team' then (select name from teams where teams.id = ${targetId})
    when 'match' then (
      select ${buildSideNameSql('a')} || ' vs ' || ${buildSideNameSql('b')} from matches where matches.id = ${targetId}
    )
    else (select display_name from users where users.id = ${sql.ref(`${table}.subjectId`)})
  end, '')`;
}
