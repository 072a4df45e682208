import type { MapArea } from '@streetball/core/contract/court-activity';
import { getNearbyAreaTopics } from '@streetball/core/contract/topics';
import type { Coordinates } from '@streetball/core/rules/geography';
import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query';
import type { QueryState } from '../../ui/query-view';

/** About 1 km, so that a small pan reuses the cached area. */
function roundDegrees(degrees: number): number {
  return Math.round(degrees * 100) / 100;
}

function findLatestCachedArea(queryClient: QueryClient): MapArea | undefined {
  const states = queryClient
    .getQueryCache()
    .findAll({ queryKey: ['getMapArea'] })
    .map((query) => query.state);
  return states.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt)[0]?.data as MapArea | undefined;
}

export interface MapAreaQuery extends QueryState<MapArea> {
  /** True while `data` belongs to another centre, because this one is loading or has failed. */
  isFallback: boolean;
}

export function useMapArea({ lat, lng }: Coordinates): MapAreaQuery {
  const queryClient = useQueryClient();
  const center = { lat: roundDegrees(lat), lng: roundDegrees(lng) };
  const { data, error, refetch } = useApiQuery('getMapArea', center, { topics: getNearbyAreaTopics(center) });
  return { data: data ?? findLatestCachedArea(queryClient), error, refetch, isFallback: data === undefined };
}
