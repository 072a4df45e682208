import type { FlashListRef } from '@shopify/flash-list';
import type { Thread } from '@streetball/core/contract/chat';
import { useLocalSearchParams } from 'expo-router';
import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../api/connectivity';
import { IconButton } from '../../ui/button';
import { Column, Divider, Row } from '../../ui/layout';
import { getUsableData, QueryFallback } from '../../ui/query-view';
import { Screen } from '../../ui/screen';
import { Skeleton, SkeletonBlock } from '../../ui/skeleton';
import { RADII, TOUCH_TARGET_SIZE } from '../../ui/theme';
import { usePushPrompt } from '../notifications/use-push-prompt';
import { useOutboxEntries } from './chat-provider';
import { useThread } from './chat-queries';
import { MessageList } from './message-list';
import { OutboxMessage } from './outbox-message';
import { ThreadFooter } from './thread-footer';
import { ThreadMatchCard } from './thread-match-card';
import type { ThreadRow } from './thread-rows';
import { ThreadTitle } from './thread-title';
import { useMarkThreadRead } from './use-mark-thread-read';
import { useThreadActions } from './use-thread-actions';

const SKELETON_BUBBLE_WIDTHS = ['55%', '40%', '70%', '50%', '35%'] as const;

function ThreadSkeleton(): ReactNode {
  return (
    <Column flex={1} justify="flex-end">
      <Skeleton>
        {SKELETON_BUBBLE_WIDTHS.map((width, index) => (
          <Row key={width} justify={index % 2 === 0 ? 'flex-start' : 'flex-end'}>
            <SkeletonBlock width={width} height={40} radius={RADII.card} />
          </Row>
        ))}
        <SkeletonBlock height={TOUCH_TARGET_SIZE} radius={RADII.pill} />
      </Skeleton>
    </Column>
  );
}

function ThreadView({ thread }: { thread: Thread }): ReactNode {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const promptForPush = usePushPrompt();
  const { showThreadActions } = useThreadActions(thread);
  useMarkThreadRead(thread);

  function handleQueuedMessage(): void {
    listRef.current?.scrollToEnd({ animated: false });
    promptForPush();
  }

  return (
    // The keyboard covers the bottom inset, which the footer has already reserved.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      <Screen
        title={thread.counterpart.name}
        titleContent={<ThreadTitle thread={thread} />}
        actions={
          thread.sendRefusalReason !== 'player_deleted' && (
            <IconButton label="Chat options" icon={DotsThreeIcon} onPress={showThreadActions} />
          )
        }
        isScrollable={false}
      >
        {thread.match ? <ThreadMatchCard match={thread.match} /> : isOnline && <Divider />}
        <MessageList thread={thread} listRef={listRef} />
        <ThreadFooter thread={thread} onQueued={handleQueuedMessage} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

export function ThreadScreen(): ReactNode {
  const { channelId } = useLocalSearchParams<{ channelId: string }>();
  const query = useThread(channelId);
  const entries = useOutboxEntries().filter((entry) => entry.channelId === channelId);
  const thread = getUsableData(query);
  if (thread) return <ThreadView key={thread.id} thread={thread} />;

  // A player who has lost access to the channel can still read and discard the messages that were not sent.
  return (
    <Screen title="Chat">
      <QueryFallback query={query} skeleton={<ThreadSkeleton />} />
      {entries.map((entry) => (
        <OutboxMessage key={entry.id} entry={entry} isFirstOfGroup isLastOfGroup />
      ))}
    </Screen>
  );
}
