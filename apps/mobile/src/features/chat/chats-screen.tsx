import { FlashList } from '@shopify/flash-list';
import type { ChannelSummary } from '@streetball/core/contract/chat';
import { router } from 'expo-router';
import { NotePencilIcon } from 'phosphor-react-native/src/icons/NotePencil';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ReactNode } from 'react';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { formatCount } from '../../ui/format';
import { Column, Divider } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { QueryView } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { SCREEN_MARGIN } from '../../ui/theme';
import { useNow } from '../../ui/use-now';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { ChannelRow } from './channel-row';
import { useOutboxEntries } from './chat-provider';
import { useChannels } from './chat-queries';
import { NewMessageSheet } from './new-message-sheet';

/** A refused message can belong to a channel that is not listed: a new direct channel, or one that the player has left. */
function RefusedMessagesNotice(): ReactNode {
  const refusedEntries = useOutboxEntries().filter((entry) => entry.refusalCode !== null);
  const [firstEntry] = refusedEntries;
  if (!firstEntry) return null;
  return (
    <Column style={{ paddingBottom: 8 }}>
      <Notice
        tone="danger"
        icon={WarningCircleIcon}
        title={`${formatCount(refusedEntries.length, 'message')} not sent`}
        message="Open the chat to retry or discard"
        onPress={() => router.push(`/chats/${firstEntry.channelId}`)}
      />
    </Column>
  );
}

function ChannelList({
  channels,
  onRefresh,
}: {
  channels: ChannelSummary[];
  onRefresh: () => Promise<unknown>;
}): ReactNode {
  const now = useNow();
  return (
    <FlashList
      data={channels}
      keyExtractor={(channel) => channel.id}
      renderItem={({ item }) => <ChannelRow channel={item} now={now} />}
      // A channel that moves to the top must appear, not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN }}
      refreshControl={useRefreshControl(onRefresh)}
      ListHeaderComponent={RefusedMessagesNotice}
      ItemSeparatorComponent={Divider}
    />
  );
}

export function ChatsScreen(): ReactNode {
  const query = useChannels();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  const channels = query.data ?? [];
  return (
    <>
      <Screen
        kind="tab"
        title="Chats"
        actions={<IconButton label="New message" icon={NotePencilIcon} variant="primary" onPress={openSheet} />}
        isScrollable={channels.length === 0}
        onRefresh={query.refetch}
      >
        {channels.length > 0 ? (
          <ChannelList channels={channels} onRefresh={query.refetch} />
        ) : (
          <>
            <RefusedMessagesNotice />
            <QueryView query={query}>
              {() => (
                <EmptyState
                  title="No chats yet"
                  message="Message a player. Your teams and matches get a chat of their own."
                >
                  <Button label="Find a player" onPress={openSheet} />
                </EmptyState>
              )}
            </QueryView>
          </>
        )}
      </Screen>
      {isSheetOpen && <NewMessageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
