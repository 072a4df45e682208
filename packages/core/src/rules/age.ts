import { TZDate } from '@date-fns/tz';

export const MINIMUM_AGE = 13;
export const RANKED_MINIMUM_AGE = 16;
export const ADULT_AGE = 18;

/**
 * Returns the instant at which a person born on `birthDate` (YYYY-MM-DD) reaches `age` in `timeZone`.
 * In a common year the date constructor overflows 29 February to 1 March, which is the required rule.
 */
export function calculateBirthdayInstant(birthDate: string, age: number, timeZone: string): Date {
  const year = Number(birthDate.slice(0, 4));
  const monthIndex = Number(birthDate.slice(5, 7)) - 1;
  const day = Number(birthDate.slice(8, 10));
  return new Date(new TZDate(year + age, monthIndex, day, timeZone).getTime());
}

export function hasReachedAge(birthDate: string, age: number, timeZone: string, now: Date): boolean {
  return calculateBirthdayInstant(birthDate, age, timeZone) <= now;
}
