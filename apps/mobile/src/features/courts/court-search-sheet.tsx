import { COURT_NAME_MAX_LENGTH, type CourtSummary } from '@streetball/core/contract/courts';
import type { Coordinates } from '@streetball/core/rules/geography';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Sheet } from '../../ui/sheet';
import { SearchField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { useNearbyCenter } from '../location/use-nearby-center';
import { CourtRow } from './court-row';

type CourtSearchSheetProps = PropsWithChildren<{
  title: string;
  /** Defaults to the device's position or the home court. */
  center?: Coordinates | null;
  onSelect: (court: CourtSummary) => void;
  onClose: () => void;
}>;

/** Lists nearby courts until a name is typed. Children appear below the results. */
export function CourtSearchSheet({ title, center, onSelect, onClose, children }: CourtSearchSheetProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const nearbyCenter = useNearbyCenter();
  const query = useApiQuery(
    'searchCourts',
    { query: searchText, ...(center ?? nearbyCenter) },
    { keepsPreviousData: true },
  );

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
              <EmptyState
                icon={MagnifyingGlassIcon}
                title={searchText === '' ? 'Find your court' : 'No court by that name'}
                message={
                  searchText === ''
                    ? 'Type the name of a park, gym or playground.'
                    : 'Check the spelling, or add it from the map.'
                }
              />
            ) : (
              <List>
                {courts.map((court) => (
                  <CourtRow key={court.id} court={court} onPress={() => onSelect(court)} />
                ))}
              </List>
            )
          }
        </QueryView>
        {children}
      </ScrollView>
    </Sheet>
  );
}
