import type { Run } from '@streetball/core/contract/runs';
import { isRunActive } from '@streetball/core/rules/runs';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { EnvelopeSimpleIcon } from 'phosphor-react-native/src/icons/EnvelopeSimple';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { useApiMutation } from '../../api/use-api-mutation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { formatDayAndTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { useCacheRun } from './run-queries';

function InvitationNotice({ runId }: { runId: string }): ReactNode {
  const declineInvitation = useApiMutation('declineRunInvitation', { onSuccess: useCacheRun() });
  return (
    <Card tone="accent" style={{ paddingVertical: 2, paddingRight: 4 }}>
      <ListRow
        icon={EnvelopeSimpleIcon}
        iconColor="accentText"
        title="You’re invited"
        subtitle="Join to hold your spot."
        action={
          <Button
            label="Decline"
            variant="link"
            size="small"
            isLoading={declineInvitation.isPending}
            onPress={() => declineInvitation.mutate({ runId })}
          />
        }
      />
    </Card>
  );
}

function Announcements({ run }: { run: Run }): ReactNode {
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const announcements = isExpanded ? run.announcements : run.announcements.slice(0, 1);
  const hiddenCount = run.announcements.length - announcements.length;
  return (
    <Card tone="accent" gap={12}>
      {announcements.map(({ id, text, createdAt }) => (
        <Row key={id} gap={12} align="flex-start">
          <Icon icon={MegaphoneIcon} color="accentText" size={22} weight="fill" />
          <Column flex={1} gap={2}>
            <Text>{text}</Text>
            <Text variant="caption">Host · {formatDayAndTime(createdAt, run.court.timeZone, now)}</Text>
          </Column>
        </Row>
      ))}
      {hiddenCount > 0 && (
        <Button label={`Show ${hiddenCount} earlier`} variant="link" size="small" onPress={() => setIsExpanded(true)} />
      )}
    </Card>
  );
}

/** What the viewer must read first: a cancellation, an invitation, a waitlist position and the host's announcements. */
export function RunNotices({ run }: { run: Run }): ReactNode {
  const isActive = isRunActive(run.status);
  return (
    <>
      {run.status === 'cancelled' && (
        <Notice
          icon={XCircleIcon}
          tone="danger"
          title="This run is off"
          message={run.isWeekly ? 'Only this week is cancelled.' : 'There may be another one at this court.'}
        />
      )}
      {isActive && run.isInvited && <InvitationNotice runId={run.id} />}
      {isActive && run.waitlistPosition !== null && (
        <Notice
          icon={ClockIcon}
          tone="accent"
          title={
            run.waitlistPosition === 1
              ? 'You’re next on the waitlist'
              : `You’re #${run.waitlistPosition} on the waitlist`
          }
          message="When a spot opens for you, we’ll put you in and let you know."
        />
      )}
      {run.announcements.length > 0 && <Announcements run={run} />}
    </>
  );
}
