import type { TournamentSummary } from '@streetball/core/contract/tournaments';
import { router } from 'expo-router';
import { TrophyIcon } from 'phosphor-react-native/src/icons/Trophy';
import { memo, type ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { IconTile, TimeTile } from '../../ui/tile';
import { useIsLargeText } from '../../ui/use-is-large-text';

interface TournamentRowProps {
  tournament: TournamentSummary;
  isCourtShown?: boolean;
}

function getRoleLabel({ isOrganiser, isEntered }: TournamentSummary): string | null {
  if (isOrganiser) return 'Hosting';
  return isEntered ? 'You’re in' : null;
}

export const TournamentRow = memo(function TournamentRow({
  tournament,
  isCourtShown = true,
}: TournamentRowProps): ReactNode {
  const { id, name, format, court, startsAt, size, entrantCount } = tournament;
  const isLargeText = useIsLargeText();
  const roleLabel = getRoleLabel(tournament);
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
          {joinDetails(
            `${format} tournament`,
            !isLive && `${entrantCount} of ${size} in`,
            isCourtShown && court.name,
            isLargeText && roleLabel,
          )}
        </>
      }
      trailing={roleLabel && !isLargeText ? <Tag tone="success" label={roleLabel} /> : undefined}
      onPress={() => router.push(`/tournaments/${id}`)}
    />
  );
});
