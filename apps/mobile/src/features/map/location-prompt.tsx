import type { CourtSummary } from '@streetball/core/contract/courts';
import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SelectButton } from '../../ui/field';
import { Screen } from '../../ui/screen';
import { CourtSearchSheet } from '../courts/court-search-sheet';
import { useLocation } from '../location/location-provider';

const MESSAGES = {
  undetermined: 'Your location shows the courts and runs around you. Other players never see it.',
  denied: 'Location is off for Streetball. Search for a court, or turn it on in Settings.',
  granted: 'We can’t get your position. Check that location is on, or search for a court.',
};

/** Shown when there is neither a position nor a home court to centre the map on. */
export function LocationPrompt({ onSelectCourt }: { onSelectCourt: (court: CourtSummary) => void }): ReactNode {
  const { openSystemSettings } = usePlatform();
  const { permission, requestPermission } = useLocation();
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function openAddCourt(): void {
    setIsSearchOpen(false);
    router.push('/courts/new');
  }

  return (
    <Screen kind="tab" title="Find a run">
      <SelectButton
        label="Court"
        icon={MagnifyingGlassIcon}
        value={null}
        placeholder="Search courts"
        onPress={() => setIsSearchOpen(true)}
      />
      <EmptyState title="Where do you play?" message={MESSAGES[permission ?? 'undetermined']}>
        {permission === 'denied' ? (
          <Button label="Open Settings" onPress={() => void openSystemSettings()} />
        ) : (
          <Button label="Use my location" icon={NavigationArrowIcon} onPress={() => void requestPermission()} />
        )}
        <Button label="Add court" variant="link" onPress={openAddCourt} />
      </EmptyState>
      {isSearchOpen && (
        <CourtSearchSheet
          title="Search courts"
          onClose={() => setIsSearchOpen(false)}
          onSelect={onSelectCourt}
          onAddCourt={openAddCourt}
        />
      )}
    </Screen>
  );
}
