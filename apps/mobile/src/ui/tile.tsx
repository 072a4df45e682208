import type { PropsWithChildren, ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADII, TONES, useTheme, type Tone } from './theme';
import { formatShortDay, formatTime } from './time';
import { useNow } from './use-now';

function Tile({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].background];
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: 56, height: 56, borderRadius: RADII.control, backgroundColor }}
    >
      {children}
    </Column>
  );
}

/** The leading element of a row for something scheduled. */
export function TimeTile({ instant, timeZone }: { instant: string; timeZone: string }): ReactNode {
  const now = useNow();
  const [time, period] = formatTime(instant, timeZone).split(' ');
  return (
    <Tile tone="neutral">
      <Text variant="label" size={10} allowFontScaling={false} numberOfLines={1}>
        {formatShortDay(instant, timeZone, now)}
      </Text>
      <Text variant="number" size={19} allowFontScaling={false}>
        {time}
      </Text>
      <Text variant="label" size={10} allowFontScaling={false}>
        {period}
      </Text>
    </Tile>
  );
}

export function IconTile({ icon, tone = 'neutral' }: { icon: IconComponent; tone?: Tone }): ReactNode {
  return (
    <Tile tone={tone}>
      <Icon icon={icon} color={TONES[tone].foreground} size={26} weight="fill" />
    </Tile>
  );
}
