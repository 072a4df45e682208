import { messageTextSchema } from '@streetball/core/contract/chat';
import { MESSAGE_MAX_LENGTH } from '@streetball/core/rules/chat';
import { countCodePoints } from '@streetball/core/rules/text';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { usePlatform } from '../../platform/platform';
import { IconButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { Input } from '../../ui/text-field';
import { TOUCH_TARGET_SIZE, useTheme } from '../../ui/theme';
import { showErrorToast } from '../../ui/toast';
import { useChat, useOutboxEntries } from './chat-provider';
import { MAX_OUTBOX_ENTRY_COUNT } from './outbox';
import { useComposerText } from './use-composer-text';

const COUNTER_THRESHOLD = MESSAGE_MAX_LENGTH - 200;
const MAX_INPUT_HEIGHT = 132;

export function Composer({ channelId, onQueued }: { channelId: string; onQueued: () => void }): ReactNode {
  const { colors } = useTheme();
  const { createId, getNow, errorReporter } = usePlatform();
  const { outbox } = useChat();
  const [text, setText] = useComposerText(channelId);
  const isOutboxFull = useOutboxEntries().length >= MAX_OUTBOX_ENTRY_COUNT;

  const result = v.safeParse(messageTextSchema, text);
  const length = countCodePoints(text);
  const validationText = text.trim() === '' ? undefined : result.issues?.[0].message;
  const errorText = isOutboxFull ? 'Too many messages are waiting to be sent' : validationText;

  function queueMessage(): void {
    if (!result.success) return;
    setText('');
    outbox
      .appendEntry({ id: createId(), channelId, text: result.output, createdAt: getNow().toISOString() })
      .then(onQueued, (error: unknown) => {
        setText(text);
        errorReporter.reportError(error);
        showErrorToast(error);
      });
  }

  return (
    <Column gap={6}>
      {(errorText !== undefined || length > COUNTER_THRESHOLD) && (
        <Row justify="space-between" wrap aria-live="polite">
          <Text variant="caption" color="danger">
            {errorText}
          </Text>
          {length > COUNTER_THRESHOLD && <Text variant="caption">{`${length}/${MESSAGE_MAX_LENGTH}`}</Text>}
        </Row>
      )}
      <Row align="flex-end">
        <Input
          aria-label="Message"
          placeholder="Message"
          multiline
          value={text}
          onChangeText={setText}
          style={{
            minHeight: TOUCH_TARGET_SIZE,
            maxHeight: MAX_INPUT_HEIGHT,
            paddingHorizontal: 16,
            paddingVertical: 11,
            borderRadius: TOUCH_TARGET_SIZE / 2,
            borderWidth: 1,
            borderColor: colors.border,
            backgroundColor: colors.surface,
          }}
        />
        <IconButton
          label="Send"
          icon={ArrowUpIcon}
          variant="primary"
          isDisabled={!result.success || isOutboxFull}
          onPress={queueMessage}
        />
      </Row>
    </Column>
  );
}
