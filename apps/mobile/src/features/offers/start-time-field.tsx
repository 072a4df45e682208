import type { Offer } from '@streetball/core/contract/offer-schemas';
import { getStartTimeOptions } from '@streetball/core/rules/offers';
import { useState, type ReactNode } from 'react';
import { Chip } from '../../ui/chip';
import { Field } from '../../ui/field';
import { Column } from '../../ui/layout';
import { ScrollRow } from '../../ui/scroll-row';
import { Text } from '../../ui/text';
import { formatCalendarDate, formatTime } from '../../ui/time';
import { useNow } from '../../ui/use-now';
import { getWallClock } from '../../ui/wall-clock';

interface StartTimeSelection {
  /** The times of each slot that still has any. */
  timesBySlot: string[][];
  /** Undefined when no time is left. */
  startsAt: string | undefined;
  selectTime: (startsAt: string) => void;
}

/** The earliest time is selected until the player picks another, and again once the picked one has passed. */
export function useStartTimeSelection(offer: Offer): StartTimeSelection {
  const now = useNow();
  const [pickedTime, selectTime] = useState<string | null>(null);
  const timesBySlot = offer.slots.map((slot) => getStartTimeOptions(slot, now)).filter((times) => times.length > 0);
  const times = timesBySlot.flat();
  return { timesBySlot, startsAt: times.find((time) => time === pickedTime) ?? times[0], selectTime };
}

export function StartTimeField({
  selection,
  timeZone,
}: {
  selection: StartTimeSelection;
  timeZone: string;
}): ReactNode {
  return (
    <Field label="Pick a start time">
      {selection.timesBySlot.map(([firstTime = '', ...laterTimes]) => (
        <Column key={firstTime}>
          <Text variant="captionStrong">
            {formatCalendarDate(getWallClock(firstTime, timeZone).date, 'EEEE, MMM d')}
          </Text>
          <ScrollRow>
            {[firstTime, ...laterTimes].map((time) => (
              <Chip
                key={time}
                label={formatTime(time, timeZone)}
                isSelected={time === selection.startsAt}
                onPress={() => selection.selectTime(time)}
              />
            ))}
          </ScrollRow>
        </Column>
      ))}
    </Field>
  );
}
