import { DAY_MS } from '@streetball/core/rules/durations';
import type { Format } from '@streetball/core/rules/rating';
import { MAX_TOURNAMENT_LEAD_TIME_MS, TOURNAMENT_SIZES, type TournamentSize } from '@streetball/core/rules/tournaments';
import type { ReactNode } from 'react';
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

export const TOURNAMENT_FIELDS_BY_ERROR_CODE = {
  name_not_allowed: 'name',
  tournament_start_too_soon: 'startsAt',
  tournament_start_too_late: 'startsAt',
  size_below_entrant_count: 'size',
} as const;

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
