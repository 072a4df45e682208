import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { MAX_INLINE_FONT_SCALE, RADII, TONES, useTheme, type Tone } from './theme';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
}

/** Sized by its text inside a Row. */
export function Tag({ label, tone = 'neutral', icon }: TagProps): ReactNode {
  const { foreground, background } = TONES[tone];
  const backgroundColor = useTheme().colors[background];
  return (
    <Row
      gap={4}
      style={{ paddingHorizontal: 9, paddingVertical: 5, borderRadius: RADII.tag, backgroundColor, flexShrink: 1 }}
    >
      {icon && <Icon icon={icon} color={foreground} size={13} weight="fill" />}
      <Text variant="captionStrong" size={12} color={foreground} maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}>
        {label}
      </Text>
    </Row>
  );
}
