import { router } from 'expo-router';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import type { ReactNode } from 'react';
import { usePagedApiQuery } from '../../api/use-api-query';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { PagedList } from '../../ui/paged-list';
import { Screen } from '../../ui/screen';
import { useNow } from '../../ui/use-now';
import { NotificationRow } from './notification-row';
import { PushPermissionNotice } from './push-permission-notice';
import { useMarkInboxRead } from './use-mark-inbox-read';

export function InboxScreen(): ReactNode {
  const now = useNow();
  const query = usePagedApiQuery('listNotifications', {}, { topics: ['account:notifications'] });
  const highlightedIds = useMarkInboxRead(query.data?.pages.flatMap((page) => page.notifications) ?? []);

  return (
    <Screen
      title="Notifications"
      isScrollable={false}
      actions={
        <IconButton
          label="Notification settings"
          icon={GearIcon}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <PagedList
        query={query}
        getItems={(page) => page.notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <NotificationRow notification={item} isNew={highlightedIds.includes(item.id)} now={now} />
        )}
        ListHeaderComponent={PushPermissionNotice}
        ListHeaderComponentStyle={{ paddingVertical: 4 }}
        emptyState={
          <EmptyState title="All quiet" message="Runs near you, challenges and replies will show up here.">
            <Button label="Find a run" variant="secondary" onPress={() => router.dismissTo('/')} />
          </EmptyState>
        }
      />
    </Screen>
  );
}
