import type { PropsWithChildren, ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './text';

type SectionProps = PropsWithChildren<{ title: string; detail?: string; action?: ReactNode; gap?: number }>;

export function Section({ title, detail, action, gap = 8, children }: SectionProps): ReactNode {
  return (
    <Column gap={gap}>
      <Row justify="space-between" gap={12}>
        <Text variant="heading">{title}</Text>
        {detail ? (
          <Text variant="caption" align="right">
            {detail}
          </Text>
        ) : null}
        {action}
      </Row>
      {children}
    </Column>
  );
}
