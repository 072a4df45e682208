import { ADULT_AGE, calculateBirthdayInstant, RANKED_MINIMUM_AGE } from '@streetball/core/rules/age';

interface BirthDateColumns {
  birthDate: string;
  sixteenthBirthdayAt: Date;
  eighteenthBirthdayAt: Date;
}

/** The two age thresholds are stored as instants, so that a query compares them with `now` directly. */
export function buildBirthDateColumns(birthDate: string, timeZone: string): BirthDateColumns {
  return {
    birthDate,
    sixteenthBirthdayAt: calculateBirthdayInstant(birthDate, RANKED_MINIMUM_AGE, timeZone),
    eighteenthBirthdayAt: calculateBirthdayInstant(birthDate, ADULT_AGE, timeZone),
  };
}
