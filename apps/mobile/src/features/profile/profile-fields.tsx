import { getSkillLabel, SKILL_LEVELS } from '@streetball/core/rules/skill';
import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { OptionTile } from '../../ui/option-tile';
import { FormTextField } from '../../ui/text-field';

export function DisplayNameField<Values extends FieldValues>(props: {
  control: Control<Values>;
  name: FieldPath<Values>;
}): ReactNode {
  return (
    <FormTextField
      {...props}
      label="Display name"
      placeholder="What they call you on the court"
      hint="3 to 20 characters."
      autoComplete="nickname"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}

export function SkillLevelField({ value, onChange }: { value: number; onChange: (value: number) => void }): ReactNode {
  return (
    <Field label="Skill level" hint={`${getSkillLabel(value)}. Hosts use it to keep runs even.`}>
      <Row role="radiogroup" aria-label="Skill level">
        {SKILL_LEVELS.map((level) => (
          <OptionTile
            key={level}
            text={String(level)}
            accessibilityLabel={`${level}, ${getSkillLabel(level)}`}
            isSelected={level === value}
            onPress={() => onChange(level)}
          />
        ))}
      </Row>
    </Field>
  );
}
