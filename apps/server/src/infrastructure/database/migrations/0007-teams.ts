export const teamsSql = `select 1`;
