import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactNode } from 'react';
import { useIsOnline } from '../../api/connectivity';
import { ERROR_TEXTS } from '../../api/error-texts/error-texts';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showErrorToast } from '../../ui/toast';
import { Bubble, BUBBLE_MAX_WIDTH } from './bubble';
import { useChat } from './chat-provider';
import type { OutboxEntry } from './outbox';

interface OutboxMessageProps {
  entry: OutboxEntry;
  isFirstOfGroup: boolean;
  isLastOfGroup: boolean;
}

/** An own message that is pending or was refused. */
export function OutboxMessage({ entry, isFirstOfGroup, isLastOfGroup }: OutboxMessageProps): ReactNode {
  const { outbox } = useChat();
  const isOnline = useIsOnline();
  const { id, text, refusalCode } = entry;
  return (
    <Column align="flex-end" gap={4}>
      <Column style={{ maxWidth: BUBBLE_MAX_WIDTH }}>
        <Bubble text={text} variant={refusalCode ? 'failed' : 'pending'} isOwn isFirstOfGroup={isFirstOfGroup} />
      </Column>
      {refusalCode === null && isLastOfGroup && (
        <Row gap={4}>
          <Icon icon={ClockIcon} color="textMuted" size={13} weight="regular" />
          <Text variant="caption" size={12}>
            {isOnline ? 'Pending' : 'Pending · sends when you’re back online'}
          </Text>
        </Row>
      )}
      {refusalCode !== null && (
        <>
          <Row gap={4} role="alert">
            <Icon icon={WarningCircleIcon} color="danger" size={14} weight="fill" />
            <Text variant="caption" size={12} color="danger">
              {`Not sent · ${ERROR_TEXTS[refusalCode]}`}
            </Text>
          </Row>
          <Row>
            <Button
              label="Discard"
              variant="secondary"
              size="small"
              onPress={() => void outbox.removeEntry(id).catch(showErrorToast)}
            />
            <Button
              label="Retry"
              variant="secondary"
              size="small"
              onPress={() => void outbox.appendEntry(entry).catch(showErrorToast)}
            />
          </Row>
        </>
      )}
    </Column>
  );
}
