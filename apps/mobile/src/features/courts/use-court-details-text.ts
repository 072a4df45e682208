import type { CourtSummary } from '@streetball/core/contract/courts';
import { formatCount, joinDetails } from '../../ui/format';
import { useFormatDistance } from '../location/use-format-distance';

/** "Outdoor · 2 hoops · 1.1 km", without the parts that are unknown. */
export function useCourtDetailsText(court: CourtSummary): string {
  const formatDistance = useFormatDistance();
  return joinDetails(
    court.isIndoor !== null && (court.isIndoor ? 'Indoor' : 'Outdoor'),
    court.hoopCount !== null && formatCount(court.hoopCount, 'hoop'),
    formatDistance(court),
  );
}
