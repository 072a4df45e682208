import * as v from 'valibot';
import { MAX_SKILL_LEVEL, MIN_SKILL_LEVEL } from '../rules/skill';
import { countCodePoints } from '../rules/text';

// A message passed to a validation action is shown beside the form field. The server derives its own technical
// message from the issue's path, type and expected value.

export const idSchema = v.pipe(v.string(), v.uuid(), v.toLowerCase());

export const timestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.check((value) => isCalendarDate(value.slice(0, 10)) && !Number.isNaN(Date.parse(value))),
);

export const calendarDateSchema = v.pipe(v.string('Pick a date'), v.isoDate('Pick a date'), v.check(isCalendarDate));

export const timeZoneSchema = v.pipe(v.string(), v.regex(/^[A-Za-z][\w+/-]{0,63}$/), v.check(isTimeZone));

export const skillLevelSchema = createIntegerSchema(MIN_SKILL_LEVEL, MAX_SKILL_LEVEL);

export const coordinateEntries = { lat: createDegreesSchema(90), lng: createDegreesSchema(180) };

export const emptySchema = v.object({});

function createDegreesSchema(limit: number): v.GenericSchema<number> {
  // PostgreSQL raises an underflow error when the distance formula squares a value very close to zero.
  const flushToZero = (degrees: number): number => (Math.abs(degrees) < 1e-9 ? 0 : degrees);
  return v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit), v.transform(flushToZero));
}

function isCalendarDate(value: string): boolean {
  const date = new Date(value);
  return date.getUTCFullYear() >= 1900 && date.toISOString().startsWith(value);
}

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `Pick a number from ${min} to ${max}`;
  return v.pipe(v.number(message), v.integer(message), v.minValue(min, message), v.maxValue(max, message));
}

function createTextSchema(
  minLength: number,
  maxLength: number,
  normalizeWhitespace: (text: string) => string,
): v.GenericSchema<string> {
  const tooShortMessage = minLength === 1 ? 'Fill this in' : `Use at least ${minLength} characters`;
  const tooLongMessage = `Use at most ${maxLength} characters`;
  return v.pipe(
    v.string(),
    // PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
    v.regex(/^[^\0\ud800-\udfff]*$/u, 'Remove the unreadable characters'),
    v.transform((text) => normalizeWhitespace(text.normalize('NFC')).trim()),
    // Lengths are counted in code points, like char_length in the database constraints.
    v.rawCheck(({ dataset, addIssue }) => {
      if (!dataset.typed) return;
      const length = countCodePoints(dataset.value);
      if (length < minLength) addIssue({ message: tooShortMessage, expected: `at least ${minLength} characters` });
      if (length > maxLength) addIssue({ message: tooLongMessage, expected: `at most ${maxLength} characters` });
    }),
    v.metadata({ minLength, maxLength }),
  );
}

/** Text on one line. Each sequence of whitespace, control or direction-override characters becomes one space. */
export function createLineSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return createTextSchema(minLength, maxLength, (text) => text.replace(/[\s\p{Cc}\u202a-\u202e\u2066-\u2069]+/gu, ' '));
}

/** Text that can contain line breaks. */
export function createParagraphSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return createTextSchema(minLength, maxLength, (text) => text.replace(/\r\n?/g, '\n'));
}
