import type { TournamentSummary } from '@streetball/core/contract/tournaments';
import { router } from 'expo-router';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { memo, type ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { IconTile, TimeTile } from '../../ui/tile';

export const TournamentRow = memo(function TournamentRow({
  tournament,
  isCourtShown = true,
}: {
  tournament: TournamentSummary;
  isCourtShown?: boolean;
}): ReactNode {
  const { id, name, format, court, startsAt, size, entrantCount, isOrganiser, isEntered } = tournament;
  const isLive = tournament.status === 'live';
  return (
    <ListRow
      leading={
        isLive ? (
          <IconTile icon={TrophyIcon} tone="success" />
        ) : (
          <TimeTile instant={startsAt} timeZone={court.timeZone} />
        )
      }
      title={name}
      subtitle={
        <>
          {isLive && (
            <Text variant="captionStrong" color="success">
              Live now ·{' '}
            </Text>
          )}
          {joinDetails(`${format} tournament`, !isLive && `${entrantCount} of ${size} in`, isCourtShown && court.name)}
        </>
      }
      trailing={
        isOrganiser || isEntered ? <Tag tone="success" label={isOrganiser ? 'Hosting' : 'You’re in'} /> : undefined
      }
      onPress={() => router.push(`/tournaments/${id}`)}
    />
  );
});
