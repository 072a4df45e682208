import type { Outcome } from '@streetball/core/contract/ratings';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TONES, useTheme } from '../../ui/theme';

export function OutcomeBadge({ outcome, size = 14 }: { outcome: Outcome; size?: number }): ReactNode {
  const { foreground, background } = TONES[outcome === 'win' ? 'success' : 'danger'];
  const backgroundColor = useTheme().colors[background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 4, backgroundColor }}
    >
      <Text variant="captionStrong" size={Math.round(6 + size / 5)} color={foreground} allowFontScaling={false}>
        {outcome === 'win' ? 'W' : 'L'}
      </Text>
    </Column>
  );
}

/** `outcomes` is oldest first. Renders nothing without a match. */
export function RecentForm({ outcomes }: { outcomes: Outcome[] }): ReactNode {
  if (outcomes.length === 0) return null;
  return (
    <Row gap={2} accessible role="img" aria-label={`Recent form: ${outcomes.join(', ')}`}>
      {outcomes.map((outcome, index) => (
        <OutcomeBadge key={index} outcome={outcome} />
      ))}
    </Row>
  );
}
