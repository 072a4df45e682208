import type { Offer } from '@streetball/core/contract/offer-schemas';
import { router } from 'expo-router';
import { useSetApiQueryData } from '../../api/use-api-query';
import { usePlatform } from '../../platform/platform';

export function useCacheOffer(): (offer: Offer) => void {
  const setQueryData = useSetApiQueryData();
  return (offer) => setQueryData('getOffer', { offerId: offer.id }, offer);
}

/** The success handler of an acceptance. It replaces the offer's screen with that of the new match. */
export function useOpenAcceptedMatch(): (offer: Offer) => void {
  const { haptics } = usePlatform();
  return (offer) => {
    haptics.playFeedback('success');
    router.replace(`/matches/${offer.matchId}`);
  };
}
