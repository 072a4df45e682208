import type { MapArea } from '@streetball/core/contract/court-activity';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { getErrorText } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { ListSkeleton } from '../../ui/skeleton';
import type { MapAreaQuery } from './use-map-area';

interface NearbyStatusProps {
  query: MapAreaQuery;
  area: MapArea | undefined;
  hasActivity: boolean;
  /** Null while every filter is on. */
  onResetFilters: (() => void) | null;
  onAddCourt: () => void;
  onHostRun: () => void;
}

/** What stands above the rows when the area is loading, has failed or has nothing to list. */
export function NearbyStatus({
  query,
  area,
  hasActivity,
  onResetFilters,
  onAddCourt,
  onHostRun,
}: NearbyStatusProps): ReactNode {
  const isOnline = useIsOnline();
  // Offline, the last cached area stands in for the requested one, under the Offline banner.
  if (query.isFallback && query.error && (isOnline || !area)) {
    return (
      <Notice icon={WarningCircleIcon} title="Couldn’t load this area" message={getErrorText(query.error)}>
        <Button label="Retry" onPress={() => void query.refetch()} />
      </Notice>
    );
  }
  if (!area) return <ListSkeleton rowCount={3} leading="tile" />;
  if (hasActivity) return null;
  if (area.courts.length === 0) {
    return (
      <Notice icon={MapPinIcon} title="No courts here yet" message="Know one? Put it on the map.">
        <Button label="Add the first court" onPress={onAddCourt} />
      </Notice>
    );
  }
  if (onResetFilters) {
    return (
      <Notice icon={BasketballIcon} title="Nothing matches your filters">
        <Button label="Show everything" onPress={onResetFilters} />
      </Notice>
    );
  }
  return (
    <Notice icon={BasketballIcon} title="Nothing on yet" message="Post a run and players nearby will hear about it.">
      <Button label="Host the first run" onPress={onHostRun} />
    </Notice>
  );
}
