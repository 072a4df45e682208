import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import type { Run } from '@streetball/core/contract/runs';
import type { ServerContext } from '../../infrastructure/context';
import type { Viewer } from '../../infrastructure/session';
import { isBlockedBetween } from '../blocks/block-queries';
import { getActivePlayer } from '../users/viewer';
import { insertRunInvitations } from './run-invitations';
import { assertRunActive, changeRun } from './run-lock';
import { sendRunNotification } from './run-notifications';
import { getRunSummary } from './run-summaries';

export function inviteRunPlayer(
  context: ServerContext,
  viewer: Viewer,
  { runId, playerId }: RouteParsedInput<'inviteRunPlayer'>,
): Promise<Run> {
  return changeRun(context, viewer, runId, async (transaction, run) => {
    if (!run.isHost && !run.isJoined) throw new ApiError('forbidden', `The inviter must host or join run ${runId}`);
    assertRunActive(run);
    const invitee = await getActivePlayer(transaction, playerId);
    const inviteeRun = await getRunSummary(transaction, invitee, runId);
    if (inviteeRun.isHost || inviteeRun.isJoined) return;

    // One code covers all three causes, so that a refusal reveals neither a block nor an age.
    const isRefused =
      inviteeRun.joinRefusalReason === 'join_not_allowed' ||
      (viewer.isAdult && invitee.isUnderSixteen) ||
      (await isBlockedBetween(transaction.database, viewer.id, playerId));
    if (isRefused)
      throw new ApiError('run_invitation_not_allowed', `Player ${playerId} cannot be invited to run ${runId}`);
    if (inviteeRun.joinRefusalReason === 'skill_out_of_range') {
      throw new ApiError('invitee_skill_out_of_range', `Player ${playerId} is outside the skill limit of run ${runId}`);
    }

    const recipientIds = await insertRunInvitations(transaction, { runId, inviterId: viewer.id, userIds: [playerId] });
    const title = `${viewer.displayName} invited you to a run`;
    await sendRunNotification(transaction, runId, { recipientIds, title, actorId: viewer.id });
  });
}
