export const moderationSql = `select 1`;
