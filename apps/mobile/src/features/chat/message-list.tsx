import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Thread } from '@streetball/core/contract/chat';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import { useEffect, useMemo, useState, type ReactNode, type RefObject } from 'react';
import { ActivityIndicator, Keyboard, type NativeScrollEvent } from 'react-native';
import { usePlatform } from '../../platform/platform';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { useOutboxEntries } from './chat-provider';
import { ThreadRowView } from './thread-row-view';
import { buildThreadRows, createLocalDateGetter, type ThreadRow } from './thread-rows';
import { useMessageHistory, type MessageHistory } from './use-message-history';
import { useThreadActions } from './use-thread-actions';

// The list follows new messages only while it is within a fifth of a screen of its end.
const SCROLL_POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
  animateAutoScrollToBottom: false,
};

const EMPTY_THREAD_TEXTS: Record<Thread['kind'], string> = {
  dm: 'Say hello and set up a game.',
  team: 'Everyone on the roster sees what you write here.',
  match: 'Settle the details: which hoop, and what you play to.',
};

function isScrolledIntoHistory({ contentSize, contentOffset, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 1.5 * layoutMeasurement.height;
}

function HistoryLoader({ history }: { history: MessageHistory }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column justify="center" style={{ minHeight: TOUCH_TARGET_SIZE }}>
      {history.hasLoadFailed ? (
        <Button label="Load earlier messages" variant="link" size="small" onPress={history.loadOlderMessages} />
      ) : (
        <ActivityIndicator aria-label="Earlier messages" color={colors.textMuted} />
      )}
    </Column>
  );
}

interface MessageListProps {
  thread: Thread;
  listRef: RefObject<FlashListRef<ThreadRow> | null>;
}

export function MessageList({ thread, listRef }: MessageListProps): ReactNode {
  const { timeZone } = usePlatform();
  const { showMessageActions } = useThreadActions(thread);
  const history = useMessageHistory(thread);
  const entries = useOutboxEntries();
  const [isInHistory, setIsInHistory] = useState(false);
  const getLocalDate = useMemo(() => createLocalDateGetter(timeZone), [timeZone]);
  const rows = useMemo(() => {
    const channelEntries = entries.filter((entry) => entry.channelId === thread.id);
    return buildThreadRows(history.messages, channelEntries, getLocalDate);
  }, [history.messages, entries, thread.id, getLocalDate]);

  // FlashList follows a shrinking viewport only in small steps, so dropped frames can leave its end behind the keyboard.
  useEffect(() => {
    if (isInHistory) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      listRef.current?.scrollToEnd({ animated: false }),
    );
    return () => subscription.remove();
  }, [isInHistory, listRef]);

  if (rows.length === 0) {
    return (
      <Column flex={1}>
        <EmptyState icon={ChatCircleIcon} title="No messages yet" message={EMPTY_THREAD_TEXTS[thread.kind]} />
      </Column>
    );
  }
  return (
    <Column flex={1}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        renderItem={({ item }) => <ThreadRowView thread={thread} row={item} onShowActions={showMessageActions} />}
        maintainVisibleContentPosition={SCROLL_POSITION_OPTIONS}
        onStartReached={history.loadOlderMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsInHistory(isScrolledIntoHistory(nativeEvent))}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListHeaderComponent={history.hasOlderMessages ? <HistoryLoader history={history} /> : null}
      />
      {isInHistory && (
        <Column style={{ position: 'absolute', right: SCREEN_MARGIN, bottom: 12 }}>
          <IconButton
            label="Jump to the latest message"
            icon={CaretDownIcon}
            variant="floating"
            onPress={() => listRef.current?.scrollToEnd({ animated: false })}
          />
        </Column>
      )}
    </Column>
  );
}
