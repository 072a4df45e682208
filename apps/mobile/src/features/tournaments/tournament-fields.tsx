import type { ApiError } from '@streetball/core/contract/api-error';
import type { ErrorCode } from '@streetball/core/contract/error-codes';
import { DAY_MS } from '@streetball/core/rules/durations';
import type { Format } from '@streetball/core/rules/rating';
import { MAX_TOURNAMENT_LEAD_TIME_MS, TOURNAMENT_SIZES, type TournamentSize } from '@streetball/core/rules/tournaments';
import type { ReactNode } from 'react';
import { getErrorText } from '../../api/error-texts/error-texts';
import { DayPicker, TimeButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { OptionTile } from '../../ui/option-tile';
import { formatCalendarDate } from '../../ui/time';
import { getWallClock } from '../../ui/wall-clock';
import { getEntrantKind } from './tournament-text';

export const NAME_FIELD_PROPS = {
  name: 'name',
  label: 'Name',
  placeholder: 'Winter Classic',
  autoCapitalize: 'words',
  returnKeyType: 'done',
} as const;

/** Shows each refusal of a field's value beside that field. */
export function createFieldRefusalHandlers(
  setError: (name: 'name' | 'startsAt' | 'size', error: { message: string }) => void,
): Partial<Record<ErrorCode, (error: ApiError) => void>> {
  const createHandler = (name: Parameters<typeof setError>[0]) => (error: ApiError) =>
    setError(name, { message: getErrorText(error) });
  return {
    name_not_allowed: createHandler('name'),
    tournament_start_too_soon: createHandler('startsAt'),
    tournament_start_too_late: createHandler('startsAt'),
    size_below_entrant_count: createHandler('size'),
  };
}

interface StartFieldProps {
  value: string;
  timeZone: string;
  error?: string;
  onChange: (value: string) => void;
}

export function StartField({ error, ...props }: StartFieldProps): ReactNode {
  // The day tiles name no month.
  const dateText = formatCalendarDate(getWallClock(props.value, props.timeZone).date, 'EEEE, MMMM d');
  return (
    <Field label="When" hint={`${dateText}. Registration closes at the start.`} error={error}>
      <DayPicker dayCount={MAX_TOURNAMENT_LEAD_TIME_MS / DAY_MS} {...props} />
      <TimeButton label="Start time" {...props} />
    </Field>
  );
}

interface SizeFieldProps {
  value: TournamentSize;
  format: Format;
  error?: string;
  onChange: (value: TournamentSize) => void;
}

export function SizeField({ value, format, error, onChange }: SizeFieldProps): ReactNode {
  const unit = `${getEntrantKind({ format })}s`;
  return (
    <Field
      label="Size"
      hint={`Up to ${value} ${unit} and ${value - 1} games. If fewer enter, top seeds get byes.`}
      error={error}
    >
      <Row>
        {TOURNAMENT_SIZES.map((size) => (
          <OptionTile
            key={size}
            text={String(size)}
            accessibilityLabel={`${size} ${unit}`}
            isSelected={size === value}
            onPress={() => onChange(size)}
          />
        ))}
      </Row>
    </Field>
  );
}
