import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { PropsWithChildren, ReactNode } from 'react';
import { Card } from './card';
import { Icon, type IconComponent } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { TONES, type Tone } from './theme';

type NoticeProps = PropsWithChildren<{
  icon: IconComponent;
  title: string;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
}>;

/** A tinted card for something that needs attention. Children appear below the text. */
export function Notice({ icon, title, message, tone = 'neutral', onPress, children }: NoticeProps): ReactNode {
  return (
    <Card tone={tone} onPress={onPress} gap={12}>
      <Row gap={12}>
        <Icon icon={icon} color={TONES[tone].foreground} size={24} weight="fill" />
        <Column flex={1}>
          <Text variant="bodyStrong">{title}</Text>
          {message ? <Text variant="caption">{message}</Text> : null}
        </Column>
        {onPress && <Icon icon={CaretRightIcon} size={16} />}
      </Row>
      {children}
    </Card>
  );
}
