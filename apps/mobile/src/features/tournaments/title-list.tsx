import type { TournamentTitle } from '@streetball/core/contract/tournaments';
import { router } from 'expo-router';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { List, ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { IconTile } from '../../ui/tile';
import { formatStartDate } from './tournament-text';

/** The tournament wins on a player's or team's page. Renders nothing without one. */
export function TitleList({ titles }: { titles: TournamentTitle[] }): ReactNode {
  if (titles.length === 0) return null;
  return (
    <Section title="Titles" gap={0}>
      <List>
        {titles.map(({ tournamentId, name, format, teamName, court, startsAt }) => (
          <ListRow
            key={tournamentId}
            leading={<IconTile icon={TrophyIcon} tone="gold" />}
            title={name}
            subtitle={joinDetails(teamName ?? format, court.name, formatStartDate({ startsAt, court }))}
            onPress={() => router.push(`/tournaments/${tournamentId}`)}
          />
        ))}
      </List>
    </Section>
  );
}
