import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { useRouteRun } from './run-queries';

function getRefusal({ isHost, status }: Run): { title: string; message: string } | null {
  if (!isHost) return { title: ERROR_TEXTS.forbidden, message: 'Only the host can do this.' };
  if (isRunActive(status)) return null;
  return {
    title: ERROR_TEXTS[status === 'done' ? 'run_done' : 'run_cancelled'],
    message: 'It can’t be changed anymore.',
  };
}

/** Loads the route's run for one of the host's forms, and explains when the viewer cannot use it. */
export function HostFormScreen({ title, children }: { title: string; children: (run: Run) => ReactNode }): ReactNode {
  return (
    <QueryScreen query={useRouteRun()} title={title} kind="form">
      {(run) => {
        const refusal = getRefusal(run);
        if (!refusal) return children(run);
        return (
          <Screen title={title} kind="form">
            <EmptyState {...refusal}>
              <Button label="Back to the run" onPress={() => router.dismissTo(`/runs/${run.id}`)} />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
