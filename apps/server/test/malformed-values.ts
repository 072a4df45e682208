import fc from 'fast-check';

// Values are JSON text, because JSON.stringify can produce neither 1e999 nor very deep nesting.

const NUMBERS = [
  '0',
  '-0',
  '-1',
  '0.5',
  '1e-200',
  '5e-324',
  '32768',
  '2147483648',
  '9007199254740991',
  '1e308',
  '1e999',
];

const STRINGS = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    'ab\udfff',
    '\u202e\u200b\u0301',
    'ﷺ'.repeat(20),
    '🏀'.repeat(20),
    'x'.repeat(3000),
  ],
  ...["'; drop table users; --", '%_\\', '!&|():*', '<script>', '__proto__', 'constructor', 'NaN', '../..'],
  ...['0000-01-01', '1900-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['2027-01-10T21:00:00.123456789Z', '2027-01-11 21:00:00+23', '2027-01-10T24:00:00Z', 'Etc/GMT+12', 'Factory'],
  ...['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-4FFF-BFFF-FFFFFFFFFFFF'],
];

const STRUCTURES = [
  ...['null', 'true', '[]', '{}', '[null]', '[[],{}]', '{"__proto__":{"a":1}}', '{"toString":1,"constructor":null}'],
  '['.repeat(4000) + ']'.repeat(4000),
  '{"a":'.repeat(1500) + '1' + '}'.repeat(1500),
];

export const KNOWN_MALFORMED_VALUES = [...NUMBERS, ...STRINGS.map((text) => JSON.stringify(text)), ...STRUCTURES];

export const malformedValueArbitrary = fc.oneof(
  fc.constantFrom(...KNOWN_MALFORMED_VALUES),
  fc.json({ maxDepth: 3, stringUnit: 'binary' }),
  fc.string({ unit: fc.integer({ min: 0, max: 0xffff }).map((unit) => String.fromCharCode(unit)) }).map(JSON.stringify),
  fc.double({ min: -200, max: 200, noNaN: true }).map(String),
);

/** Lists the path of every property and array element, at any depth. */
export function listValuePaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listValuePaths(child).map((path) => [key, ...path]),
  ]);
}

export const PLACEHOLDER = 'MALFORMED_VALUE';

/** Returns a copy of `value` with PLACEHOLDER at `path`. */
export function insertPlaceholder(value: object, [key, ...path]: string[]) {
  const child = path.length === 0 ? PLACEHOLDER : insertPlaceholder(value[key], path);
  return Object.assign(structuredClone(value), { [key]: child });
}

export function replaceInJson(json: string, valueJson: string) {
  return json.replace(`"${PLACEHOLDER}"`, () => valueJson);
}

/** A lone surrogate becomes the three bytes that are invalid in UTF-8. */
export function replaceInUrl(url: string, valueJson: string) {
  const text = valueJson.startsWith('"') ? JSON.parse(valueJson) : valueJson.slice(0, 2000);
  const characters = Array.from<string>(text, (character) =>
    /\p{Surrogate}/u.test(character) ? '%ED%A0%80' : encodeURIComponent(character),
  );
  return url.replace(PLACEHOLDER, () => characters.join(''));
}
