import type { CourtPresence } from '@streetball/core/contract/check-ins';
import type { MapArea } from '@streetball/core/contract/court-activity';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { memo, type ReactElement, type ReactNode } from 'react';
import { AvatarStack } from '../../ui/avatar';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { IconTile } from '../../ui/tile';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { buildScheduledItems, ScheduledRow, type ScheduledItem } from '../court-activity/scheduled-items';
import { CourtRow } from '../courts/court-row';
import { useFormatDistance } from '../location/use-format-distance';

interface PresenceRowProps {
  court: CourtSummary;
  presence: CourtPresence;
  /** The row stands for this run and opens it. */
  liveRunId: string | undefined;
}

export type NearbyItem =
  | ScheduledItem
  | ({ kind: 'presence'; id: string } & PresenceRowProps)
  | { kind: 'court'; id: string; court: CourtSummary }
  | { kind: 'heading'; id: string; title: string };

/** One court with players now and the next run fit in the resting sheet. Other such courts follow, then the rest by time. */
export function buildActivityItems(area: MapArea): NearbyItem[] {
  const presenceItems = area.presences.flatMap((presence) => {
    const court = area.courts.find(({ id }) => id === presence.courtId);
    const liveRunId = area.runs.find((run) => run.isLive && run.court.id === presence.courtId)?.id;
    return court ? [{ kind: 'presence' as const, id: `presence ${court.id}`, court, presence, liveRunId }] : [];
  });
  const scheduledItems = buildScheduledItems(area).filter(
    ({ id }) => !presenceItems.some((item) => item.liveRunId === id),
  );
  const nextRunItems = scheduledItems.filter((item) => item.kind === 'run').slice(0, 1);
  return [
    ...presenceItems.slice(0, 1),
    ...nextRunItems,
    ...presenceItems.slice(1),
    ...scheduledItems.filter((item) => !nextRunItems.some(({ id }) => id === item.id)),
  ];
}

export function buildCourtItems({ courts }: MapArea): NearbyItem[] {
  if (courts.length === 0) return [];
  return [
    { kind: 'heading', id: 'courts', title: 'Courts nearby' },
    ...courts.map((court) => ({ kind: 'court' as const, id: court.id, court })),
  ];
}

const PresenceRow = memo(function PresenceRow({ court, presence, liveRunId }: PresenceRowProps): ReactNode {
  const formatDistance = useFormatDistance();
  const hasAvatars = !useIsLargeText() && presence.players.length > 0;
  return (
    <ListRow
      leading={<IconTile icon={BasketballIcon} tone="success" />}
      title={court.name}
      subtitle={
        <>
          <Text variant="captionStrong" color="success">
            Live now
          </Text>
          {` · ${joinDetails(`${presence.playerCount}\u00a0playing`, formatDistance(court))}`}
        </>
      }
      trailing={hasAvatars ? <AvatarStack players={presence.players} /> : undefined}
      onPress={() => router.push(liveRunId ? `/runs/${liveRunId}` : `/courts/${court.id}`)}
    />
  );
});

export function renderNearbyItem({ item }: { item: NearbyItem }): ReactElement {
  switch (item.kind) {
    case 'presence':
      return <PresenceRow court={item.court} presence={item.presence} liveRunId={item.liveRunId} />;
    case 'court':
      return <CourtRow court={item.court} />;
    case 'heading':
      return (
        <Text variant="heading" style={{ paddingTop: 20, paddingBottom: 8 }}>
          {item.title}
        </Text>
      );
    default:
      return <ScheduledRow item={item} />;
  }
}
