import { createSlot, getSlotDurationMs, MAX_SLOT_COUNT, type AvailabilitySlot } from '@streetball/core/rules/offers';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { DayPicker, TimeButton } from '../../ui/date-time-fields';
import { Field } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useIsLargeText } from '../../ui/use-is-large-text';
import { useNow } from '../../ui/use-now';
import { addCalendarDays, convertToInstant, getWallClock } from '../../ui/wall-clock';
import { formatSlot } from './offer-texts';

const SELECTABLE_DAY_COUNT = 30;
const MIN_TIME_COLUMN_WIDTH = 170;

function moveSlot(slot: AvailabilitySlot, from: string): AvailabilitySlot {
  return createSlot(Date.parse(from), getSlotDurationMs(slot));
}

/** An end time at or before the start time means the next day. */
function setSlotEnd({ from }: AvailabilitySlot, to: string, timeZone: string): AvailabilitySlot {
  const start = getWallClock(from, timeZone);
  const { time } = getWallClock(to, timeZone);
  return {
    from,
    to: convertToInstant({ date: addCalendarDays(start.date, time > start.time ? 0 : 1), time }, timeZone),
  };
}

/** The hours of the latest slot, one day later. */
function createNextSlot(slots: AvailabilitySlot[], timeZone: string): AvailabilitySlot {
  const latestSlot = slots.reduce((latest, slot) => (slot.from > latest.from ? slot : latest));
  const { date, time } = getWallClock(latestSlot.from, timeZone);
  return moveSlot(latestSlot, convertToInstant({ date: addCalendarDays(date, 1), time }, timeZone));
}

interface SlotEditorProps {
  slot: AvailabilitySlot;
  timeZone: string;
  onChange: (slot: AvailabilitySlot) => void;
}

function SlotEditor({ slot, timeZone, onChange }: SlotEditorProps): ReactNode {
  const timeColumnStyle = { flexGrow: 1, flexBasis: useIsLargeText() ? '100%' : MIN_TIME_COLUMN_WIDTH } as const;
  const startProps = { value: slot.from, timeZone, onChange: (from: string) => onChange(moveSlot(slot, from)) };
  return (
    <>
      <DayPicker {...startProps} dayCount={SELECTABLE_DAY_COUNT} />
      <Row wrap>
        <Column gap={4} style={timeColumnStyle}>
          <Text variant="caption">From</Text>
          <TimeButton label="From" {...startProps} />
        </Column>
        <Column gap={4} style={timeColumnStyle}>
          <Text variant="caption">Until</Text>
          <TimeButton
            label="Until"
            value={slot.to}
            timeZone={timeZone}
            onChange={(to) => onChange(setSlotEnd(slot, to, timeZone))}
          />
        </Column>
      </Row>
    </>
  );
}

interface SlotsFieldProps {
  /** Never empty. */
  slots: AvailabilitySlot[];
  timeZone: string;
  error?: string;
  onChange: (slots: AvailabilitySlot[]) => void;
}

/** One chip per slot, and an editor for the selected one. */
export function SlotsField({ slots, timeZone, error, onChange }: SlotsFieldProps): ReactNode {
  const now = useNow();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const selectedSlot = slots[selectedIndex];

  function addSlot(): void {
    onChange([...slots, createNextSlot(slots, timeZone)]);
    setSelectedIndex(slots.length);
  }

  function removeSelectedSlot(): void {
    onChange(slots.filter((_, index) => index !== selectedIndex));
    setSelectedIndex(Math.max(0, selectedIndex - 1));
  }

  return (
    <Column gap={8}>
      <Field label={`When you’re free · ${slots.length} of ${MAX_SLOT_COUNT}`} error={error}>
        <Row wrap style={{ rowGap: 0 }}>
          {slots.map((slot, index) => (
            <Chip
              key={index}
              label={formatSlot(slot, timeZone, now)}
              isSelected={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </Row>
      </Field>
      {selectedSlot && (
        <SlotEditor
          slot={selectedSlot}
          timeZone={timeZone}
          onChange={(editedSlot) => onChange(slots.map((slot, index) => (index === selectedIndex ? editedSlot : slot)))}
        />
      )}
      <Row wrap justify="space-between">
        {slots.length < MAX_SLOT_COUNT && (
          <Button label="Add another time" icon={PlusIcon} variant="secondary" size="small" onPress={addSlot} />
        )}
        {slots.length > 1 && (
          <Button label="Remove this time" variant="link" size="small" onPress={removeSelectedSlot} />
        )}
      </Row>
    </Column>
  );
}
