import type { Run } from '@streetball/core/contract/runs';
import { formatSkillRange } from '@streetball/core/rules/skill';
import { router, useLocalSearchParams } from 'expo-router';
import { CellSignalHighIcon } from 'phosphor-react-native/src/icons/CellSignalHigh';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { XCircleIcon } from 'phosphor-react-native/src/icons/XCircle';
import type { ReactNode } from 'react';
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
import { RunFooter } from './run-footer';
import { RunPlayersSection } from './run-players-section';
import { useRun } from './run-queries';
import { describeSkillRange } from './skill-range';

const TITLE = 'Pickup run';

function RunStatusTag({ run, now }: { run: Run; now: Date }): ReactNode {
  const timeUntilStartMs = Date.parse(run.startsAt) - now.getTime();
  if (run.status === 'cancelled') return <Tag tone="danger" label="Cancelled" />;
  if (run.status === 'done') return <Tag label="Done" />;
  if (run.isLive || timeUntilStartMs <= 0) return <Tag tone="success" label="Live now" />;
  return <Tag tone="accent" label={`Starts in ${formatDuration(timeUntilStartMs)}`} />;
}

function RunDetail({ run, onRefresh }: { run: Run; onRefresh: () => Promise<unknown> }): ReactNode {
  const now = useNow();
  const { skillLevel } = useProfile();
  const startText = formatDayAndTime(run.startsAt, run.court.timeZone, now);
  const isSkillRefused = run.joinRefusalReason === 'skill_out_of_range';
  return (
    <Screen
      title={TITLE}
      onRefresh={onRefresh}
      actions={<ShareButton path={`/runs/${run.id}`} message={`Run at ${run.court.name}: ${startText}`} />}
      footer={<RunFooter run={run} />}
    >
      <Column gap={10}>
        <Row>
          <RunStatusTag run={run} now={now} />
          {run.isJoined && <Tag tone="success" icon={CheckCircleIcon} label="You’re in" />}
        </Row>
        <Text variant="title" size={42}>
          {startText}
        </Text>
        <ListCard>
          <CourtRow court={run.court} />
          <ListRow
            icon={CellSignalHighIcon}
            title={formatSkillRange(run)}
            subtitle={`${describeSkillRange(run)}. You’re a ${skillLevel}.`}
            trailing={
              <Icon
                icon={isSkillRefused ? XCircleIcon : CheckCircleIcon}
                color={isSkillRefused ? 'danger' : 'success'}
                size={22}
                weight="fill"
              />
            }
          />
        </ListCard>
      </Column>
      <RunPlayersSection run={run} onPressPlayer={(player) => router.push(`/players/${player.id}`)} />
      {run.note !== '' && (
        <Card gap={4}>
          <Text variant="label">From the host</Text>
          <Text>{run.note}</Text>
        </Card>
      )}
    </Screen>
  );
}

export function RunDetailScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const query = useRun(runId);
  return (
    <QueryScreen query={query} title={TITLE}>
      {(run) => <RunDetail run={run} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
