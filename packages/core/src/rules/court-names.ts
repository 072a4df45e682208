import { tokenizeText } from './text';

export const DUPLICATE_COURT_RADIUS_METERS = 50;
export const UNNAMED_COURT_NAME = 'Unnamed court';

const TRIGRAM_SIMILARITY_THRESHOLD = 0.4;

const GENERIC_WORDS = new Set(
  'the and at of no number court courts park parks playground playgrounds school center basketball'.split(' '),
);
const DIRECTIONS = new Set(
  'north south east west northeast northwest southeast southwest upper lower indoor outdoor'.split(' '),
);
const NUMBER_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve',
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
].flatMap((words) => words.split(' ').map((word, index): [string, string] => [word, String(index + 1)]));

// "St" abbreviates both "street" and "saint", so both are normalised to it.
const NORMALIZED_TOKENS = new Map([
  ...NUMBER_WORDS,
  ...Object.entries({
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
    ne: 'northeast',
    nw: 'northwest',
    se: 'southeast',
    sw: 'southwest',
    street: 'st',
    saint: 'st',
    av: 'avenue',
    ave: 'avenue',
    blvd: 'boulevard',
    rd: 'road',
    sq: 'square',
    mt: 'mount',
    ft: 'fort',
    jr: 'junior',
    rec: 'recreation',
    elem: 'elementary',
    centre: 'center',
    ctr: 'center',
    ct: 'court',
    cts: 'courts',
    pk: 'park',
    plgd: 'playground',
    sch: 'school',
    bball: 'basketball',
  }),
]);

/** A letter after "court" labels that court, so the E of "Court E" is not "east". */
function normalizeToken(token: string, previousToken: string | undefined): string {
  if (previousToken === 'court' && token.length === 1) return token;
  return NORMALIZED_TOKENS.get(token) ?? token.replace(/^0+(?=\d)/, '');
}

function getDistinctiveTokens(name: string): string[] {
  // Dotted initials are joined first, so that the S of "P.S. 11" is not read as "south".
  const text = name.replace(/\b(\p{L})\.(?=\p{L}\b)/gu, '$1');
  return tokenizeText(text)
    .flatMap((token) => token.replace(/^(\d+)(st|nd|rd|th)$/, '$1').match(/\p{Nd}+|\P{Nd}+/gu) ?? [])
    .map((token, index, tokens) => normalizeToken(token, tokens[index - 1]))
    .filter((token) => !GENERIC_WORDS.has(token));
}

function isSubset(tokens: string[], otherTokens: string[]): boolean {
  return tokens.every((token) => otherTokens.includes(token));
}

function haveDifferingQualifiers(tokens: string[], otherTokens: string[]): boolean {
  const qualifierKinds = [
    (token: string): boolean => /^\p{Nd}+$/u.test(token),
    // A single letter or a Roman numeral.
    (token: string): boolean => /^(\p{Ll}|x?(i[vx]|v?i{1,3}|v))$/u.test(token),
    (token: string): boolean => DIRECTIONS.has(token),
  ];
  return qualifierKinds.some((isQualifier) => {
    const qualifiers = tokens.filter(isQualifier);
    const otherQualifiers = otherTokens.filter(isQualifier);
    return !isSubset(qualifiers, otherQualifiers) && !isSubset(otherQualifiers, qualifiers);
  });
}

function getTrigrams(tokens: string[]): Set<string> {
  return new Set(
    tokens.flatMap((token) => {
      const characters = Array.from(`  ${token} `);
      return characters.slice(2).map((_, index) => characters.slice(index, index + 3).join(''));
    }),
  );
}

function calculateTrigramSimilarity(tokens: string[], otherTokens: string[]): number {
  const trigrams = getTrigrams(tokens);
  const otherTrigrams = getTrigrams(otherTokens);
  const sharedCount = [...trigrams].filter((trigram) => otherTrigrams.has(trigram)).length;
  return sharedCount / (trigrams.size + otherTrigrams.size - sharedCount);
}

export function isGenericCourtName(name: string): boolean {
  return getDistinctiveTokens(name).length === 0;
}

/** A null name, or one of generic words only, has no tokens and therefore matches every name. */
export function areCourtNamesSimilar(name: string | null, otherName: string | null): boolean {
  const tokens = getDistinctiveTokens(name ?? '');
  const otherTokens = getDistinctiveTokens(otherName ?? '');
  if (haveDifferingQualifiers(tokens, otherTokens)) return false;
  if (isSubset(tokens, otherTokens) || isSubset(otherTokens, tokens)) return true;
  return calculateTrigramSimilarity(tokens, otherTokens) >= TRIGRAM_SIMILARITY_THRESHOLD;
}
