import type { Run } from '@streetball/core/contract/runs';
import { ANNOUNCEMENT_MAX_LENGTH } from '@streetball/core/rules/runs';
import { countCodePoints } from '@streetball/core/rules/text';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import type { ReactNode } from 'react';
import { useFormSubmission } from '../../api/use-form-submission';
import { useRouteForm } from '../../api/use-route-form';
import { usePlatform } from '../../platform/platform';
import { Button } from '../../ui/button';
import { formatCount } from '../../ui/format';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { navigateBack } from '../../ui/screen-header';
import { FormTextField } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { HostFormScreen } from './host-form-screen';
import { useCacheRun } from './run-queries';

const TITLE = 'Announcement';

function AnnouncementForm({ run }: { run: Run }): ReactNode {
  const cacheRun = useCacheRun();
  const form = useRouteForm('postRunAnnouncement', { runId: run.id, id: usePlatform().createId(), text: '' });
  const { submitForm, isSubmitting } = useFormSubmission('postRunAnnouncement', form, {
    onSuccess(updatedRun) {
      cacheRun(updatedRun);
      showToast('Announcement sent');
      navigateBack();
    },
  });
  const recipientCount = run.playerCount - Number(run.isJoined);

  return (
    <Screen
      kind="form"
      title={TITLE}
      gap={20}
      footer={<Button label="Send to everyone" isLoading={isSubmitting} onPress={submitForm} />}
    >
      <Notice
        icon={MegaphoneIcon}
        title={
          recipientCount === 0 ? 'Nobody else has joined yet' : `Notifies ${formatCount(recipientCount, 'player')}`
        }
        message="It stays on the run’s page for everyone who joins."
      />
      <FormTextField
        control={form.control}
        name="text"
        label="Message"
        placeholder="We’re on the far court today"
        hint={`${countCodePoints(form.watch('text'))} of ${ANNOUNCEMENT_MAX_LENGTH}`}
        multiline
        autoFocus
      />
    </Screen>
  );
}

export function PostAnnouncementScreen(): ReactNode {
  return <HostFormScreen title={TITLE}>{(run) => <AnnouncementForm run={run} />}</HostFormScreen>;
}
