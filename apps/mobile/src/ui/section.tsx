import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

type SectionProps = PropsWithChildren<{ title: string; detail?: string; action?: ReactNode; gap?: number }>;

export function Section({ title, detail, action, gap = 8, children }: SectionProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <Column gap={gap}>
      <Row wrap={isLargeText} justify="space-between" gap={12} style={{ rowGap: 4 }}>
        <Text variant="heading">{title}</Text>
        {detail ? (
          <Text variant="caption" style={!isLargeText && { flex: 1, textAlign: 'right' }}>
            {detail}
          </Text>
        ) : null}
        {action}
      </Row>
      {children}
    </Column>
  );
}
