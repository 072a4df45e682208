import type { PastTournament } from '@streetball/core/contract/tournaments';
import { router } from 'expo-router';
import { FlagCheckeredIcon } from 'phosphor-react-native/src/icons/FlagCheckered';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { IconTile } from '../../ui/tile';
import { formatStartDate } from './tournament-text';

function getOutcome({ isChampion, isCancelled, isOrganiser }: PastTournament): { label: string; tile: ReactNode } {
  if (isChampion) return { label: 'Champion', tile: <IconTile icon={TrophyIcon} tone="gold" /> };
  if (isCancelled) return { label: 'Cancelled', tile: <IconTile icon={XCircleIcon} /> };
  return { label: isOrganiser ? 'Hosted' : 'Played', tile: <IconTile icon={FlagCheckeredIcon} /> };
}

export function PastTournamentRow({ tournament }: { tournament: PastTournament }): ReactNode {
  const { label, tile } = getOutcome(tournament);
  return (
    <ListRow
      leading={tile}
      title={tournament.name}
      subtitle={joinDetails(label, tournament.court.name, formatStartDate(tournament))}
      onPress={() => router.push(`/tournaments/${tournament.id}`)}
    />
  );
}
