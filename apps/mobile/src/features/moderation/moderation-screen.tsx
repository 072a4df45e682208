import { router } from 'expo-router';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode } from 'react';
import { usePagedApiQuery } from '../../api/use-api-query';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { PagedList } from '../../ui/paged-list';
import { UnavailableState } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ListSkeleton } from '../../ui/skeleton';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useProfile } from '../auth/account-provider';
import { openCase } from './open-case';
import { AuditEntryRow, ReportRow } from './record-rows';

const TITLE = 'Moderation';
const SEARCH_LABEL = 'Find a player or court';

type Segment = 'open' | 'resolved' | 'log';

const SEGMENTS: { value: Segment; label: string }[] = [
  { value: 'open', label: 'Open' },
  { value: 'resolved', label: 'Closed' },
  { value: 'log', label: 'Audit log' },
];

const EMPTY_TEXTS = {
  open: { title: 'All clear', message: 'No reports are waiting. New ones show up here as they come in.' },
  resolved: { title: 'Nothing closed yet', message: 'Reports move here once a moderator has dealt with them.' },
  log: { title: 'No actions yet', message: 'Everything a moderator does is recorded here.' },
};

function openSearch(): void {
  router.push('/moderation/search');
}

function EmptySegment({ segment }: { segment: Segment }): ReactNode {
  return (
    <EmptyState {...EMPTY_TEXTS[segment]}>
      <Button label={SEARCH_LABEL} variant="secondary" onPress={openSearch} />
    </EmptyState>
  );
}

function ReportList({ status }: { status: 'open' | 'resolved' }): ReactNode {
  const query = usePagedApiQuery('listReports', { status }, { topics: ['account:moderation'] });
  return (
    <PagedList
      query={query}
      getItems={(page) => page.reports}
      keyExtractor={(report) => report.id}
      renderItem={({ item }) => <ReportRow report={item} />}
      skeleton={<ListSkeleton leading="tile" />}
      emptyState={<EmptySegment segment={status} />}
    />
  );
}

function AuditLog(): ReactNode {
  const query = usePagedApiQuery('listAuditEntries', {}, { topics: ['account:moderation'] });
  return (
    <PagedList
      query={query}
      getItems={(page) => page.entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <AuditEntryRow entry={item} onPress={() => openCase(item.targetType, item.targetId)} />}
      emptyState={<EmptySegment segment="log" />}
    />
  );
}

export function ModerationScreen(): ReactNode {
  const [segment, setSegment] = useState<Segment>('open');
  if (!useProfile().isModerator) {
    return (
      <Screen title={TITLE}>
        <UnavailableState title="Not allowed" />
      </Screen>
    );
  }
  return (
    <Screen
      title={TITLE}
      isScrollable={false}
      actions={<IconButton label={SEARCH_LABEL} icon={MagnifyingGlassIcon} onPress={openSearch} />}
    >
      <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 8 }}>
        <SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />
      </Column>
      {segment === 'log' ? <AuditLog /> : <ReportList key={segment} status={segment} />}
    </Screen>
  );
}
