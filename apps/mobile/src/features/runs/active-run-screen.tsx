import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import type { ScreenHeaderProps } from '../../ui/screen-header';
import { useRouteRun } from './run-queries';

type Access = 'host' | 'participant';

interface ActiveRunScreenProps extends Pick<ScreenHeaderProps, 'title' | 'kind'> {
  access: Access;
  children: (run: Run) => ReactNode;
}

function getRefusal(run: Run, access: Access): { title: string; message: string } | null {
  if (!isRunActive(run.status)) {
    return {
      title: ERROR_TEXTS[run.status === 'done' ? 'run_done' : 'run_cancelled'],
      message: 'It can’t be changed anymore.',
    };
  }
  if (run.isHost || (run.isJoined && access === 'participant')) return null;
  return {
    title: ERROR_TEXTS.forbidden,
    message: access === 'host' ? 'Only the host can do this.' : 'Join the run first.',
  };
}

/** Loads the route's run for a screen that changes it, and explains when the viewer cannot. */
export function ActiveRunScreen({ access, children, ...headerProps }: ActiveRunScreenProps): ReactNode {
  return (
    <QueryScreen query={useRouteRun()} {...headerProps}>
      {(run) => {
        const refusal = getRefusal(run, access);
        if (!refusal) return children(run);
        return (
          <Screen {...headerProps}>
            <EmptyState {...refusal}>
              <Button label="Back to the run" onPress={() => router.dismissTo(`/runs/${run.id}`)} />
            </EmptyState>
          </Screen>
        );
      }}
    </QueryScreen>
  );
}
