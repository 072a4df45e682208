import { ABSENT_SIDES, type AbsentSide } from '@streetball/core/rules/bracket';
import { getOppositeSide, type Side } from '@streetball/core/rules/score';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { RadioList } from '../../ui/radio-list';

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

  function describeOption(side: AbsentSide): { title: string; description: string } {
    if (side === 'both') {
      return {
        title: 'Neither showed',
        description: isFinal ? 'There is no champion' : 'Their next opponent advances',
      };
    }
    const winnerName = names[getOppositeSide(side)];
    return {
      title: `${names[side]} didn’t show`,
      description: `${winnerName} ${isFinal ? 'wins the title' : 'advances'}`,
    };
  }

  return (
    <Column gap={10}>
      <RadioList
        label="Who forfeits"
        options={ABSENT_SIDES.map((side) => ({ value: side, ...describeOption(side) }))}
        value={absentSide ?? undefined}
        onChange={setAbsentSide}
      />
      <Button
        label={absentSide ? 'Save forfeit' : 'Pick who didn’t show'}
        isDisabled={!absentSide}
        isLoading={isSubmitting}
        onPress={() => absentSide && onSubmit(absentSide)}
      />
    </Column>
  );
}
