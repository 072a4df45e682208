import { useState, type ReactNode } from 'react';
import type { DateTimePickerProps } from '../src/platform/capabilities';
import { Button } from '../src/ui/button';
import { Sheet } from '../src/ui/sheet';
import { useTheme } from '../src/ui/theme';

export function PreviewDateTimePicker({ mode, title, onConfirm, onCancel, ...props }: DateTimePickerProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [value, setValue] = useState(props.value);
  return (
    <Sheet title={title} onClose={onCancel}>
      <input
        type={mode}
        aria-label={`Picked ${mode}`}
        value={value}
        onChange={(event) => setValue(event.target.value)}
        style={{
          font: '24px Inter_600SemiBold',
          padding: 16,
          border: 0,
          borderRadius: 14,
          color: colors.text,
          background: colors.surfaceRaised,
          colorScheme: scheme,
        }}
      />
      <Button label="Done" onPress={() => (value === '' ? onCancel() : onConfirm(value))} />
    </Sheet>
  );
}
