import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { FLOATING_SHADOW, RADII, TOUCH_TARGET_SIZE, useTheme } from './theme';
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
