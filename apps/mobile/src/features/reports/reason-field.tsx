import type { PlayerReportReason } from '@streetball/core/rules/reports';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Field } from '../../ui/field';
import { Icon } from '../../ui/icon';
import { ListCard, ListRow } from '../../ui/list-row';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { REASON_TEXTS } from './report-texts';

interface ReasonFieldProps {
  reasons: PlayerReportReason[];
  value: PlayerReportReason | undefined;
  onChange: (reason: PlayerReportReason) => void;
}

function RadioMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const borderColor = useTheme().colors.textMuted;
  if (isSelected) return <Icon icon={CheckCircleIcon} color="accent" size={26} weight="fill" />;
  return <View style={{ width: 22, height: 22, margin: 2, borderRadius: 11, borderWidth: 2, borderColor }} />;
}

export function ReasonField({ reasons, value, onChange }: ReasonFieldProps): ReactNode {
  return (
    <Field label="What’s wrong?">
      <View role="radiogroup" aria-label="Reason">
        <ListCard>
          {reasons.map((reason) => (
            <Touchable key={reason} role="radio" aria-checked={reason === value} onPress={() => onChange(reason)}>
              <ListRow
                title={REASON_TEXTS[reason].title}
                subtitle={REASON_TEXTS[reason].description}
                trailing={<RadioMark isSelected={reason === value} />}
              />
            </Touchable>
          ))}
        </ListCard>
      </View>
    </Field>
  );
}
