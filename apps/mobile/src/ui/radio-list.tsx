import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from './field';
import { Icon } from './icon';
import { ListCard, ListRow } from './list-row';
import { useTheme } from './theme';
import { Touchable } from './touchable';

interface RadioListProps<Value extends string> {
  label: string;
  options: { value: Value; title: string; description?: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const borderColor = useTheme().colors.textMuted;
  if (isSelected) return <Icon icon={CheckCircleIcon} color="accent" size={26} weight="fill" />;
  return <View style={{ width: 22, height: 22, margin: 2, borderRadius: 11, borderWidth: 2, borderColor }} />;
}

/** One choice among options that each need a line of their own. */
export function RadioList<Value extends string>({ label, options, value, onChange }: RadioListProps<Value>): ReactNode {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label}>
        <ListCard>
          {options.map((option) => (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              onPress={() => onChange(option.value)}
            >
              <ListRow
                title={option.title}
                subtitle={option.description}
                trailing={<RadioMark isSelected={option.value === value} />}
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
    </Field>
  );
}
