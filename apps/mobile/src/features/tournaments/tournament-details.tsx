import type { Tournament } from '@streetball/core/contract/tournaments';
import { isAnonymousPlayerId } from '@streetball/core/rules/anonymous-players';
import { router } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../ui/list-row';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { CourtRow } from '../courts/court-row';

export function TournamentDetails({ tournament }: { tournament: Tournament }): ReactNode {
  const { startsAt, court, organiser, isOrganiser } = tournament;
  return (
    <ListCard>
      <ListRow
        icon={ClockIcon}
        title={formatDayAndTime(startsAt, court.timeZone, useNow())}
        subtitle="Single elimination, unrated"
      />
      <CourtRow court={court} />
      <ListRow
        icon={UserIcon}
        title={isOrganiser ? 'You' : organiser.displayName}
        subtitle="Organiser, enters the scores"
        onPress={
          isOrganiser || isAnonymousPlayerId(organiser.id) ? undefined : () => router.push(`/players/${organiser.id}`)
        }
      />
    </ListCard>
  );
}
