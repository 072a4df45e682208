import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import type { DateTimePickerProps } from '../capabilities';

const MINUTE_INTERVAL = 5;
// Given only a maximum, the Android dialog moves every date before 1970 to 1970-01-01.
const MINIMUM_DATE = new Date(1900, 0, 1);

// The system pickers take a Date in the device's zone. Noon and mid-January avoid every daylight-saving gap, and the
// current year avoids past offsets, on which Hermes and the system can disagree.
function parseValue({ mode, value }: DateTimePickerProps): Date {
  return parseISO(mode === 'date' ? `${value}T12:00` : `${new Date().getFullYear()}-01-20T${value}`);
}

function formatValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}

function IosPicker(props: DateTimePickerProps): ReactNode {
  const { mode, title, maximumDate, onConfirm, onCancel } = props;
  // The wheel shows a value between two steps as the earlier step, and reports no change.
  const [date, setDate] = useState(() =>
    roundToNearestMinutes(parseValue(props), { nearestTo: MINUTE_INTERVAL, roundingMethod: 'floor' }),
  );
  return (
    <Sheet title={title} onClose={onCancel} isScrollable={false}>
      <SystemPicker
        mode={mode}
        display="spinner"
        value={date}
        maximumDate={maximumDate}
        minuteInterval={MINUTE_INTERVAL}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onConfirm(formatValue(mode, date))} />
    </Sheet>
  );
}

/** The imperative API opens the dialog once. The component form would reopen it on each render. */
function AndroidPicker(props: DateTimePickerProps): ReactNode {
  const { mode, maximumDate, onConfirm, onCancel } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: parseValue(props),
      minimumDate: MINIMUM_DATE,
      maximumDate,
      startOnYearSelection: mode === 'date',
      onValueChange: (_, selectedDate) => onConfirm(formatValue(mode, selectedDate)),
      onDismiss: onCancel,
      // Otherwise the field would count as open, and could not open the dialog again.
      onError: onCancel,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

export const NativeDateTimePicker = Platform.OS === 'ios' ? IosPicker : AndroidPicker;
