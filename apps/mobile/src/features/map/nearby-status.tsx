import type { MapArea } from '@streetball/core/contract/court-activity';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { QueryFallback } from '../../ui/query-view';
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
  if (!area) return <QueryFallback query={query} skeleton={<ListSkeleton rowCount={3} />} />;
  if (query.isFallback && query.error && isOnline) {
    return (
      <Notice
        tone="danger"
        icon={WarningCircleIcon}
        title="Couldn’t load this area"
        message="Tap to retry."
        onPress={() => void query.refetch()}
      />
    );
  }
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
