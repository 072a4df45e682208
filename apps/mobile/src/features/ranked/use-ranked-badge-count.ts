import { useApiQuery } from '../../api/use-api-query';

export function useRankedBadgeCount(): number {
  return useApiQuery('countRankedActions', {}, { topics: ['account:ranked'] }).data?.actionCount ?? 0;
}
