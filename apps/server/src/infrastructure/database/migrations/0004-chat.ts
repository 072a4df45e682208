export const chatSql = `select 1`;
