import { ABSENT_SIDES, type AbsentSide } from '@streetball/core/rules/bracket';
import { getOppositeSide, type Side } from '@streetball/core/rules/score';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { List, ListRow } from '../../ui/list-row';
import { Touchable } from '../../ui/touchable';

interface ForfeitEntryProps {
  names: Record<Side, string>;
  isFinal: boolean;
  initialAbsentSide: AbsentSide | null;
  isSubmitting: boolean;
  onSubmit: (absentSide: AbsentSide) => void;
}

export function ForfeitEntry({
  names,
  isFinal,
  initialAbsentSide,
  isSubmitting,
  onSubmit,
}: ForfeitEntryProps): ReactNode {
  const [absentSide, setAbsentSide] = useState(initialAbsentSide);

  function describeOption(side: AbsentSide): { title: string; subtitle: string } {
    if (side === 'both') {
      return { title: 'Neither showed', subtitle: isFinal ? 'There is no champion' : 'Their next opponent advances' };
    }
    const winnerName = names[getOppositeSide(side)];
    return {
      title: `${names[side]} didn’t show`,
      subtitle: `${winnerName} ${isFinal ? 'wins the title' : 'advances'}`,
    };
  }

  return (
    <Column gap={10}>
      <Column role="radiogroup">
        <List>
          {ABSENT_SIDES.map((side) => (
            <Touchable key={side} role="radio" aria-checked={side === absentSide} onPress={() => setAbsentSide(side)}>
              <ListRow
                {...describeOption(side)}
                trailing={
                  side === absentSide ? (
                    <Icon icon={CheckCircleIcon} color="accentText" size={26} weight="fill" />
                  ) : (
                    <Icon icon={CheckCircleIcon} color="border" size={26} weight="regular" />
                  )
                }
              />
            </Touchable>
          ))}
        </List>
      </Column>
      <Button
        label={absentSide ? 'Save forfeit' : 'Pick who didn’t show'}
        isDisabled={!absentSide}
        isLoading={isSubmitting}
        onPress={() => absentSide && onSubmit(absentSide)}
      />
    </Column>
  );
}
