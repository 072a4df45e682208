import type { Run } from '@streetball/core/contract/runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { useCacheRun, useJoinRun } from './run-queries';

export function RunFooter({ run }: { run: Run }): ReactNode {
  const joinRun = useJoinRun();
  const leaveRun = useApiMutation('leaveRun', { onSuccess: useCacheRun() });
  const input = { runId: run.id };

  if (run.status === 'cancelled' || run.status === 'done') {
    return <Button label="See what’s on at this court" onPress={() => router.navigate(`/courts/${run.court.id}`)} />;
  }
  if (run.isJoined) {
    return (
      <Button
        label="Leave run"
        variant="secondary"
        isLoading={leaveRun.isPending}
        onPress={() => leaveRun.mutate(input)}
      />
    );
  }
  return (
    <>
      {run.joinRefusalReason && (
        <Text variant="caption" align="center">
          {ERROR_TEXTS[run.joinRefusalReason]}
        </Text>
      )}
      <Button
        label="Join run"
        isDisabled={run.joinRefusalReason !== null}
        isLoading={joinRun.isPending}
        onPress={() => joinRun.mutate(input)}
      />
    </>
  );
}
