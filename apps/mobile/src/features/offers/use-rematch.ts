import { router } from 'expo-router';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { useCacheOffer } from './offer-queries';

/** Sends the rematch as a challenge and opens it. A repeated call opens the same challenge. */
export function useRematch(match: { id: string }): { createRematch: () => void; isPending: boolean } {
  const { createId, haptics } = usePlatform();
  const cacheOffer = useCacheOffer();
  const { mutate, isPending } = useApiMutation('createRematch', {
    onSuccess(offer) {
      cacheOffer(offer);
      haptics.playFeedback('success');
      router.push(`/offers/${offer.id}`);
    },
  });
  return { createRematch: () => mutate({ id: createId(), matchId: match.id }), isPending };
}
