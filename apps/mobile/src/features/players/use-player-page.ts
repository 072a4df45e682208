import type { PlayerPage } from '@streetball/core/contract/players';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApiQuery } from '../../api/use-api-query';

export function usePlayerPage(playerId: string): UseQueryResult<PlayerPage> {
  return useApiQuery('getPlayer', { playerId }, { topics: [`player:${playerId}`, 'account:blocks'] });
}
