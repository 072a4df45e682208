import type { CourtSummary } from '@streetball/core/contract/courts';
import { router, useFocusEffect } from 'expo-router';
import { MapPinIcon } from 'phosphor-react-native/src/icons/MapPin';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useCallback, useState, type ReactNode } from 'react';
import { IconButton } from '../../ui/button';
import { Field, SelectButton } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { useOptionalProfile } from '../auth/account-provider';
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
  const hasAccount = useOptionalProfile() !== null;
  const [sheetState, setSheetState] = useState<'closed' | 'open' | 'suspended'>('closed');
  // The sheet reopens after the Add court screen, and then lists the new court.
  useFocusEffect(useCallback(() => setSheetState((state) => (state === 'suspended' ? 'open' : state)), []));

  function openAddCourt(): void {
    setSheetState('suspended');
    router.push('/courts/new?origin=picker');
  }

  return (
    <Field label={label} error={error}>
      <Row>
        <Column flex={1}>
          <SelectButton
            label={label}
            icon={MapPinIcon}
            value={value?.name ?? null}
            placeholder="Pick a court"
            onPress={() => setSheetState('open')}
          />
        </Column>
        {value && onClear && <IconButton label="Remove court" icon={XIcon} onPress={onClear} />}
      </Row>
      {sheetState === 'open' && (
        <CourtSearchSheet
          title="Pick a court"
          onAddCourt={hasAccount ? openAddCourt : undefined}
          onClose={() => setSheetState('closed')}
          onSelect={(court) => {
            setSheetState('closed');
            onChange(court);
          }}
        />
      )}
    </Field>
  );
}
