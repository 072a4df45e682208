import type { Tournament } from '@streetball/core/contract/tournaments';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';

const MAX_LARGE_NAME_LENGTH = 24;

function StatusTag({ tournament }: { tournament: Tournament }): ReactNode {
  const timeUntilStartMs = Date.parse(tournament.startsAt) - useNow().getTime();
  if (tournament.status === 'live') return <Tag tone="success" label="Live" />;
  if (tournament.status === 'finished') return <Tag label="Finished" />;
  if (tournament.status === 'cancelled') return <Tag tone="danger" label="Cancelled" />;
  return (
    <Tag
      tone="accent"
      label={timeUntilStartMs > 0 ? `Starts in ${formatDuration(timeUntilStartMs)}` : 'Starting now'}
    />
  );
}

export function TournamentHeading({ tournament }: { tournament: Tournament }): ReactNode {
  const { name, format, court, entrantCount, size, status, ownEntrantId } = tournament;
  return (
    <Column gap={6}>
      <Row wrap>
        <StatusTag tournament={tournament} />
        {status === 'registering' && ownEntrantId && <Tag tone="success" icon={CheckCircleIcon} label="You’re in" />}
      </Row>
      <Column>
        <Text variant="title" size={name.length > MAX_LARGE_NAME_LENGTH ? 28 : undefined}>
          {name}
        </Text>
        <Text variant="caption">{joinDetails(format, court.name, `${entrantCount} of ${size} entered`)}</Text>
      </Column>
    </Column>
  );
}
