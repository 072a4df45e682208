import { ACCESS_NOTES_MAX_LENGTH } from '@streetball/core/contract/courts';
import { createLineSchema } from '@streetball/core/contract/fields';
import * as v from 'valibot';
import type { Field } from './columns';
import { parseBoolean } from './parse-values';

const RESTRICTED_ACCESS_VALUES = ['private', 'no', 'closed', 'members', 'residents', 'students', 'military'];

const ACCESS_NOTES = new Map([
  ['permit', 'A permit is needed.'],
  ['customers', 'Customers only.'],
  ['permissive', 'Open with the owner’s permission.'],
]);

const accessNotesSchema = createLineSchema(0, ACCESS_NOTES_MAX_LENGTH);

export function isRestrictedAccess(access: string): boolean {
  return RESTRICTED_ACCESS_VALUES.includes(access.toLowerCase());
}

/** Returns the sentences that players read, or null when they are too long or unreadable. */
export function buildAccessNotes(getValue: (field: Field) => string | undefined): string | null {
  const openingHours = getValue('openingHours');
  const sentences = [
    getValue('accessNotes'),
    ACCESS_NOTES.get(getValue('access')?.toLowerCase() ?? ''),
    parseBoolean(getValue('fee') ?? '') && 'There’s a fee.',
    parseBoolean(getValue('covered') ?? '') && 'Covered.',
    openingHours && `Hours: ${openingHours}.`,
  ];
  const result = v.safeParse(accessNotesSchema, sentences.filter(Boolean).join(' '));
  return result.success ? result.output : null;
}
