import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { useState, type ReactNode, type Ref } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { TextInput, View, type TextInputProps } from 'react-native';
import { Field, useFieldBoxStyle, type FieldProps } from './field';
import { Icon, type IconComponent } from './icon';
import { MAX_FONT_SCALE, TEXT_STYLES, useTheme } from './theme';

type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** A TextInput with the theme's type and colours, and no box. */
export function Input({ style, ...props }: InputProps): ReactNode {
  const { colors } = useTheme();
  const { fontFamily } = TEXT_STYLES.body;
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        {
          flex: 1,
          minWidth: 0,
          paddingVertical: 14,
          paddingHorizontal: 0,
          fontFamily,
          fontSize: 16,
          color: colors.text,
        },
        style,
      ]}
      {...props}
    />
  );
}

type TextFieldProps = FieldProps & Omit<InputProps, 'onFocus' | 'onBlur'> & { icon?: IconComponent };

export function TextField({ label, hint, error, icon, ...inputProps }: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderColor = isFocused ? 'accent' : 'border';
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={useFieldBoxStyle(error ? 'danger' : idleBorderColor)}>
        {icon && <Icon icon={icon} color="textMuted" weight="regular" />}
        <Input
          aria-label={label}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={inputProps.multiline && { minHeight: 76, textAlignVertical: 'top' }}
          {...inputProps}
        />
      </View>
    </Field>
  );
}

type FormTextFieldProps<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  ...props
}: FormTextFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...props}
    />
  );
}

export function SearchField({ placeholder, ...props }: InputProps & { placeholder: string }): ReactNode {
  return (
    <View style={useFieldBoxStyle()}>
      <Icon icon={MagnifyingGlassIcon} color="textMuted" />
      <Input
        aria-label={placeholder}
        placeholder={placeholder}
        returnKeyType="search"
        autoCorrect={false}
        autoCapitalize="none"
        clearButtonMode="while-editing"
        {...props}
      />
    </View>
  );
}
