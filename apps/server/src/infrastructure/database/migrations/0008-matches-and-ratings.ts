export const matchesAndRatingsSql = `select 1`;
