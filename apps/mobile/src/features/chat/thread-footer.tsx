import type { Thread } from '@streetball/core/contract/chat';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SCREEN_MARGIN, useTheme } from '../../ui/theme';
import { useBlockPlayer } from '../blocks/use-block-player';
import { Composer } from './composer';

const VERTICAL_PADDING = 12;

function BlockedNotice({ counterpart: { id, name } }: Pick<Thread, 'counterpart'>): ReactNode {
  const { unblockPlayer, isPending } = useBlockPlayer();
  return (
    <Row gap={12} justify="space-between" wrap>
      <Text color="textMuted">You blocked this player.</Text>
      <Button
        label="Unblock"
        variant="secondary"
        size="small"
        isLoading={isPending}
        onPress={() => unblockPlayer({ id, displayName: name })}
      />
    </Row>
  );
}

/** The composer, or the reason why there is none. */
export function ThreadFooter({ thread, onQueued }: { thread: Thread; onQueued: () => void }): ReactNode {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Column
      style={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingTop: VERTICAL_PADDING,
        paddingBottom: insets.bottom + VERTICAL_PADDING,
        borderTopWidth: 1,
        borderColor: colors.border,
      }}
    >
      {thread.sendRefusalReason === null && <Composer channelId={thread.id} onQueued={onQueued} />}
      {thread.sendRefusalReason === 'blocked_by_viewer' && <BlockedNotice counterpart={thread.counterpart} />}
      {thread.sendRefusalReason === 'player_deleted' && (
        <Text color="textMuted" align="center">
          This player has deleted their account.
        </Text>
      )}
    </Column>
  );
}
