import type { Thread } from '@streetball/core/contract/chat';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/avatar';
import { formatCount, joinDetails } from '../../ui/format';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TOUCH_TARGET_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CHANNEL_KIND_LABELS, isGroupChannel } from './message-texts';

/** Opens the page of the player or team that the thread is named after. */
export function ThreadTitle({ thread }: { thread: Thread }): ReactNode {
  const { id, name, kind } = thread.counterpart;
  const memberCountText = isGroupChannel(thread) && formatCount(thread.members.length, 'player');
  return (
    <Touchable
      aria-label={`Open ${name}`}
      onPress={() => router.push(kind === 'team' ? `/teams/${id}` : `/players/${id}`)}
      style={{ flex: 1 }}
    >
      <Row gap={10} style={{ minHeight: TOUCH_TARGET_SIZE }}>
        <Avatar id={id} name={name} kind={kind} size={38} />
        <Column flex={1}>
          <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {joinDetails(CHANNEL_KIND_LABELS[thread.kind], memberCountText)}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}
