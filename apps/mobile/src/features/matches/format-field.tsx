import type { Format } from '@streetball/core/rules/rating';
import type { ReactNode } from 'react';
import { Field } from '../../ui/field';
import { SegmentedControl } from '../../ui/segmented-control';

const FORMAT_OPTIONS: { value: Format; label: string }[] = [
  { value: '1v1', label: '1v1 solo' },
  { value: '3v3', label: '3v3 team' },
];

export function FormatField({ value, onChange }: { value: Format; onChange: (format: Format) => void }): ReactNode {
  return (
    <Field label="Format">
      <SegmentedControl options={FORMAT_OPTIONS} value={value} onChange={onChange} />
    </Field>
  );
}
