import type { Thread } from '@streetball/core/contract/chat';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN } from '../../ui/theme';
import { formatDay } from '../../ui/time';
import { formatSystemMessage } from './message-texts';
import { OutboxMessage } from './outbox-message';
import { TextMessage } from './text-message';
import type { ThreadRow } from './thread-rows';

interface ThreadRowViewProps {
  thread: Thread;
  row: ThreadRow;
  onShowActions: (messageId: string, sender: PlayerSummary) => void;
}

function RowContentView({ thread, row, onShowActions }: ThreadRowViewProps): ReactNode {
  const position = { isFirstOfGroup: row.isFirstOfGroup, isLastOfGroup: row.isLastOfGroup };
  if (row.kind === 'outbox') return <OutboxMessage entry={row.entry} {...position} />;
  const { message } = row;
  if (message.kind === 'text' && message.sender) {
    return (
      <TextMessage
        thread={thread}
        message={message}
        sender={message.sender}
        onShowActions={onShowActions}
        isTimeShown={row.isTimeShown}
        {...position}
      />
    );
  }
  return (
    <Text variant="caption" align="center" style={{ paddingHorizontal: 24, paddingVertical: 2 }}>
      {formatSystemMessage(message)}
    </Text>
  );
}

/** The day separator is part of the row. As a row of its own, it would move the scroll anchor when history loads. */
function RowView(props: ThreadRowViewProps): ReactNode {
  const { timeZone, getNow } = usePlatform();
  const { createdAt, isFirstOfDay, isLastOfGroup } = props.row;
  return (
    <Column style={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: isLastOfGroup ? 8 : 3 }}>
      {isFirstOfDay && (
        <Text variant="captionStrong" color="textMuted" align="center" style={{ paddingTop: 8, paddingBottom: 12 }}>
          {formatDay(createdAt, timeZone, getNow())}
        </Text>
      )}
      <RowContentView {...props} />
    </Column>
  );
}

/** Rows are rebuilt on each change, so they are compared by value. `onShowActions` depends only on the compared fields. */
function arePropsEqual(previous: ThreadRowViewProps, next: ThreadRowViewProps): boolean {
  const getComparedFields = ({ row, thread }: ThreadRowViewProps): unknown[] => [
    row,
    thread.id,
    thread.blockedPlayerIds,
  ];
  const previousFields = getComparedFields(previous);
  return replaceEqualDeep(previousFields, getComparedFields(next)) === previousFields;
}

export const ThreadRowView = memo(RowView, arePropsEqual);
