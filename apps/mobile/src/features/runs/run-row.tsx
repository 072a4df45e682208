import type { RunSummary } from '@streetball/core/contract/runs';
import { formatSkillRange } from '@streetball/core/rules/skill';
import { router } from 'expo-router';
import { BasketballIcon } from 'phosphor-react-native/src/icons/Basketball';
import { memo, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { IconTile, TimeTile } from '../../ui/tile';
import { useFormatDistance } from '../location/use-format-distance';
import { useJoinRun } from './run-queries';
import { describeRemainingCapacity } from './run-text';

function getViewerTag(run: RunSummary): ReactNode {
  if (run.isHost || run.isJoined) return <Tag tone="success" label={run.isHost ? 'Hosting' : 'You’re in'} />;
  return run.waitlistPosition === null ? undefined : <Tag tone="accent" label={`Waitlist #${run.waitlistPosition}`} />;
}

/** On the court's own page, `isCourtShown` is false and the row is titled by its kind. */
export const RunRow = memo(function RunRow({
  run,
  isCourtShown = true,
}: {
  run: RunSummary;
  isCourtShown?: boolean;
}): ReactNode {
  const formatDistance = useFormatDistance();
  const joinRun = useJoinRun();
  const canJoin = !run.isJoined && !run.isHost && run.joinRefusalReason === null;
  const kindName = run.isWeekly ? 'Weekly run' : 'Pickup run';
  const details = joinDetails(
    !run.isLive && formatSkillRange(run),
    describeRemainingCapacity(run),
    isCourtShown && formatDistance(run.court),
  );
  return (
    <ListRow
      leading={
        run.isLive ? (
          <IconTile icon={BasketballIcon} tone="success" />
        ) : (
          <TimeTile instant={run.startsAt} timeZone={run.court.timeZone} />
        )
      }
      title={isCourtShown ? run.court.name : kindName}
      subtitle={
        <>
          {run.isLive && (
            <Text variant="captionStrong" color="success">
              Live now ·{' '}
            </Text>
          )}
          {run.isInvited && (
            <Text variant="captionStrong" color="accentText">
              Invited ·{' '}
            </Text>
          )}
          {details}
        </>
      }
      trailing={getViewerTag(run)}
      action={
        canJoin && (
          <Button
            label="Join"
            accessibilityLabel={`Join run at ${run.court.name}`}
            size="small"
            isLoading={joinRun.isPending}
            onPress={() => joinRun.mutate({ runId: run.id })}
          />
        )
      }
      onPress={() => router.push(`/runs/${run.id}`)}
    />
  );
});
