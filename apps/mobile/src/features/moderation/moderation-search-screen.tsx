import { MODERATION_QUERY_MAX_LENGTH } from '@streetball/core/contract/moderation';
import type { RouteOutput } from '@streetball/core/contract/routes';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/use-api-query';
import { EmptyState } from '../../ui/empty-state';
import { List } from '../../ui/list-row';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { SearchField } from '../../ui/text-field';
import { useDebouncedValue } from '../../ui/use-debounced-value';
import { openCase } from './open-case';
import { ModeratedCourtRow, ModeratedUserRow } from './target-rows';

function SearchResults({ players, courts }: RouteOutput<'searchModerationTargets'>): ReactNode {
  if (players.length + courts.length === 0) {
    return (
      <EmptyState
        icon={MagnifyingGlassIcon}
        title="Nothing by that name"
        message="Check the spelling. An email has to match exactly."
      />
    );
  }
  return (
    <>
      {players.length > 0 && (
        <Section title="Players" gap={0}>
          <List>
            {players.map((user) => (
              <ModeratedUserRow key={user.id} user={user} onPress={() => openCase('user', user.id)} />
            ))}
          </List>
        </Section>
      )}
      {courts.length > 0 && (
        <Section title="Courts" gap={0}>
          <List>
            {courts.map((court) => (
              <ModeratedCourtRow key={court.id} court={court} onPress={() => openCase('court', court.id)} />
            ))}
          </List>
        </Section>
      )}
    </>
  );
}

export function ModerationSearchScreen(): ReactNode {
  const [text, setText] = useState('');
  const searchText = useDebouncedValue(text.trim());
  const query = useApiQuery(
    'searchModerationTargets',
    { query: searchText },
    { isEnabled: searchText !== '', keepsPreviousData: true },
  );
  return (
    <Screen title="Find a player or court">
      <SearchField
        placeholder="Name or email"
        value={text}
        onChangeText={setText}
        maxLength={MODERATION_QUERY_MAX_LENGTH}
        autoFocus
      />
      {searchText === '' ? (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title="Search without a report"
          message="Look up any player or court, suspended and hidden ones included."
        />
      ) : (
        <QueryView query={query}>{(results) => <SearchResults {...results} />}</QueryView>
      )}
    </Screen>
  );
}
