import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { getReportSummary } from './get-case';
import { performAction } from './perform-action';

export async function dismissReport(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'dismissReport'>,
): Promise<void> {
  const { targetType, targetId } = await getReportSummary(context.database, viewer, input.reportId);
  await performAction(context, viewer, input, {
    type: 'dismiss_report',
    targetType,
    targetId,
    async apply({ database }) {
      // Read again under the lock, because another moderator may have resolved the report meanwhile.
      const { status } = await getReportSummary(database, viewer, input.reportId);
      if (status !== 'open') throw new ApiError('report_resolved', `Report ${input.reportId} is already ${status}`);
    },
  });
}
