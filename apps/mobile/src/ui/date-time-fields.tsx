import { CalendarBlankIcon } from 'phosphor-react-native/src/icons/CalendarBlank';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useState, type ReactNode } from 'react';
import { usePlatform } from '../platform/platform';
import { SelectButton } from './field';
import { OptionTile } from './option-tile';
import { SCROLL_ROW_GAP, ScrollRow } from './scroll-row';
import { formatCalendarDate, formatTime } from './time';
import { useNow } from './use-now';
import { addCalendarDays, convertToInstant, getWallClock } from './wall-clock';

const DAY_TILE_WIDTH = 56;

/** `value` is an ISO timestamp that is shown and edited in `timeZone`, normally the court's. */
interface InstantFieldProps {
  value: string;
  timeZone: string;
  onChange: (value: string) => void;
}

/** Changes the day of `value` and keeps its time. */
export function DayPicker({
  value,
  timeZone,
  onChange,
  dayCount = 15,
}: InstantFieldProps & { dayCount?: number }): ReactNode {
  const today = getWallClock(useNow(), timeZone).date;
  const selected = getWallClock(value, timeZone);
  const dates = Array.from({ length: dayCount }, (_, index) => addCalendarDays(today, index));
  return (
    <ScrollRow initialOffset={(dates.indexOf(selected.date) - 2) * (DAY_TILE_WIDTH + SCROLL_ROW_GAP)}>
      {dates.map((date) => (
        <OptionTile
          key={date}
          width={DAY_TILE_WIDTH}
          caption={date === today ? 'Today' : formatCalendarDate(date, 'EEE')}
          text={formatCalendarDate(date, 'd')}
          accessibilityLabel={formatCalendarDate(date, 'EEEE, MMMM d')}
          isSelected={date === selected.date}
          onPress={() => onChange(convertToInstant({ ...selected, date }, timeZone))}
        />
      ))}
    </ScrollRow>
  );
}

/** Changes the time of `value` and keeps its day. */
export function TimeButton({ label, value, timeZone, onChange }: InstantFieldProps & { label: string }): ReactNode {
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const selected = getWallClock(value, timeZone);
  return (
    <>
      <SelectButton
        label={label}
        icon={ClockIcon}
        value={formatTime(value, timeZone)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="time"
          title={label}
          value={selected.time}
          onCancel={() => setIsOpen(false)}
          onConfirm={(time) => {
            setIsOpen(false);
            onChange(convertToInstant({ ...selected, time }, timeZone));
          }}
        />
      )}
    </>
  );
}

const INITIAL_BIRTH_DATE = '2000-01-01';

interface BirthDateButtonProps {
  /** YYYY-MM-DD, or undefined before the first choice. */
  value: string | undefined;
  onChange: (value: string) => void;
}

export function BirthDateButton({ value, onChange }: BirthDateButtonProps): ReactNode {
  const { DateTimePicker, getNow } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  const text = value ? formatCalendarDate(value, 'MMMM d, yyyy') : null;
  return (
    <>
      <SelectButton
        label="Date of birth"
        icon={CalendarBlankIcon}
        value={text}
        placeholder="Pick a date"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateTimePicker
          mode="date"
          title="Date of birth"
          value={value ?? INITIAL_BIRTH_DATE}
          maximumDate={getNow()}
          onCancel={() => setIsOpen(false)}
          onConfirm={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
