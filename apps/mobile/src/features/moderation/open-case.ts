import type { ReportTargetType } from '@streetball/core/rules/reports';
import { router } from 'expo-router';

export function openCase(targetType: ReportTargetType, targetId: string): void {
  router.push({ pathname: '/moderation/case', params: { targetType, targetId } });
}
