import type { Coordinates } from '@streetball/core/rules/geography';
import { router } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/connectivity';
import type { MapHandle, MapRegion } from '../../platform/map';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNow } from '../../ui/use-now';
import { useProfile } from '../auth/account-provider';
import { CourtSearchSheet } from '../courts/court-search-sheet';
import { useLocation } from '../location/location-provider';
import { selectActiveRuns } from '../runs/run-timing';
import { applyFilters, DEFAULT_FILTERS } from './activity-filters';
import { ClusteredPins } from './clustered-pins';
import { MapActions } from './map-actions';
import { MapToolbar } from './map-toolbar';
import { buildActivityItems, buildCourtItems } from './nearby-items';
import { NearbyList } from './nearby-list';
import { NearbySheet } from './nearby-sheet';
import { NearbyStatus } from './nearby-status';
import { useLatePosition } from './use-late-position';
import { useMapArea } from './use-map-area';

const NEIGHBORHOOD_LNG_DELTA = 0.034;
const SHEET_HEIGHT_RATIO = 0.31;
const LARGE_TEXT_SHEET_HEIGHT_RATIO = 0.45;
const TOOLBAR_HEIGHT = 108;

/** The courts around a centre, as a map with a sheet or as a list. */
export function AreaView({ initialCenter }: { initialCenter: Coordinates }): ReactNode {
  const { MapView, isSupported } = usePlatform().map;
  const { colors } = useTheme();
  const { position } = useLocation();
  const { homeCourt } = useProfile();
  const nowMs = useNow().getTime();
  const isOnline = useIsOnline();
  const sheetHeightRatio = useIsLargeText() ? LARGE_TEXT_SHEET_HEIGHT_RATIO : SHEET_HEIGHT_RATIO;
  const sheetHeight = Math.round(useWindowDimensions().height * sheetHeightRatio);
  const safeAreaTop = useSafeAreaInsets().top;
  const mapRef = useRef<MapHandle>(null);
  const [region, setRegion] = useState({
    lat: initialCenter.lat,
    lng: initialCenter.lng,
    lngDelta: NEIGHBORHOOD_LNG_DELTA,
  });
  const [mapRegion, setMapRegion] = useState(region);
  const [view, setView] = useState<'map' | 'list' | 'mapUnavailable'>(isSupported ? 'map' : 'mapUnavailable');
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const query = useMapArea(region);
  const area = useMemo(
    () =>
      query.data && applyFilters({ ...query.data, runs: selectActiveRuns(query.data.runs, new Date(nowMs)) }, filters),
    [query.data, filters, nowMs],
  );
  const activityItems = useMemo(() => (area ? buildActivityItems(area) : []), [area]);
  const items = useMemo(() => [...activityItems, ...(area ? buildCourtItems(area) : [])], [activityItems, area]);

  const moveToRegion = useCallback((target: MapRegion) => {
    setRegion(target);
    mapRef.current?.moveToRegion(target);
  }, []);
  const moveToCenter = ({ lat, lng }: Coordinates): void =>
    moveToRegion({ lat, lng, lngDelta: NEIGHBORHOOD_LNG_DELTA });
  useLatePosition(region, moveToCenter);

  function openAddCourt(): void {
    setIsSearchOpen(false);
    router.push({ pathname: '/courts/new', params: { lat: region.lat, lng: region.lng } });
  }

  /** The form starts at the home court, else at the court nearest to the centre. */
  function openCreateRun(): void {
    const nearestCourt = homeCourt ? undefined : area?.courts[0];
    router.push(nearestCourt ? `/runs/new?courtId=${nearestCourt.id}` : '/runs/new');
  }

  function toggleList(): void {
    setMapRegion(region);
    setView(view === 'map' ? 'list' : 'map');
  }

  const actionProps = { onHostRun: area?.courts.length === 0 ? null : openCreateRun, onLocate: moveToCenter };
  const header = (
    <Column gap={8}>
      {view === 'mapUnavailable' && (
        <Notice icon={MapPinIcon} title="The map isn’t available" message="Here are the same courts as a list." />
      )}
      <Section
        title="Playing near you"
        action={<Button label="Add court" variant="secondary" size="small" icon={PlusIcon} onPress={openAddCourt} />}
      >
        <NearbyStatus
          query={query}
          area={area}
          hasActivity={activityItems.length > 0}
          onResetFilters={Object.values(filters).includes(false) ? () => setFilters(DEFAULT_FILTERS) : null}
          onHostRun={openCreateRun}
          onAddCourt={openAddCourt}
        />
      </Section>
    </Column>
  );

  return (
    <View style={{ flex: 1, backgroundColor: colors.background }}>
      {view === 'map' && (
        <MapView
          ref={mapRef}
          initialRegion={mapRegion}
          userPosition={position}
          insets={{ top: safeAreaTop + TOOLBAR_HEIGHT, bottom: sheetHeight }}
          isOnline={isOnline}
          onRegionChange={setRegion}
          onUnavailable={() => setView('mapUnavailable')}
        >
          {area && <ClusteredPins area={area} region={region} onMove={moveToRegion} />}
        </MapView>
      )}
      <MapToolbar
        filters={filters}
        isListShown={view !== 'map'}
        onChangeFilters={setFilters}
        onSearch={() => setIsSearchOpen(true)}
        onToggleList={isSupported ? toggleList : undefined}
      />
      {view === 'map' ? (
        <NearbySheet
          restingHeight={sheetHeight}
          actions={<MapActions {...actionProps} />}
          header={header}
          items={items}
        />
      ) : (
        <>
          <NearbyList header={header} items={items} onRefresh={query.refetch} />
          <MapActions {...actionProps} style={{ paddingVertical: 8, borderTopWidth: 1, borderColor: colors.border }} />
        </>
      )}
      {isSearchOpen && (
        <CourtSearchSheet
          title="Search courts"
          onAddCourt={openAddCourt}
          onClose={() => setIsSearchOpen(false)}
          onSelect={(court) => {
            setIsSearchOpen(false);
            moveToCenter(court);
            router.push(`/courts/${court.id}`);
          }}
        />
      )}
    </View>
  );
}
