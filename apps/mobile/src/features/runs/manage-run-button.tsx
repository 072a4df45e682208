import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { IconButton } from '../../ui/button';
import { useSheets } from '../../ui/sheets-provider';
import { showToast } from '../../ui/toast';
import { useCacheRun } from './run-queries';

/** The host's menu. It renders nothing when the viewer has nothing to manage. */
export function ManageRunButton({ run }: { run: Run }): ReactNode {
  const { showActions, showConfirmation } = useSheets();
  const cancelRun = useApiMutation('cancelRun', { onSuccess: useCacheRun() });
  const cancelSeries = useApiMutation('cancelRunSeries', { onSuccess: () => showToast('Weekly run ended') });
  const isActive = isRunActive(run.status);
  if (!run.isHost || !(isActive || run.isWeekly)) return null;

  const cancelLabel = run.isWeekly ? 'Cancel this week' : 'Cancel run';
  const confirmCancellation = (): void =>
    showConfirmation({
      title: run.isWeekly ? 'Cancel this week’s run?' : 'Cancel this run?',
      message: `Everyone who joined is notified, and it can’t be undone.${run.isWeekly ? ' The other weeks stay on.' : ''}`,
      confirmLabel: cancelLabel,
      cancelLabel: 'Keep it on',
      isDestructive: true,
      onConfirm: () => cancelRun.mutate({ runId: run.id }),
    });
  const confirmSeriesCancellation = (): void =>
    showConfirmation({
      title: 'End this weekly run?',
      message: 'Every week that hasn’t started is cancelled and its players are notified. It can’t be undone.',
      confirmLabel: 'End weekly run',
      cancelLabel: 'Keep it on',
      isDestructive: true,
      onConfirm: () => cancelSeries.mutate({ runId: run.id }),
    });
  const showMenu = (): void =>
    showActions('Manage run', [
      isActive && {
        label: 'Edit run',
        description: 'Time, players and note',
        icon: PencilSimpleIcon,
        onPress: () => router.push(`/runs/${run.id}/edit`),
      },
      isActive && {
        label: 'Send an announcement',
        description: 'Reaches everyone who joined',
        icon: MegaphoneIcon,
        onPress: () => router.push(`/runs/${run.id}/announcements/new`),
      },
      isActive && { label: cancelLabel, icon: XCircleIcon, isDestructive: true, onPress: confirmCancellation },
      run.isWeekly && {
        label: 'End weekly run',
        icon: CalendarBlankIcon,
        isDestructive: true,
        onPress: confirmSeriesCancellation,
      },
    ]);

  return (
    <IconButton
      label="Manage run"
      icon={DotsThreeIcon}
      isLoading={cancelRun.isPending || cancelSeries.isPending}
      onPress={showMenu}
    />
  );
}
