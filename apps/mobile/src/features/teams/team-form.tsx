import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ApiError } from '@streetball/core/contract/api-error';
import type { CourtSummary } from '@streetball/core/contract/courts';
import { teamDetailsSchema, type TeamDetails } from '@streetball/core/contract/teams';
import { useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { getErrorText } from '../../api/error-texts/error-texts';
import { CHANGE_OPTIONS } from '../../api/use-route-form';
import { Column } from '../../ui/layout';
import { ListCard } from '../../ui/list-row';
import { SwitchRow } from '../../ui/switch-row';
import { FormTextField } from '../../ui/text-field';
import { CourtField } from '../courts/court-field';

interface TeamForm {
  form: UseFormReturn<TeamDetails>;
  /** Shows the server's refusals beside their fields. */
  onRefusal: Record<'name_not_allowed' | 'team_court_required', (error: ApiError) => void>;
}

export function useTeamForm(defaultValues: TeamDetails): TeamForm {
  const form = useForm<TeamDetails>({ resolver: valibotResolver(teamDetailsSchema), defaultValues });
  return {
    form,
    onRefusal: {
      name_not_allowed: (error) => form.setError('name', { message: getErrorText(error) }),
      team_court_required: (error) => form.setError('homeCourtId', { message: getErrorText(error) }),
    },
  };
}

interface TeamFieldsProps {
  form: UseFormReturn<TeamDetails>;
  initialCourt: CourtSummary | null;
}

export function TeamFields({ form, initialCourt }: TeamFieldsProps): ReactNode {
  const [court, setCourt] = useState(initialCourt);

  function selectCourt(selectedCourt: CourtSummary | null): void {
    setCourt(selectedCourt);
    form.setValue('homeCourtId', selectedCourt?.id ?? null, CHANGE_OPTIONS);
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
          label="Home court (optional)"
          value={court}
          error={form.formState.errors.homeCourtId?.message}
          onChange={selectCourt}
          onClear={() => selectCourt(null)}
        />
        <ListCard>
          <SwitchRow
            title="Recruiting"
            subtitle="Players near your court can ask to join"
            value={form.watch('isRecruiting')}
            onChange={(isRecruiting) => form.setValue('isRecruiting', isRecruiting, CHANGE_OPTIONS)}
          />
        </ListCard>
      </Column>
    </>
  );
}
