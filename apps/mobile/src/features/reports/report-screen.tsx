import { reportTargetSchema, type ReportTarget } from '@streetball/core/contract/reports';
import type { RouteInput } from '@streetball/core/contract/routes';
import { REPORT_REASONS_BY_TARGET_TYPE, TARGET_NOUNS, type ReportTargetType } from '@streetball/core/rules/reports';
import { useLocalSearchParams } from 'expo-router';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import * as v from 'valibot';
import { useFormSubmission } from '../../api/use-form-submission';
import { useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Notice } from '../../ui/notice';
import { UnavailableState } from '../../ui/query-view';
import { RadioList } from '../../ui/radio-list';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { FormTextField } from '../../ui/text-field';
import { useBlockPlayer } from '../blocks/use-block-player';
import { usePlayerPage } from '../players/use-player-page';
import { REASON_TEXTS } from './report-texts';

const PRIVACY_TEXTS: Record<ReportTargetType, string> = {
  user: 'They won’t know who reported them. To show us something they wrote, report the message itself.',
  message: 'A moderator will see this message and the five before it. The sender won’t know who reported it.',
  court: 'A moderator can correct this court, merge it with a duplicate or take it off the map.',
  team: 'The team won’t know who reported it.',
  match: 'A moderator will see the scores from both sides. The players won’t know who reported it.',
};

function BlockReportedPlayerButton({ playerId }: { playerId: string }): ReactNode {
  const { data: player } = usePlayerPage(playerId);
  const { blockPlayer, isPending } = useBlockPlayer();
  if (player?.status !== 'active' || player.isBlocked) return null;
  return (
    <Button
      label={`Block ${player.displayName}`}
      variant="danger"
      isLoading={isPending}
      onPress={() => blockPlayer(player)}
    />
  );
}

function ReportSent({ target, title }: { target: ReportTarget; title: string }): ReactNode {
  const { senderId } = useLocalSearchParams<{ senderId?: string }>();
  const reportedPlayerId = target.targetType === 'user' ? target.targetId : senderId;
  return (
    <Screen
      kind="form"
      title={title}
      footer={
        <>
          {reportedPlayerId !== undefined && <BlockReportedPlayerButton playerId={reportedPlayerId} />}
          <Button label="Done" onPress={navigateBack} />
        </>
      }
    >
      <EmptyState
        icon={CheckCircleIcon}
        title="Report sent"
        message="Thanks for looking out. A moderator will review it, and you’ll get a notification with the outcome."
      />
    </Screen>
  );
}

function ReportForm({ target }: { target: ReportTarget }): ReactNode {
  const { createId, haptics } = usePlatform();
  const title = `Report ${TARGET_NOUNS[target.targetType]}`;
  const [isSent, setIsSent] = useState(false);
  const form = useRouteForm('createReport', { id: createId(), ...target, details: '' });
  // The type of the route's input requires a reason, which the form lacks until one is picked.
  const { reason, details }: Partial<RouteInput<'createReport'>> = form.watch();
  const { submitForm, isSubmitting } = useFormSubmission('createReport', form, {
    hasUnsavedInput: Boolean(details),
    onSuccess() {
      haptics.playFeedback('success');
      setIsSent(true);
    },
  });

  if (isSent) return <ReportSent target={target} title={title} />;
  return (
    <Screen
      kind="form"
      title={title}
      footer={
        <Button
          label={reason ? 'Send report' : 'Pick a reason first'}
          isDisabled={!reason}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Text color="textMuted">{PRIVACY_TEXTS[target.targetType]}</Text>
      <RadioList
        label="What’s wrong?"
        options={REPORT_REASONS_BY_TARGET_TYPE[target.targetType].map((value) => ({ value, ...REASON_TEXTS[value] }))}
        value={reason}
        onChange={(selectedReason) => {
          form.setValue('reason', selectedReason);
          form.clearErrors();
        }}
      />
      {(reason === 'minor_safety' || reason === 'harassment') && (
        <Notice
          icon={WarningCircleIcon}
          tone="danger"
          title="Is someone in danger right now?"
          message="Call your local emergency number first."
        />
      )}
      <FormTextField
        control={form.control}
        name="details"
        label={reason === 'other' ? 'Details' : 'Details (optional)'}
        placeholder="What happened, and when"
        multiline
      />
    </Screen>
  );
}

export function ReportScreen(): ReactNode {
  const target = v.safeParse(reportTargetSchema, useLocalSearchParams());
  if (target.success) return <ReportForm target={target.output} />;
  return (
    <Screen kind="form" title="Report">
      <UnavailableState />
    </Screen>
  );
}
