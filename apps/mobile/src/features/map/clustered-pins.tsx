import type { MapArea } from '@streetball/core/contract/court-activity';
import type { CourtSummary } from '@streetball/core/contract/courts';
import type { Coordinates } from '@streetball/core/rules/geography';
import { useCallback, useMemo, type ReactNode } from 'react';
import Supercluster from 'supercluster';
import type { MapRegion } from '../../platform/map';
import { useNow } from '../../ui/use-now';
import { buildCourtBadges, type CourtBadge } from './court-badges';
import { ClusterPin, CourtPin } from './map-pins';

// At zoom z the screen is 360 / 2^z degrees wide, and supercluster measures its radius in 512ths of that width.
const CLUSTER_RADIUS = 64;
const MAX_CLUSTER_ZOOM = 17;
/** From this zoom on, a court with a badge is never hidden in a cluster. */
const MIN_BADGE_ZOOM = 12;

type CourtIndex = Supercluster<{ court: CourtSummary }, { hasActivity: boolean }>;

function buildCourtIndex(courts: CourtSummary[], badges: Map<string, CourtBadge>): CourtIndex {
  const index: CourtIndex = new Supercluster({
    radius: CLUSTER_RADIUS,
    maxZoom: MAX_CLUSTER_ZOOM,
    map: ({ court }) => ({ hasActivity: badges.has(court.id) }),
    reduce: (cluster, member) => void (cluster.hasActivity ||= member.hasActivity),
  });
  return index.load(
    courts.map((court) => ({
      type: 'Feature',
      properties: { court },
      geometry: { type: 'Point', coordinates: [court.lng, court.lat] },
    })),
  );
}

interface ClusteredPinsProps {
  area: MapArea;
  region: MapRegion;
  onMove: (region: MapRegion) => void;
}

export function ClusteredPins({ area, region, onMove }: ClusteredPinsProps): ReactNode {
  const nowMs = useNow().getTime();
  const zoom = Math.max(0, Math.round(Math.log2(360 / region.lngDelta)));
  const areBadgesShown = zoom >= MIN_BADGE_ZOOM;
  const { badges, index, pinnedCourts } = useMemo(() => {
    const courtBadges = buildCourtBadges(area, new Date(nowMs));
    const isPinned = (court: CourtSummary): boolean => areBadgesShown && courtBadges.has(court.id);
    return {
      badges: courtBadges,
      pinnedCourts: area.courts.filter(isPinned),
      index: buildCourtIndex(
        area.courts.filter((court) => !isPinned(court)),
        courtBadges,
      ),
    };
  }, [area, nowMs, areBadgesShown]);
  const expandCluster = useCallback(
    (center: Coordinates, expansionZoom: number) => onMove({ ...center, lngDelta: 360 / 2 ** expansionZoom }),
    [onMove],
  );

  function renderCourtPin({ id, name, lat, lng }: CourtSummary): ReactNode {
    return <CourtPin key={id} id={id} name={name} lat={lat} lng={lng} {...badges.get(id)} />;
  }

  // The margin keeps pins in place during a pan, since the region updates only when the pan ends.
  const margin = 1.5 * region.lngDelta;
  const features = index.getClusters(
    [region.lng - margin, region.lat - margin, region.lng + margin, region.lat + margin],
    zoom,
  );
  return [
    ...pinnedCourts.map(renderCourtPin),
    ...features.map(({ properties, geometry }) => {
      if ('court' in properties) return renderCourtPin(properties.court);
      const [lng = 0, lat = 0] = geometry.coordinates;
      return (
        <ClusterPin
          key={`${lat} ${lng}`}
          lat={lat}
          lng={lng}
          courtCount={properties.point_count}
          hasActivity={properties.hasActivity}
          expansionZoom={index.getClusterExpansionZoom(properties.cluster_id)}
          onExpand={expandCluster}
        />
      );
    }),
  ];
}
