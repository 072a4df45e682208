import { ApiError } from '@streetball/core/contract/api-error';
import { courtNameSchema, hoopCountSchema, type CourtSurface } from '@streetball/core/contract/courts';
import { decodeHTMLStrict } from 'entities';
import * as v from 'valibot';
import { assertAcceptableName } from '../../../infrastructure/profanity';

// Each function returns null for text that it cannot interpret.

const COORDINATE_PATTERN = /^(?<number>[+-]?(?:\d+\.?\d*|\.\d+)(?:e[+-]?\d+)?)°?(?<hemisphere>[NSEW])?$/i;

const HTML_TAG_PATTERN = /<\/?[a-z][^<>]*>/gi;

const HEMISPHERE_SIGNS: Record<'lat' | 'lng', Record<string, number>> = { lat: { N: 1, S: -1 }, lng: { E: 1, W: -1 } };

const BOOLEAN_WORDS = new Map([
  ...['yes', 'y', 'true', 't', '1', 'x'].map((word) => [word, true] as const),
  ...['no', 'n', 'false', 'f', '0'].map((word) => [word, false] as const),
]);

const SURFACE_WORDS: Record<CourtSurface, string[]> = {
  asphalt: ['asphalt', 'blacktop', 'tarmac'],
  concrete: ['concrete', 'cement', 'concrete:plates'],
  acrylic: ['acrylic', 'decoturf'],
  rubber: ['rubber', 'rubbercrumb', 'tartan'],
  tiles: ['tiles', 'plastic'],
  wood: ['wood', 'hardwood', 'parquet'],
  other: ['other', 'paving_stones', 'grass', 'artificial_turf', 'clay', 'dirt', 'ground', 'gravel', 'sand', 'unpaved'],
};

/** Reads decimal degrees. A comma is a decimal separator, since no coordinate reaches a thousand. */
export function parseCoordinate(text: string, axis: 'lat' | 'lng'): number | null {
  const compactText = text.normalize('NFKC').replace(/^'|\s/g, '').replace(/[−–]/, '-').replace(',', '.');
  const { number, hemisphere } = COORDINATE_PATTERN.exec(compactText)?.groups ?? {};
  if (number === undefined) return null;
  if (hemisphere === undefined) return Number(number);
  const sign = HEMISPHERE_SIGNS[axis][hemisphere.toUpperCase()];
  return sign === undefined ? null : sign * Math.abs(Number(number));
}

export function parseName(text: string): string | null {
  const result = v.safeParse(courtNameSchema, decodeHTMLStrict(text.replace(HTML_TAG_PATTERN, ' ')));
  if (!result.success) return null;
  try {
    assertAcceptableName(result.output);
    return result.output;
  } catch (error) {
    if (error instanceof ApiError) return null;
    throw error;
  }
}

export function parseHoopCount(text: string): number | null {
  const hoopCount = Number(/^\+?(\d+)([.,]0{1,2})?( hoops?)?$/i.exec(text.normalize('NFKC'))?.[1]);
  return v.is(hoopCountSchema, hoopCount) ? hoopCount : null;
}

export function parseBoolean(text: string): boolean | null {
  return BOOLEAN_WORDS.get(text.toLowerCase()) ?? null;
}

export function parseIndoor(text: string): boolean | null {
  if (/^(indoors?|inside|room|area)$/i.test(text)) return true;
  return /^(outdoors?|outside)$/i.test(text) ? false : parseBoolean(text);
}

/** The `lit` tag can hold a schedule instead of yes. */
export function parseLights(text: string): boolean | null {
  if (/^(automatic|limited|interval|24\/7|sunset.*|dusk.*|\d\d:\d\d-.*)$/i.test(text)) return true;
  return /^disused$/i.test(text) ? false : parseBoolean(text);
}

export function parseSurface(text: string): CourtSurface | null {
  const surfaces = Object.keys(SURFACE_WORDS) as CourtSurface[];
  return surfaces.find((surface) => SURFACE_WORDS[surface].includes(text.toLowerCase())) ?? null;
}
