import { PLAYER_QUERY_MAX_LENGTH, type PublicPlayer } from '@streetball/core/contract/players';
import { getSkillLabel } from '@streetball/core/rules/skill';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useApiQuery } from '../../api/use-api-query';
import { Avatar } from '../../ui/avatar';
import { EmptyState } from '../../ui/empty-state';
import { joinDetails } from '../../ui/format';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { SearchField } from '../../ui/text-field';
import { Text } from '../../ui/text';
import { useDebouncedValue } from '../../ui/use-debounced-value';

export interface PlayerSearchProps {
  /** Makes each row a button. */
  onSelect?: (player: PublicPlayer) => void;
  /** Puts a control at the end of each row, for choosing several players in turn. */
  renderAction?: (player: PublicPlayer) => ReactNode;
  excludedIds?: string[];
}

function NoPlayers({ hasSearchText }: { hasSearchText: boolean }): ReactNode {
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={hasSearchText ? 'No player by that name' : 'Find your people'}
      message={
        hasSearchText
          ? 'Check the spelling. Some players only show up for their full, exact name.'
          : 'Type the name they go by on Streetball.'
      }
    />
  );
}

/** A search field above its results, which fill the remaining height. It lists recent co-players until a name is typed. */
export function PlayerSearch({ onSelect, renderAction, excludedIds = [] }: PlayerSearchProps): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useApiQuery(
    'searchPlayers',
    { query: searchText },
    { keepsPreviousData: true, topics: ['account:blocks'] },
  );

  function renderPlayers(players: PublicPlayer[]): ReactNode {
    if (players.length === 0) return <NoPlayers hasSearchText={searchText !== ''} />;
    return (
      <Column gap={4}>
        {searchText === '' && <Text variant="label">From your recent runs</Text>}
        <List>
          {players.map((player) => (
            <ListRow
              key={player.id}
              title={player.displayName}
              subtitle={joinDetails(getSkillLabel(player.skillLevel), player.homeCourt?.name)}
              leading={<Avatar id={player.id} name={player.displayName} />}
              action={renderAction?.(player)}
              onPress={onSelect && (() => onSelect(player))}
            />
          ))}
        </List>
      </Column>
    );
  }

  return (
    <Column flex={1} gap={16}>
      <SearchField
        placeholder="Player name"
        value={text}
        onChangeText={setText}
        maxLength={PLAYER_QUERY_MAX_LENGTH}
        autoFocus
      />
      <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" style={{ flex: 1 }}>
        <QueryView query={query}>
          {({ players }) => renderPlayers(players.filter(({ id }) => !excludedIds.includes(id)))}
        </QueryView>
      </ScrollView>
    </Column>
  );
}
