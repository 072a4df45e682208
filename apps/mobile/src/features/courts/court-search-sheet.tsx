import { COURT_NAME_MAX_LENGTH, type CourtSummary } from '@streetball/core/contract/courts';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { NavigationArrowIcon } from 'phosphor-react-native/src/icons/NavigationArrow';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useLocation } from '../location/location-provider';
import { useNearbyCenter } from '../location/use-nearby-center';
import { CourtRow } from './court-row';

function NoCourtsState({ hasSearchText }: { hasSearchText: boolean }): ReactNode {
  const { permission, requestPermission } = useLocation();
  const nearbyCenter = useNearbyCenter();
  if (hasSearchText) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No court by that name"
        message="Check the spelling, or try one word of it."
      />
    );
  }
  if (nearbyCenter) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="No courts near you yet"
        message="Type a name to look further away."
      />
    );
  }
  if (permission !== 'undetermined') {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Find your court"
        message="Type the name of a park, gym or playground."
      />
    );
  }
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title="Find your court"
      message="Type its name, or use your location to list the courts around you. Other players never see it."
    >
      <Button
        label="Use my location"
        variant="secondary"
        icon={NavigationArrowIcon}
        onPress={() => void requestPermission()}
      />
    </EmptyState>
  );
}

interface CourtSearchSheetProps {
  title: string;
  onSelect: (court: CourtSummary) => void;
  /** Absent during profile setup, which has no account yet. */
  onAddCourt?: () => void;
  onClose: () => void;
}

/** Lists nearby courts until a name is typed. */
export function CourtSearchSheet({ title, onSelect, onAddCourt, onClose }: CourtSearchSheetProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const nearbyCenter = useNearbyCenter();
  const query = useApiQuery('searchCourts', { query: searchText, ...nearbyCenter }, { keepsPreviousData: true });

  return (
    <Sheet title={title} onClose={onClose} isTall isScrollable={false}>
      <SearchField
        placeholder="Court name"
        value={text}
        onChangeText={setText}
        maxLength={COURT_NAME_MAX_LENGTH}
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" style={{ flex: 1 }}>
        <QueryView query={query}>
          {({ courts }) =>
            courts.length === 0 ? (
              <NoCourtsState hasSearchText={searchText !== ''} />
            ) : (
              <List>
                {courts.map((court) => (
                  <CourtRow key={court.id} court={court} onPress={() => onSelect(court)} />
                ))}
              </List>
            )
          }
        </QueryView>
      </ScrollView>
      {onAddCourt && <Button label="Add a missing court" variant="secondary" icon={PlusIcon} onPress={onAddCourt} />}
    </Sheet>
  );
}
