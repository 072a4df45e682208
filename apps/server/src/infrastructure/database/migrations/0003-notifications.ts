export const notificationsSql = `select 1`;
