import type { CourtPage } from '@streetball/core/contract/court-activity';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query';

/** An empty `courtId` disables the query. */
export function useCourtPage(courtId: string): UseQueryResult<CourtPage> {
  return useApiQuery('getCourtPage', { courtId }, { isEnabled: courtId !== '', topics: [`court:${courtId}`] });
}
