import { ApiError } from '@streetball/core/contract/api-error';
import type { Competitor, Outcome } from '@streetball/core/contract/ratings';
import { INITIAL_RATING, isRatingProvisional, type Format } from '@streetball/core/rules/rating';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { defineStatement, type Placeholders, type Statement } from '../../infrastructure/database/statement';

const RECENT_FORM_LENGTH = 5;

const COMPETITOR_KINDS = { '1v1': 'player', '3v3': 'team' } as const;

/** The players or the teams, as a table with the columns id, name and the home_court_id that others may see. */
export const COMPETITOR_TABLES = {
  '1v1': sql`(
    select id, display_name as name, case when not is_presence_hidden then home_court_id end as home_court_id from users
  )`,
  '3v3': sql`(select id, name, home_court_id from teams)`,
};

/** Holds for a `rating_changes` row that is a win or a loss and has not been reversed. */
export const IS_UNREVERSED_RESULT_SQL = sql<boolean>`not exists (
  select from rating_changes as reversals
  where reversals.match_id = rating_changes.match_id and reversals.kind = 'reversal'
)`;

export interface RatedRow {
  id: string;
  name: string;
  rating: number;
  winCount: number;
  lossCount: number;
}

export function mapRatedRow(format: Format, row: RatedRow): Omit<Competitor, 'recentForm'> {
  const { id, name, rating, winCount, lossCount } = row;
  const kind = COMPETITOR_KINDS[format];
  return { id, kind, name, rating, isProvisional: isRatingProvisional(row), winCount, lossCount };
}

function defineCompetitorStatement(format: Format): Statement<{ ids: string[] }, RatedRow & { outcomes: Outcome[] }> {
  return defineStatement(
    (_, { ids }: Placeholders<{ ids: string[] }>) => sql`
    select competitors.id, competitors.name,
      coalesce(rating, ${INITIAL_RATING}) as rating,
      coalesce(win_count, 0) as win_count,
      coalesce(loss_count, 0) as loss_count,
      array(
        select kind::text from rating_changes
        where format = ${format} and competitor_id = competitors.id and ${IS_UNREVERSED_RESULT_SQL}
        order by id desc limit ${RECENT_FORM_LENGTH}
      ) as outcomes
    from ${COMPETITOR_TABLES[format]} as competitors
    left join ratings on ratings.format = ${format} and ratings.competitor_id = competitors.id
    where competitors.id = any(${ids}::uuid[])
  `,
  );
}

const COMPETITOR_STATEMENTS = { '1v1': defineCompetitorStatement('1v1'), '3v3': defineCompetitorStatement('3v3') };

/** Keyed by id. Deleted players and archived teams are included; an unknown id is absent. */
export async function findCompetitors(
  database: Database,
  format: Format,
  ids: string[],
): Promise<Map<string, Competitor>> {
  if (ids.length === 0) return new Map();
  const rows = await COMPETITOR_STATEMENTS[format](database, { ids });
  return new Map(rows.map((row) => [row.id, { recentForm: row.outcomes.reverse(), ...mapRatedRow(format, row) }]));
}

/** Reads one competitor from the result of findCompetitors. */
export function pickCompetitor(competitors: Map<string, Competitor>, id: string): Competitor {
  const competitor = competitors.get(id);
  if (!competitor) throw new ApiError('not_found', `Competitor ${id} does not exist`);
  return competitor;
}

export async function getCompetitor(database: Database, format: Format, id: string): Promise<Competitor> {
  return pickCompetitor(await findCompetitors(database, format, [id]), id);
}
