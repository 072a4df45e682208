import type { CourtSummary } from '@streetball/core/contract/courts';
import type { TeamDetails } from '@streetball/core/contract/teams';
import { useState, type ReactNode } from 'react';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { CHANGE_OPTIONS } from '../../api/use-route-form';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { FormTextField } from '../../ui/text-field';
import { CourtField } from '../courts/court-field';

export const TEAM_FIELDS_BY_ERROR_CODE = { name_not_allowed: 'name', team_court_required: 'homeCourtId' } as const;

/** The fields that creating and editing share. Render it inside the form's FormProvider. */
export function TeamFields({ initialCourt }: { initialCourt: CourtSummary | null }): ReactNode {
  const form = useFormContext<TeamDetails>();
  const { errors } = useFormState<TeamDetails>();
  const isRecruiting = useWatch<TeamDetails, 'isRecruiting'>({ name: 'isRecruiting' });
  const [court, setCourt] = useState(initialCourt);

  function selectCourt(selectedCourt: CourtSummary | null): void {
    setCourt(selectedCourt);
    form.setValue('homeCourtId', selectedCourt?.id ?? null, CHANGE_OPTIONS);
  }

  function setRecruiting(value: boolean): void {
    form.setValue('isRecruiting', value, CHANGE_OPTIONS);
    // A home court is required only while recruiting.
    form.clearErrors('homeCourtId');
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Team name"
        placeholder="What do they call you?"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Column gap={8}>
        <CourtField
          label={isRecruiting ? 'Home court' : 'Home court (optional)'}
          value={court}
          error={errors.homeCourtId?.message}
          onChange={selectCourt}
          onClear={() => selectCourt(null)}
        />
        <ListCard>
          <SwitchRow
            title="Recruiting"
            subtitle="Players near your court can ask to join"
            value={isRecruiting}
            onChange={setRecruiting}
          />
        </ListCard>
      </Column>
    </>
  );
}
