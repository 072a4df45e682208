import { getSkillLabel, SKILL_LEVELS, type SkillRange } from '@streetball/core/rules/skill';
import type { ReactNode } from 'react';
import { Field } from '../../ui/field';
import { Row } from '../../ui/layout';
import { OptionTile } from '../../ui/option-tile';

export function describeSkillRange({ skillMin, skillMax }: SkillRange): string {
  return skillMin === skillMax
    ? `${getSkillLabel(skillMin)} only`
    : `${getSkillLabel(skillMin)} to ${getSkillLabel(skillMax)}`;
}

/** A level outside the range extends it, an end of the range is dropped, and a level inside becomes the only one. */
function toggleSkillLevel({ skillMin, skillMax }: SkillRange, level: number): SkillRange {
  if (level < skillMin || level > skillMax)
    return { skillMin: Math.min(skillMin, level), skillMax: Math.max(skillMax, level) };
  if (level === skillMin && level < skillMax) return { skillMin: level + 1, skillMax };
  if (level === skillMax && level > skillMin) return { skillMin, skillMax: level - 1 };
  return { skillMin: level, skillMax: level };
}

export function SkillRangeField({
  value,
  onChange,
}: {
  value: SkillRange;
  onChange: (value: SkillRange) => void;
}): ReactNode {
  return (
    <Field label="Skill" hint={describeSkillRange(value)}>
      <Row>
        {SKILL_LEVELS.map((level) => (
          <OptionTile
            key={level}
            role="checkbox"
            text={String(level)}
            accessibilityLabel={`${level}, ${getSkillLabel(level)}`}
            isSelected={level >= value.skillMin && level <= value.skillMax}
            onPress={() => onChange(toggleSkillLevel(value, level))}
          />
        ))}
      </Row>
    </Field>
  );
}
