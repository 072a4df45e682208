import type { CourtSummary } from '@streetball/core/contract/courts';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Field, SelectButton } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { CourtSearchSheet } from './court-search-sheet';

interface CourtFieldProps {
  label?: string;
  value: CourtSummary | null;
  error?: string;
  onChange: (court: CourtSummary) => void;
  /** Makes the field optional. */
  onClear?: () => void;
}

export function CourtField({ label = 'Court', value, error, onChange, onClear }: CourtFieldProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} error={error}>
      <Row>
        <Column flex={1}>
          <SelectButton
            label={label}
            icon={MapPinIcon}
            value={value?.name ?? null}
            placeholder="Pick a court"
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {value && onClear && <IconButton label="Remove court" icon={XIcon} onPress={onClear} />}
      </Row>
      {isOpen && (
        <CourtSearchSheet
          title="Pick a court"
          onClose={() => setIsOpen(false)}
          onSelect={(court) => {
            setIsOpen(false);
            onChange(court);
          }}
        />
      )}
    </Field>
  );
}
