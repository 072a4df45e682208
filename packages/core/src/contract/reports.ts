import * as v from 'valibot';
import { DAY_MS } from '../rules/durations';
import {
  PLAYER_REPORT_REASONS,
  REPORT_DETAILS_MAX_LENGTH,
  REPORT_REASONS_BY_TARGET_TYPE,
  REPORT_TARGET_TYPES,
} from '../rules/reports';
import { createParagraphSchema, emptySchema, idSchema } from './fields';
import type { RouteTable } from './route-definition';

export const reportTargetSchema = v.object({ targetType: v.picklist(REPORT_TARGET_TYPES), targetId: idSchema });

export type ReportTarget = v.InferOutput<typeof reportTargetSchema>;

export const reportRoutes = {
  createReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a user, message, court, team or match to the moderators, with a copy of its content',
    rateLimit: { maxCount: 50, windowMs: DAY_MS },
    input: v.pipe(
      v.object({
        id: idSchema,
        ...reportTargetSchema.entries,
        reason: v.picklist(PLAYER_REPORT_REASONS, 'Pick a reason'),
        details: createParagraphSchema(0, REPORT_DETAILS_MAX_LENGTH),
      }),
      v.forward(
        v.check(
          ({ targetType, reason }) => REPORT_REASONS_BY_TARGET_TYPE[targetType].includes(reason),
          'Pick a reason',
        ),
        ['reason'],
      ),
      v.forward(
        v.check(({ reason, details }) => reason !== 'other' || details !== '', 'Tell us what is wrong'),
        ['details'],
      ),
    ),
    output: emptySchema,
  },
} as const satisfies RouteTable;
