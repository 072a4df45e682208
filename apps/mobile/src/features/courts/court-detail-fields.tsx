import { MAX_HOOP_COUNT, MIN_HOOP_COUNT } from '@streetball/core/contract/courts';
import type { ReactNode } from 'react';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';
import { Stepper } from '../../ui/stepper';

const SETTING_OPTIONS = [
  { value: false, label: 'Outdoor' },
  { value: true, label: 'Indoor' },
];

export function HoopCountField({
  value,
  onChange,
}: {
  value: number | undefined;
  onChange: (value: number) => void;
}): ReactNode {
  return (
    <Field label="Hoops">
      <Stepper unit="hoops" value={value ?? null} min={MIN_HOOP_COUNT} max={MAX_HOOP_COUNT} onChange={onChange} />
    </Field>
  );
}

export function IndoorField({
  value,
  onChange,
}: {
  value: boolean | undefined;
  onChange: (value: boolean) => void;
}): ReactNode {
  return (
    <Field label="Setting">
      <SegmentedControl options={SETTING_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
