import { COURT_SURFACES, type CourtSurface } from '@streetball/core/contract/courts';
import type { ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { SegmentedControl } from '../../ui/segmented-control';
import { SURFACE_LABELS } from './surface-labels';

const LIGHT_OPTIONS = [
  { value: true, label: 'Lit at night' },
  { value: false, label: 'No lights' },
];

interface AmenityFieldProps<Value> {
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function LightsField(props: AmenityFieldProps<boolean>): ReactNode {
  return (
    <Field label="Lights">
      <SegmentedControl options={LIGHT_OPTIONS} {...props} />
    </Field>
  );
}

export function SurfaceField({ value, onChange }: AmenityFieldProps<CourtSurface>): ReactNode {
  return (
    <Field label="Surface">
      <Row wrap role="radiogroup" aria-label="Surface" style={{ rowGap: 0 }}>
        {COURT_SURFACES.map((surface) => (
          <Chip
            key={surface}
            label={SURFACE_LABELS[surface]}
            isSelected={surface === value}
            onPress={() => onChange(surface)}
          />
        ))}
      </Row>
    </Field>
  );
}
