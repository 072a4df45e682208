import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { PropsWithChildren, ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { RADII, useTheme, type ColorToken } from './theme';
import { Touchable } from './touchable';
import { useIsLargeText } from './use-is-large-text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled form control. The error replaces the hint. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap={8}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="captionStrong" color="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="caption">{hint}</Text> : null}
    </Column>
  );
}

export function useFieldBoxStyle(borderColor: ColorToken = 'border'): ViewStyle {
  const { colors } = useTheme();
  return {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: colors[borderColor],
    backgroundColor: colors.surface,
  };
}

interface SelectButtonProps {
  label: string;
  value: string | null;
  placeholder?: string;
  icon: IconComponent;
  onPress: () => void;
}

/** A field box that opens a picker. */
export function SelectButton({ label, value, placeholder = 'Choose', icon, onPress }: SelectButtonProps): ReactNode {
  return (
    <Touchable aria-label={`${label}: ${value ?? placeholder}`} onPress={onPress} style={useFieldBoxStyle()}>
      <Icon icon={icon} color={value === null ? 'textMuted' : 'accentText'} weight="fill" />
      <Text
        variant={value === null ? 'body' : 'bodyStrong'}
        size={16}
        color={value === null ? 'textMuted' : 'text'}
        numberOfLines={useIsLargeText() ? 3 : 1}
        style={{ flex: 1, paddingVertical: 8 }}
      >
        {value ?? placeholder}
      </Text>
      <Icon icon={CaretRightIcon} color="textMuted" size={16} />
    </Touchable>
  );
}
