import type { Message, Thread } from '@streetball/core/contract/chat';
import type { PlayerSummary } from '@streetball/core/contract/users';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { AvatarLink } from '../../ui/avatar';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { formatTime } from '../../ui/time';
import { Touchable } from '../../ui/touchable';
import { useProfile } from '../auth/account-provider';
import { Bubble, BUBBLE_MAX_WIDTH } from './bubble';
import { BLOCKED_MESSAGE_TEXT, isGroupChannel, REMOVED_MESSAGE_TEXT } from './message-texts';
import type { RowPosition } from './thread-rows';

const AVATAR_SIZE = 32;
const AVATAR_GAP = 8;

interface TextMessageProps extends Omit<RowPosition, 'isFirstOfDay'> {
  thread: Thread;
  message: Message;
  sender: PlayerSummary;
  onShowActions: (messageId: string, sender: PlayerSummary) => void;
}

function MessageBubble({ thread, message, sender, isFirstOfGroup, onShowActions }: TextMessageProps): ReactNode {
  const isOwn = sender.id === useProfile().id;
  // The list recycles this component, so the state names the message that it applies to.
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const shape = { isOwn, isFirstOfGroup };

  if (message.isRemoved) return <Bubble text={REMOVED_MESSAGE_TEXT} variant="placeholder" {...shape} />;
  if (isOwn) return <Bubble text={message.text} variant="sent" {...shape} />;
  if (thread.kind !== 'dm' && thread.blockedPlayerIds.includes(sender.id) && expandedId !== message.id) {
    return (
      <Touchable onPress={() => setExpandedId(message.id)}>
        <Bubble text={`${BLOCKED_MESSAGE_TEXT} · Show`} variant="placeholder" {...shape} />
      </Touchable>
    );
  }
  const showActions = (): void => onShowActions(message.id, sender);
  return (
    <Touchable
      aria-label={`${sender.displayName}: ${message.text}`}
      accessibilityActions={[{ name: 'activate', label: 'Report or block' }]}
      onAccessibilityAction={showActions}
      onLongPress={showActions}
    >
      <Bubble text={message.text} variant="received" {...shape} />
    </Touchable>
  );
}

/** A stored message that a player wrote. In a group, the first of a series has the name and the last the avatar. */
export function TextMessage(props: TextMessageProps): ReactNode {
  const { thread, message, sender, isFirstOfGroup, isLastOfGroup, isTimeShown } = props;
  const { timeZone } = usePlatform();
  const isOwn = sender.id === useProfile().id;
  const hasSenderDetails = !isOwn && isGroupChannel(thread);
  const captionStyle = { marginHorizontal: 4, marginLeft: 4 + (hasSenderDetails ? AVATAR_SIZE + AVATAR_GAP : 0) };
  const timeText = formatTime(message.createdAt, timeZone);
  return (
    <Column gap={4}>
      {hasSenderDetails && isFirstOfGroup && (
        <Text variant="captionStrong" size={12} color="textMuted" numberOfLines={1} style={captionStyle}>
          {sender.displayName}
        </Text>
      )}
      <Row align="flex-end" justify={isOwn ? 'flex-end' : 'flex-start'} gap={AVATAR_GAP}>
        {hasSenderDetails && (
          <Column style={{ width: AVATAR_SIZE }}>
            {isLastOfGroup && <AvatarLink id={sender.id} name={sender.displayName} size={AVATAR_SIZE} />}
          </Column>
        )}
        <Column style={{ maxWidth: BUBBLE_MAX_WIDTH }}>
          <MessageBubble {...props} />
        </Column>
      </Row>
      {isTimeShown && (
        <Text variant="caption" size={12} align={isOwn ? 'right' : undefined} style={captionStyle}>
          {isOwn ? `Sent · ${timeText}` : timeText}
        </Text>
      )}
    </Column>
  );
}
