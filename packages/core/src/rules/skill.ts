export const MIN_SKILL_LEVEL = 1;
export const MAX_SKILL_LEVEL = 5;
export const SKILL_LEVELS = [1, 2, 3, 4, 5] as const;

const SKILL_LABELS = ['Beginner', 'Casual', 'Regular', 'Competitive', 'Elite'];

export interface SkillRange {
  skillMin: number;
  skillMax: number;
}

export function getSkillLabel(skillLevel: number): string {
  const label = SKILL_LABELS[skillLevel - MIN_SKILL_LEVEL];
  if (label === undefined) throw new RangeError(`skillLevel must be an integer from 1 to 5, received ${skillLevel}`);
  return label;
}

export function formatSkillRange({ skillMin, skillMax }: SkillRange): string {
  if (skillMin === MIN_SKILL_LEVEL && skillMax === MAX_SKILL_LEVEL) return 'All levels';
  return skillMin === skillMax ? `Skill ${skillMin}` : `Skill ${skillMin}–${skillMax}`;
}
