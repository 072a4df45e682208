import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { QueryScreen } from '../../ui/query-view';
import { useMarkTargetRead } from '../notifications/use-mark-target-read';
import type { OfferViewProps } from './offer-layout';
import { OfferResponseView } from './offer-response-view';
import { isPosterSide } from './offer-roles';
import { OfferSkeleton } from './offer-skeleton';
import { PostedOfferView } from './posted-offer-view';
import { RequestedOfferView } from './requested-offer-view';
import { UnavailableOfferView } from './unavailable-offer-view';

function OfferView(props: OfferViewProps): ReactNode {
  const { offer } = props;
  if (offer.status !== 'open') return <UnavailableOfferView {...props} />;
  if (isPosterSide(offer)) return <PostedOfferView {...props} />;

  const pendingRequest = offer.requests.find((request) => request.status === 'pending');
  if (pendingRequest) return <RequestedOfferView {...props} request={pendingRequest} />;
  const canRespond = offer.sideOptions.some((option) => option.refusalReason !== 'duplicate_request');
  return canRespond ? <OfferResponseView {...props} /> : <UnavailableOfferView {...props} />;
}

export function OfferScreen(): ReactNode {
  const { offerId } = useLocalSearchParams<{ offerId: string }>();
  const query = useApiQuery('getOffer', { offerId }, { topics: [`offer:${offerId}`, 'account:teams'] });
  useMarkTargetRead({ type: 'offer', id: offerId });
  return (
    <QueryScreen query={query} title="Offer" skeleton={<OfferSkeleton />}>
      {(offer) => <OfferView offer={offer} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
