import type { CourtSummary } from '@streetball/core/contract/courts';
import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import type { ReactNode } from 'react';
import { ListRow } from '../../ui/list-row';
import { useCourtDetailsText } from './use-court-details-text';

/** Opens the court page unless `onPress` is given. */
export function CourtRow({ court, onPress }: { court: CourtSummary; onPress?: () => void }): ReactNode {
  return (
    <ListRow
      icon={MapPinIcon}
      title={court.name}
      subtitle={useCourtDetailsText(court)}
      onPress={onPress ?? (() => router.push(`/courts/${court.id}`))}
    />
  );
}
