import type { GamePosition, GameResult, RecordedResult } from '@streetball/core/rules/bracket';
import type { Selectable } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { DB } from '../../infrastructure/database/schema';

function mapResult({ scoreA, scoreB, absentSide }: Selectable<DB['tournamentResults']>): GameResult {
  // A check constraint requires both scores when absent_side is null.
  return absentSide ? { kind: 'forfeit', absentSide } : { kind: 'score', score: { a: scoreA ?? 0, b: scoreB ?? 0 } };
}

export async function findResults(database: Database, tournamentId: string): Promise<RecordedResult[]> {
  const rows = await database
    .selectFrom('tournamentResults')
    .selectAll()
    .where('tournamentId', '=', tournamentId)
    .execute();
  return rows.map((row) => ({ roundIndex: row.roundIndex, gameIndex: row.gameIndex, result: mapResult(row) }));
}

export async function deleteResult(database: Database, tournamentId: string, position: GamePosition): Promise<void> {
  await database
    .deleteFrom('tournamentResults')
    .where('tournamentId', '=', tournamentId)
    .where('roundIndex', '=', position.roundIndex)
    .where('gameIndex', '=', position.gameIndex)
    .execute();
}

export async function replaceResult(database: Database, tournamentId: string, recorded: RecordedResult): Promise<void> {
  const { roundIndex, gameIndex, result } = recorded;
  const columns =
    result.kind === 'score' ? { scoreA: result.score.a, scoreB: result.score.b } : { absentSide: result.absentSide };
  await deleteResult(database, tournamentId, recorded);
  await database
    .insertInto('tournamentResults')
    .values({ tournamentId, roundIndex, gameIndex, ...columns })
    .execute();
}
