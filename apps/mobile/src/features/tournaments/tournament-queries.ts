import type { Tournament } from '@streetball/core/contract/tournaments';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useApiQuery, useSetApiQueryData } from '../../api/use-api-query';

/** The tournament of the `tournamentId` route parameter. */
export function useRouteTournament(): UseQueryResult<Tournament> {
  const { tournamentId } = useLocalSearchParams<{ tournamentId: string }>();
  return useApiQuery('getTournament', { tournamentId }, { topics: [`tournament:${tournamentId}`] });
}

export function useCacheTournament(): (tournament: Tournament) => void {
  const setQueryData = useSetApiQueryData();
  return (tournament) => setQueryData('getTournament', { tournamentId: tournament.id }, tournament);
}
