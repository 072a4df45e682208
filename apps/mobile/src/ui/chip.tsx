import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { FLOATING_SHADOW, RADII, SCREEN_MARGIN, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  icon?: IconComponent;
  /** `checkbox` toggles independently; `radio` is one of a group. */
  role?: 'checkbox' | 'radio';
  isFloating?: boolean;
}

export function Chip({ label, isSelected, onPress, icon, role = 'radio', isFloating = false }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'background' : 'text';
  const idleBackground = isFloating ? colors.surface : colors.surfaceRaised;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={{ minHeight: TOUCH_TARGET_SIZE, paddingVertical: 4, justifyContent: 'center' }}
    >
      <Row
        gap={6}
        style={{
          paddingHorizontal: 13,
          paddingVertical: 9,
          borderRadius: RADII.pill,
          backgroundColor: isSelected ? colors.text : idleBackground,
          boxShadow: isFloating ? FLOATING_SHADOW : undefined,
        }}
      >
        {icon && <Icon icon={icon} color={color} size={15} weight="fill" />}
        <Text variant="captionStrong" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

/** A horizontally scrolling row that extends into the screen margins. */
export function ScrollRow({ initialOffset = 0, children }: PropsWithChildren<{ initialOffset?: number }>): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const [offset] = useState(initialOffset);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onLayout={() => offset > 0 && scrollRef.current?.scrollTo({ x: offset, animated: false })}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SCREEN_MARGIN, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_MARGIN }}
    >
      {children}
    </ScrollView>
  );
}
