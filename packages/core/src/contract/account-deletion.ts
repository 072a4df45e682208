import * as v from 'valibot';
import { HOUR_MS } from '../rules/durations';
import { emptySchema, timestampSchema } from './fields';
import type { RouteTable } from './route-definition';

const recordSchema = v.record(v.string(), v.unknown());

/** A document for the player to keep. The app saves it without reading its fields. */
const dataExportSchema = v.object({
  exportedAt: timestampSchema,
  profile: recordSchema,
  sections: v.record(v.string(), v.array(recordSchema)),
});

export type DataExport = v.InferOutput<typeof dataExportSchema>;

export const accountDeletionRoutes = {
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Permanently erase the personal data of the signed-in player and end every session',
    input: emptySchema,
    output: emptySchema,
  },
  exportData: {
    method: 'POST',
    path: '/me/exports',
    summary: 'Return a copy of the data that is stored about the signed-in player',
    rateLimit: { maxCount: 10, windowMs: HOUR_MS },
    input: emptySchema,
    output: dataExportSchema,
  },
} as const satisfies RouteTable;
