import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button, ButtonRow } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { Text } from '../../ui/text';
import { useCacheRun, useHandleRunEntry, useJoinRun } from './run-queries';

function LeaveButton({ run }: { run: Run }): ReactNode {
  const { showConfirmation } = useSheets();
  const leaveRun = useApiMutation('leaveRun', { onSuccess: useCacheRun() });
  const submitLeave = (): void => leaveRun.mutate({ runId: run.id });
  // A leave can be undone by joining again, unless a waitlisted player takes the capacity.
  const confirmLeave = (): void =>
    showConfirmation({
      title: 'Give up your spot?',
      message: 'It goes straight to the next player on the waitlist.',
      confirmLabel: 'Give up spot',
      cancelLabel: 'Stay in',
      isDestructive: true,
      onConfirm: submitLeave,
    });
  return (
    <Button
      label={run.isHost ? 'Sit out' : 'Leave run'}
      variant="secondary"
      flex={1}
      isLoading={leaveRun.isPending}
      onPress={run.waitlistLength > 0 ? confirmLeave : submitLeave}
    />
  );
}

function WaitlistButton({ run }: { run: Run }): ReactNode {
  const joinWaitlist = useApiMutation('joinRunWaitlist', { onSuccess: useHandleRunEntry() });
  const leaveWaitlist = useApiMutation('leaveRunWaitlist', { onSuccess: useCacheRun() });
  const isWaitlisted = run.waitlistPosition !== null;
  const mutation = isWaitlisted ? leaveWaitlist : joinWaitlist;
  return (
    <Button
      label={isWaitlisted ? 'Leave waitlist' : 'Join waitlist'}
      variant={isWaitlisted ? 'secondary' : 'primary'}
      flex={1}
      isLoading={mutation.isPending}
      onPress={() => mutation.mutate({ runId: run.id })}
    />
  );
}

export function RunFooter({ run, onInvite }: { run: Run; onInvite: () => void }): ReactNode {
  const joinRun = useJoinRun();
  const { joinRefusalReason } = run;
  if (!isRunActive(run.status)) {
    const { nextRunId } = run;
    if (nextRunId) return <Button label="See the next one" onPress={() => router.replace(`/runs/${nextRunId}`)} />;
    return <Button label="See what’s on at this court" onPress={() => router.navigate(`/courts/${run.court.id}`)} />;
  }

  const hasWaitlistButton = joinRefusalReason === 'run_full' || run.waitlistPosition !== null;
  const hasInviteButton = (run.isJoined || run.isHost) && !hasWaitlistButton;
  return (
    <>
      {joinRefusalReason && (
        <Text variant="caption" align="center">
          {ERROR_TEXTS[joinRefusalReason]}
        </Text>
      )}
      <ButtonRow>
        {run.isJoined ? (
          <LeaveButton run={run} />
        ) : (
          <Button
            label="Join run"
            variant={hasInviteButton ? 'secondary' : 'primary'}
            flex={1}
            isDisabled={joinRefusalReason !== null}
            isLoading={joinRun.isPending}
            onPress={() => joinRun.mutate({ runId: run.id })}
          />
        )}
        {hasWaitlistButton && <WaitlistButton run={run} />}
        {hasInviteButton && <Button label="Invite players" flex={1} onPress={onInvite} />}
      </ButtonRow>
    </>
  );
}
