export const tournamentsSql = `select 1`;
