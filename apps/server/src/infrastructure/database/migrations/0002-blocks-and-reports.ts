export const blocksAndReportsSql = `select 1`;
