import type { CourtPresence } from '@streetball/core/contract/check-ins';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { CHECK_IN_RADIUS_METERS } from '@streetball/core/rules/check-ins';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { showErrorToast } from '../../ui/toast';
import { useLocation } from '../location/location-provider';

/** Wider than its neighbours in the row, so that the label fits on one line at 320 points. */
const BUTTON_FLEX = 1.3;

const FOOT_METERS = 0.3048;
const MILE_METERS = 1609.344;

/** Finer than a list's distance, because the check-in radius is a fraction of a kilometre. */
function formatWalkingDistance(distanceMeters: number, unit: 'kilometers' | 'miles'): string {
  if (unit === 'kilometers')
    return distanceMeters < 1000 ? `${distanceMeters} m` : `${(distanceMeters / 1000).toFixed(1)} km`;
  if (distanceMeters < MILE_METERS / 2) return `${Math.round(distanceMeters / FOOT_METERS)} ft`;
  return `${(distanceMeters / MILE_METERS).toFixed(1)} mi`;
}

interface CheckInButtonProps {
  court: CourtSummary;
  presence: CourtPresence;
}

export function CheckInButton({ court, presence }: CheckInButtonProps): ReactNode {
  const { haptics, distanceUnit } = usePlatform();
  const { requestPosition } = useLocation();
  const { showConfirmation } = useSheets();
  const [isLocating, setIsLocating] = useState(false);
  const checkOut = useApiMutation('checkOut');
  const checkIn = useApiMutation('checkIn', {
    onSuccess: () => haptics.playFeedback('success'),
    onRefusal: {
      too_far_from_court({ details }) {
        const distance = formatWalkingDistance(Number(details?.distanceMeters), distanceUnit);
        const radius = formatWalkingDistance(CHECK_IN_RADIUS_METERS, distanceUnit);
        showConfirmation({
          title: 'Not at the court yet',
          message: `You’re ${distance} from ${court.name}. Check in once you’re within ${radius}. If you’re there now, turn on precise location for Streetball.`,
          confirmLabel: 'Got it',
          cancelLabel: null,
          onConfirm: () => undefined,
        });
      },
    },
  });

  function startCheckIn(): void {
    setIsLocating(true);
    requestPosition(
      'Your location confirms that you’re at the court, and the court’s page then lists you as playing.',
      ({ lat, lng }) => checkIn.mutate({ courtId: court.id, lat, lng }),
    )
      .catch(showErrorToast)
      .finally(() => setIsLocating(false));
  }

  if (presence.checkInExpiresAt) {
    return (
      <Button
        label="Check out"
        variant="secondary"
        flex={BUTTON_FLEX}
        isLoading={checkOut.isPending}
        onPress={() => checkOut.mutate({})}
      />
    );
  }
  return (
    <Button
      label="Check in"
      icon={MapPinIcon}
      flex={BUTTON_FLEX}
      isLoading={isLocating || checkIn.isPending}
      onPress={startCheckIn}
    />
  );
}
