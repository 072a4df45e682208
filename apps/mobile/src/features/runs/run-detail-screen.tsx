import type { Run } from '@streetball/core/contract/runs';
import { isRunActive, isSkillInRange } from '@streetball/core/rules/runs';
import { formatSkillRange } from '@streetball/core/rules/skill';
import { router } from 'expo-router';
import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { CellSignalHighIcon } from 'phosphor-react-native/src/icons/CellSignalHigh';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { UserIcon } from 'phosphor-react-native/src/icons/User';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import { useState, type ReactNode } from 'react';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListCard, ListRow } from '../../ui/list-row';
import { QueryScreen } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { ShareButton } from '../../ui/share-button';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { formatDayAndTime, formatDuration } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { useProfile } from '../auth/account-provider';
import { CourtRow } from '../courts/court-row';
import { InvitePlayersSheet } from './invite-players-sheet';
import { ManageRunButton } from './manage-run-button';
import { RunFooter } from './run-footer';
import { RunNotices } from './run-notices';
import { RunPlayersSection } from './run-players-section';
import { useRouteRun } from './run-queries';
import { RunSidesSection } from './run-sides-section';
import { RunSkeleton } from './run-skeleton';
import { buildRunLink } from './run-text';
import { advanceRun } from './run-timing';
import { describeSkillRange } from './skill-range';

const TITLE = 'Pickup run';

function RunStatusTag({ run, now }: { run: Run; now: Date }): ReactNode {
  const timeUntilStartMs = Date.parse(run.startsAt) - now.getTime();
  if (run.status === 'cancelled') return <Tag tone="danger" label="Cancelled" />;
  if (run.status === 'done') return <Tag label="Done" />;
  if (run.isLive) return <Tag tone="success" label="Live now" />;
  return <Tag tone="accent" label={`Starts in ${formatDuration(timeUntilStartMs)}`} />;
}

function RunDetail({ run, now, onRefresh }: { run: Run; now: Date; onRefresh: () => Promise<unknown> }): ReactNode {
  const { skillLevel } = useProfile();
  const [isInviting, setIsInviting] = useState(false);
  const openInvitations = (): void => setIsInviting(true);
  const isActive = isRunActive(run.status);
  // The no-break space keeps AM or PM with its time when the title wraps.
  const startText = formatDayAndTime(run.startsAt, run.court.timeZone, now).replace(/ (?=[AP]M$)/, '\u00a0');
  const { host } = run;
  const isSkillRefused = !run.isHost && !run.isJoined && !isSkillInRange(skillLevel, run);
  return (
    <Screen
      title={TITLE}
      onRefresh={onRefresh}
      actions={
        <>
          {isActive && <ShareButton {...buildRunLink(run)} />}
          <ManageRunButton run={run} />
        </>
      }
      footer={<RunFooter run={run} onInvite={openInvitations} />}
    >
      <Column gap={10}>
        <Row wrap>
          <RunStatusTag run={run} now={now} />
          {run.isJoined && isActive && <Tag tone="success" icon={CheckCircleIcon} label="You’re in" />}
          {run.isWeekly && <Tag icon={CalendarBlankIcon} label="Weekly" />}
        </Row>
        <Text variant="title" size={42} color={isActive ? 'text' : 'textMuted'}>
          {startText}
        </Text>
        <RunNotices run={run} />
        <ListCard>
          <CourtRow court={run.court} />
          <ListRow
            icon={CellSignalHighIcon}
            title={formatSkillRange(run)}
            subtitle={`${describeSkillRange(run)}. You’re\u00a0a\u00a0${skillLevel}.`}
            trailing={
              isActive && (
                <Icon
                  icon={isSkillRefused ? XCircleIcon : CheckCircleIcon}
                  color={isSkillRefused ? 'danger' : 'success'}
                  size={22}
                  weight="fill"
                />
              )
            }
          />
          {host && !run.players.some((player) => player.id === host.id) && (
            <ListRow
              icon={UserIcon}
              title={`Hosted by ${host.displayName}`}
              subtitle="Organising, not playing"
              onPress={() => router.push(`/players/${host.id}`)}
            />
          )}
          {isActive && run.nextRunId && (
            <ListRow
              icon={CalendarBlankIcon}
              title="Repeats weekly"
              subtitle="See the next one"
              onPress={() => router.push(`/runs/${run.nextRunId}`)}
            />
          )}
        </ListCard>
      </Column>
      <RunPlayersSection run={run} onInvite={openInvitations} />
      {run.note !== '' && (
        <Card gap={4}>
          <Text variant="label">From the host</Text>
          <Text>{run.note}</Text>
        </Card>
      )}
      <RunSidesSection run={run} />
      {isInviting && <InvitePlayersSheet run={run} onClose={() => setIsInviting(false)} />}
    </Screen>
  );
}

export function RunDetailScreen(): ReactNode {
  const query = useRouteRun();
  const now = useNow();
  return (
    <QueryScreen query={query} title={TITLE} skeleton={<RunSkeleton />}>
      {(run) => <RunDetail run={advanceRun(run, now)} now={now} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
