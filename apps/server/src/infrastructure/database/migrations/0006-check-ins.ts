export const checkInsSql = `select 1`;
