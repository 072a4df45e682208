import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { MAX_INLINE_FONT_SCALE, RADII, TOUCH_TARGET_SIZE, useTheme } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="tablist"
      gap={0}
      align="stretch"
      style={{ borderRadius: RADII.control, backgroundColor: colors.surfaceRaised }}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              flexShrink: 1,
              flexBasis: isLargeText ? 'auto' : 0,
              minHeight: TOUCH_TARGET_SIZE,
              paddingHorizontal: 2,
              justifyContent: 'center',
              borderRadius: RADII.control,
              borderWidth: 3,
              borderColor: colors.surfaceRaised,
              backgroundColor: isSelected ? colors.surface : colors.surfaceRaised,
            }}
          >
            <Text
              variant={isSelected ? 'bodyStrong' : 'body'}
              size={14}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
              maxFontSizeMultiplier={MAX_INLINE_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
