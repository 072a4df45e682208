import type { ChannelSummary } from '@streetball/core/contract/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { AvatarLink } from '../../ui/avatar';
import { CountBadge } from '../../ui/count-badge';
import { Row } from '../../ui/layout';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { formatDay, formatTime, getDayOffset } from '../../ui/time';
import { Touchable } from '../../ui/touchable';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useProfile } from '../auth/account-provider';
import { useOutboxEntries } from './chat-provider';
import { CHANNEL_KIND_LABELS, formatLastMessage } from './message-texts';

const KIND_TAGS = { team: 'Team', match: 'Match' };

/** With large text, the name has a line of its own. */
function ChannelHeading({ channel, timeText }: { channel: ChannelSummary; timeText: string }): ReactNode {
  const { kind, counterpart, unreadCount } = channel;
  const name = (
    <Text variant="bodyStrong" size={16} numberOfLines={1}>
      {counterpart.name}
    </Text>
  );
  const tag = kind !== 'dm' && (
    <Row>
      <Tag label={KIND_TAGS[kind]} />
    </Row>
  );
  const time = (
    <Text variant="caption" size={12} color={unreadCount > 0 ? 'accentText' : 'textMuted'}>
      {timeText}
    </Text>
  );
  return useIsLargeText() ? (
    <>
      {name}
      <Row wrap>
        {tag}
        {time}
      </Row>
    </>
  ) : (
    <Row>
      <Row flex={1}>
        {name}
        {tag}
      </Row>
      {time}
    </Row>
  );
}

export function ChannelRow({ channel, now }: { channel: ChannelSummary; now: Date }): ReactNode {
  const { timeZone } = usePlatform();
  const viewerId = useProfile().id;
  const { id, kind, counterpart, unreadCount, lastActivityAt } = channel;
  const lastEntry = useOutboxEntries()
    .filter((entry) => entry.channelId === id)
    .at(-1);

  const isUnread = unreadCount > 0;
  const isToday = getDayOffset(lastActivityAt, timeZone, now) === 0;
  const timeText = isToday ? formatTime(lastActivityAt, timeZone) : formatDay(lastActivityAt, timeZone, now);
  const previewText = lastEntry
    ? `${lastEntry.refusalCode ? 'Not sent' : 'Pending'}: ${lastEntry.text}`
    : formatLastMessage(channel, viewerId);
  const previewColor = isUnread ? 'text' : 'textMuted';
  const labelParts = [
    counterpart.name,
    CHANNEL_KIND_LABELS[kind],
    isUnread && `${unreadCount} unread`,
    previewText,
    timeText,
  ];

  return (
    <Row gap={12}>
      <AvatarLink id={counterpart.id} name={counterpart.name} kind={counterpart.kind} size={50} />
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => router.push(`/chats/${id}`)}
        style={{ flex: 1, minHeight: 74, justifyContent: 'center', gap: 2, paddingVertical: 12 }}
      >
        <ChannelHeading channel={channel} timeText={timeText} />
        <Row>
          <Text
            size={14}
            color={lastEntry?.refusalCode ? 'danger' : previewColor}
            numberOfLines={1}
            style={{ flex: 1 }}
          >
            {previewText.replace(/\s+/g, ' ')}
          </Text>
          <CountBadge count={unreadCount} />
        </Row>
      </Touchable>
    </Row>
  );
}
