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
import { formatPreciseDistance } from '../location/format-distance';
import { useLocation } from '../location/location-provider';

/** Wider than its neighbours in the row, so that the label fits on one line at 320 points. */
const BUTTON_FLEX = 1.3;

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
        const distance = formatPreciseDistance(Number(details?.distanceMeters), distanceUnit);
        const radius = formatPreciseDistance(CHECK_IN_RADIUS_METERS, distanceUnit);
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
