import type { ReportTargetType } from '@streetball/core/rules/reports';
import { router } from 'expo-router';

/** With `reportId`, an action on the opened case resolves that report. */
export function openCase(targetType: ReportTargetType, targetId: string, reportId?: string): void {
  router.push({ pathname: '/moderation/case', params: { targetType, targetId, ...(reportId && { reportId }) } });
}
