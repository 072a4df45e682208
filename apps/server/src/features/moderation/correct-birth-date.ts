import { ApiError } from '@streetball/core/contract/api-error';
import type { RouteParsedInput } from '@streetball/core/contract/routes';
import { hasReachedAge, MINIMUM_AGE } from '@streetball/core/rules/age';
import type { ServerContext } from '../../infrastructure/context';
import type { TransactionContext } from '../../infrastructure/database/transaction';
import { enqueueJob } from '../../infrastructure/jobs/job';
import type { Viewer } from '../../infrastructure/session';
import { applyRosterChangeToMatches } from '../matches/apply-roster-change';
import { voidOpenMatchesOfPlayer } from '../matches/moderate-match';
import { applyRosterChangeToOffers } from '../offers/apply-roster-change';
import { withdrawUserFromOffers } from '../offers/remove-user';
import { relistEligiblePlayer } from '../ratings/relist-player';
import { removeUserFromRatings } from '../ratings/remove-user';
import { lockTeams } from '../teams/team-lock';
import { publishTeamChange } from '../teams/team-events';
import { applyRosterChangeToTournaments } from '../tournaments/apply-roster-change';
import { withdrawUserFromTournaments } from '../tournaments/remove-user';
import { setBirthDate } from '../users/account-standing';
import { notifyAccount } from './notify-account';
import { performPlayerAction, suspendAccount } from './player-actions';
import { DELETE_UNDERAGE_ACCOUNT_JOB } from './underage-account-job';

/** The player stays on their teams, which cannot play ranked while they have a member under 16. */
async function withdrawFromRankedPlay(transaction: TransactionContext, userId: string): Promise<void> {
  const memberships = await transaction.database
    .selectFrom('teamMembers')
    .select('teamId')
    .where('userId', '=', userId)
    .where('status', '=', 'active')
    .execute();
  const teamIds = memberships.map((membership) => membership.teamId);
  await lockTeams(transaction, teamIds);
  for (const teamId of teamIds) {
    await applyRosterChangeToOffers(transaction, teamId);
    await applyRosterChangeToMatches(transaction, teamId);
    await applyRosterChangeToTournaments(transaction, teamId);
    await publishTeamChange(transaction, teamId);
  }
  await withdrawUserFromOffers(transaction, userId);
  await voidOpenMatchesOfPlayer(transaction, userId);
  await withdrawUserFromTournaments(transaction, userId);
  // A court leaderboard would show everyone where the player plays.
  await removeUserFromRatings(transaction, userId);
}

export function correctBirthDate(
  context: ServerContext,
  viewer: Viewer,
  input: RouteParsedInput<'correctBirthDate'>,
): Promise<void> {
  const { birthDate, isDeletionConfirmed } = input;
  return performPlayerAction(context, viewer, input, 'correct_birth_date', async (transaction, user) => {
    if (!hasReachedAge(birthDate, 0, user.timeZone, transaction.now)) {
      throw new ApiError('invalid_input', 'birthDate must not be in the future');
    }
    if (!hasReachedAge(birthDate, MINIMUM_AGE, user.timeZone, transaction.now)) {
      if (!isDeletionConfirmed) {
        throw new ApiError(
          'below_minimum_age',
          `An age below ${MINIMUM_AGE} deletes the account and needs isDeletionConfirmed`,
        );
      }
      await suspendAccount(transaction, user.id);
      return enqueueJob(transaction, DELETE_UNDERAGE_ACCOUNT_JOB, { userId: user.id });
    }

    const { isUnderSixteen } = await setBirthDate(transaction, user, birthDate);
    if (isUnderSixteen) await withdrawFromRankedPlay(transaction, user.id);
    else await relistEligiblePlayer(transaction, user.id);
    await notifyAccount(transaction, user.id, {
      title: 'Your date of birth was corrected',
      body: isUnderSixteen
        ? 'Ranked is 16+, so your offers, matches and tournament entries have ended. Runs, teams and chat stay open.'
        : 'You can check it in Settings.',
    });
  });
}
