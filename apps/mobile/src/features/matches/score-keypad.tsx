import { BackspaceIcon } from 'phosphor-react-native/src/icons/Backspace';
import type { PropsWithChildren, ReactNode } from 'react';
import { usePlatform } from '../../platform/platform';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { RADII, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const KEY_GAP = 6;

function Key({ label, onPress, children }: PropsWithChildren<{ label: string; onPress: () => void }>): ReactNode {
  const { haptics } = usePlatform();
  return (
    <Touchable
      aria-label={label}
      onPress={() => {
        haptics.playFeedback('selection');
        onPress();
      }}
      style={{
        flex: 1,
        minHeight: 50,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.control,
        backgroundColor: useTheme().colors.surfaceRaised,
      }}
    >
      {children}
    </Touchable>
  );
}

interface ScoreKeypadProps {
  onPressDigit: (digit: string) => void;
  onPressNext: () => void;
  onPressDelete: () => void;
}

/** The system number pad has no key that moves to the next field on iOS, and would cover the submit button. */
export function ScoreKeypad({ onPressDigit, onPressNext, onPressDelete }: ScoreKeypadProps): ReactNode {
  const renderDigit = (digit: string): ReactNode => (
    <Key key={digit} label={digit} onPress={() => onPressDigit(digit)}>
      <Text variant="number" size={26}>
        {digit}
      </Text>
    </Key>
  );
  return (
    <Column gap={KEY_GAP}>
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]} gap={KEY_GAP}>
          {digits.map(renderDigit)}
        </Row>
      ))}
      <Row gap={KEY_GAP} align="stretch">
        <Key label="Next score" onPress={onPressNext}>
          <Text variant="bodyStrong">Next</Text>
        </Key>
        {renderDigit('0')}
        <Key label="Delete digit" onPress={onPressDelete}>
          <Icon icon={BackspaceIcon} size={24} />
        </Key>
      </Row>
    </Column>
  );
}
