export const offersSql = `select 1`;
