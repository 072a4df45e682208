import type { ReactNode } from 'react';
import { Row } from './layout';
import { Text } from './text';
import { RADII, useTheme } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({ options, value, onChange }: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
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
              flex: 1,
              minHeight: 44,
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
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
