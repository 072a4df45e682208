import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlatform } from '../platform/platform';
import { IconButton } from './button';
import { useFieldBoxStyle } from './field';
import { Column } from './layout';
import { Text } from './text';

interface StepperProps {
  /** A plural noun, used in the button labels "Fewer hoops" and "More hoops". */
  unit: string;
  /** Null shows a dash until the first step. */
  value: number | null;
  min: number;
  max: number;
  caption?: string;
  onChange: (value: number) => void;
}

export function Stepper({ unit, value, min, max, caption, onChange }: StepperProps): ReactNode {
  const { haptics } = usePlatform();
  function changeValue(delta: number): void {
    haptics.playFeedback('selection');
    onChange(value === null ? min : value + delta);
  }
  return (
    <View style={[useFieldBoxStyle(), { paddingHorizontal: 10, paddingVertical: 9 }]}>
      <IconButton
        label={`Fewer ${unit}`}
        icon={MinusIcon}
        isDisabled={value === null || value <= min}
        onPress={() => changeValue(-1)}
      />
      <Column flex={1} align="center" aria-live="polite">
        <Text variant="number" size={28}>
          {value ?? '–'}
        </Text>
        {caption ? (
          <Text variant="caption" align="center">
            {caption}
          </Text>
        ) : null}
      </Column>
      <IconButton
        label={`More ${unit}`}
        icon={PlusIcon}
        isDisabled={value !== null && value >= max}
        onPress={() => changeValue(1)}
      />
    </View>
  );
}
