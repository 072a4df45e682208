import { ApiError } from '@streetball/core/contract/api-error';
import type { ModeratedCourt } from '@streetball/core/contract/moderation-views';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { calculateDistanceMeters } from '@streetball/core/rules/geography';
import type { ModerationActionType } from '@streetball/core/rules/moderation';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import type { Viewer } from '../../infrastructure/session';
import { deleteCheckInsAtCourt } from '../check-ins/apply-court-change';
import { setCourtHidden, setCourtPosition } from '../courts/court-listing';
import { saveCourtDetails } from '../courts/update-court';
import { voidUnstartedMatchesAtCourt } from '../matches/apply-court-change';
import { withdrawOffersAtCourt } from '../offers/apply-court-change';
import { cancelRunsAtCourt } from '../runs/apply-court-change';
import { moveTeamsToCourt } from '../teams/apply-moderation';
import { cancelTournamentsAtCourt } from '../tournaments/cancel-at-court';
import { moveHomeCourts } from '../users/account-standing';
import { findModeratedCourt } from './moderated-courts';
import { performAction } from './perform-action';

type CourtActionInput = RouteParsedInput<'hideCourt'>;

interface CourtAction {
  type: ModerationActionType;
  allowedStatuses: ModeratedCourt['status'][];
  apply: (transaction: TransactionContext, court: ModeratedCourt) => Promise<string | undefined> | Promise<void>;
}

/** A map reports its initial centre with a rounding error, which is not a move. */
const MIN_MOVE_DISTANCE_METERS = 1;

const DETAIL_LABELS = {
  name: 'name',
  hoopCount: 'hoops',
  isIndoor: 'indoor',
  hasLights: 'lights',
  surface: 'surface',
  accessNotes: 'access notes',
} as const;

export function performCourtAction(
  context: ServerContext,
  viewer: Viewer,
  input: CourtActionInput,
  { type, allowedStatuses, apply }: CourtAction,
): Promise<void> {
  return performAction(context, viewer, input, {
    type,
    targetType: 'court',
    targetId: input.courtId,
    async apply(transaction) {
      const court = await findModeratedCourt(transaction.database, input.courtId);
      if (!court || !allowedStatuses.includes(court.status)) {
        throw new ApiError('target_state_changed', `Court ${input.courtId} must be ${allowedStatuses.join(' or ')}`);
      }
      return (await apply(transaction, court)) ?? undefined;
    },
  });
}

/** The profanity filter does not apply, so that a moderator can enter a real name that it refuses. */
export function editCourt(context: ServerContext, viewer: Viewer, input: RouteParsedInput<'editCourt'>): Promise<void> {
  const { details, position } = input;
  return performCourtAction(context, viewer, input, {
    type: 'edit_court',
    allowedStatuses: ['listed', 'hidden'],
    async apply(transaction, court) {
      await saveCourtDetails(transaction, court, details);
      const isMoved = position !== undefined && calculateDistanceMeters(court, position) >= MIN_MOVE_DISTANCE_METERS;
      if (isMoved) await setCourtPosition(transaction, court, position);
      const changedLabels: string[] = (Object.keys(details) as (keyof typeof details)[])
        .filter((key) => details[key] !== court[key])
        .map((key) => DETAIL_LABELS[key]);
      if (isMoved) changedLabels.push('position');
      return `Changed: ${changedLabels.join(', ') || 'nothing'}`;
    },
  });
}

/** Past results stay, so that restoring the court restores its leaderboard. */
export function hideCourt(context: ServerContext, viewer: Viewer, input: CourtActionInput): Promise<void> {
  return performCourtAction(context, viewer, input, {
    type: 'hide_court',
    allowedStatuses: ['listed'],
    async apply(transaction, court) {
      await moveHomeCourts(transaction, court.id, null);
      await deleteCheckInsAtCourt(transaction, court.id);
      await cancelRunsAtCourt(transaction, court.id);
      await moveTeamsToCourt(transaction, court.id, null);
      await withdrawOffersAtCourt(transaction, court.id);
      await voidUnstartedMatchesAtCourt(transaction, court.id);
      await cancelTournamentsAtCourt(transaction, court.id);
      await setCourtHidden(transaction, court, true);
    },
  });
}

export function restoreCourt(context: ServerContext, viewer: Viewer, input: CourtActionInput): Promise<void> {
  return performCourtAction(context, viewer, input, {
    type: 'restore_court',
    allowedStatuses: ['hidden'],
    apply: (transaction, court) => setCourtHidden(transaction, court, false),
  });
}
