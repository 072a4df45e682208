import type { TransactionContext } from '../../infrastructure/database/transaction';
import { removeUserFromAuth } from '../auth/remove-user';
import { removeUserFromBlocks } from '../blocks/remove-user';
import { removeUserFromChat } from '../chat/remove-user';
import { removeUserFromCheckIns } from '../check-ins/remove-user';
import { removeUserFromCourts } from '../courts/remove-user';
import { removeUserFromMatches } from '../matches/remove-user';
import { removeUserFromModeration } from '../moderation/remove-user';
import { removeUserFromNotifications } from '../notifications/remove-user';
import { removeUserFromOffers } from '../offers/remove-user';
import { removeUserFromRatings } from '../ratings/remove-user';
import { removeUserFromReports } from '../reports/remove-user';
import { removeUserFromRosters } from '../rosters/remove-user';
import { removeUserFromRuns } from '../runs/remove-user';
import { removeUserFromTournaments } from '../tournaments/remove-user';
import { removeUserFromUsers } from '../users/remove-user';

interface RetentionEntry {
  removeUser: (transaction: TransactionContext, userId: string) => Promise<void>;
  /** After the deletion, no row holds the user's id in these columns. */
  erasedColumns: string[];
  /** These columns can keep the id, which then resolves to "Deleted player". Each value is the reason. */
  retainedColumns: Record<string, string>;
}

/**
 * What a deletion does with each column that can reference a user, in execution order. Tests fail when such a column
 * is missing here, and when a deletion leaves the id in a column that is not retained.
 */
export const RETENTION_TABLE: RetentionEntry[] = [
  // Check-ins, runs, teams, offers, matches and tournaments are locked in that order everywhere, to prevent deadlocks.
  {
    removeUser: removeUserFromCheckIns,
    erasedColumns: ['check_ins.user_id', 'home_court_alerts.user_id'],
    retainedColumns: {},
  },
  {
    removeUser: removeUserFromRuns,
    erasedColumns: [
      'run_players.user_id',
      'run_removals.user_id',
      'run_waitlist_entries.user_id',
      'run_invitations.user_id',
      'run_invitations.inviter_id',
    ],
    retainedColumns: {
      'runs.host_id': 'The history of the other players. Notes and announcements are erased.',
      'run_series.host_id': 'The series is cancelled, and its runs reference it.',
    },
  },
  // Rosters precede offers, so that a team's offers pass to its next captain.
  {
    removeUser: removeUserFromRosters,
    erasedColumns: ['team_members.user_id'],
    retainedColumns: { 'teams.captain_id': 'An archived team keeps its last captain.' },
  },
  {
    removeUser: removeUserFromOffers,
    erasedColumns: [],
    retainedColumns: {
      'offers.poster_user_id': 'The offer is closed, and explains the requests that it received.',
      'offers.opponent_user_id': 'The closed challenge belongs to its poster.',
      'offers.player_ids': 'The lineup of a closed offer.',
      'offer_requests.requester_user_id': 'The request is closed, and its message is erased.',
      'offer_requests.player_ids': 'The lineup of a closed request.',
    },
  },
  {
    removeUser: removeUserFromMatches,
    erasedColumns: [],
    retainedColumns: {
      'matches.competitor_id_a': 'The opponent’s history.',
      'matches.competitor_id_b': 'The opponent’s history.',
      'matches.crown_winner_id': 'The opponent’s history.',
      'match_players.user_id': 'The history of teammates and opponents.',
    },
  },
  {
    removeUser: removeUserFromTournaments,
    erasedColumns: ['tournament_players.user_id'],
    retainedColumns: {
      'tournaments.organiser_id': 'The entrants keep their results and titles.',
      'tournaments.champion_id': 'The result of a finished bracket.',
      'tournament_entries.entrant_id': 'A seeded bracket is derived from its entries.',
      'tournament_entries.player_id': 'A seeded bracket is derived from its entries.',
    },
  },
  // Sessions are found by the email, so they go before the profile.
  { removeUser: removeUserFromAuth, erasedColumns: ['sessions.user_id'], retainedColumns: {} },
  {
    removeUser: removeUserFromUsers,
    erasedColumns: [],
    retainedColumns: { 'users.id': 'Retained columns reference the row. Every personal value is overwritten.' },
  },
  {
    removeUser: removeUserFromRatings,
    erasedColumns: ['court_results.user_id'],
    retainedColumns: {
      'ratings.competitor_id': 'On no leaderboard. A score that was already submitted settles against it.',
      'rating_changes.competitor_id': 'The append-only record that explains the opponents’ ratings.',
    },
  },
  {
    removeUser: removeUserFromChat,
    erasedColumns: [],
    retainedColumns: {
      'messages.sender_id': 'The text is erased. The row keeps the sequence numbers of its channel contiguous.',
      'channel_members.user_id': 'Only in a direct channel, whose other member keeps their own messages.',
      'channels.direct_key': 'Only in a direct channel, whose other member keeps their own messages.',
    },
  },
  { removeUser: removeUserFromCourts, erasedColumns: ['courts.added_by'], retainedColumns: {} },
  { removeUser: removeUserFromBlocks, erasedColumns: ['blocks.blocker_id', 'blocks.blocked_id'], retainedColumns: {} },
  {
    removeUser: removeUserFromReports,
    erasedColumns: ['reports.reporter_id'],
    retainedColumns: {
      'reports.target_id': 'A moderator can still resolve the report.',
      'reports.subject_id': 'A moderator can still resolve the report.',
      'report_evidence.user_id': 'The evidence, with its copied name and text, is deleted 90 days later.',
    },
  },
  {
    removeUser: removeUserFromModeration,
    erasedColumns: [],
    retainedColumns: {
      'moderation_actions.moderator_id': 'The audit log.',
      'moderation_actions.subject_id': 'The audit log. Notes about the user are erased.',
      'moderation_actions.target_id': 'The audit log. Notes about the user are erased.',
    },
  },
  // Notifications come last, because the entries above can create notifications that name the user.
  {
    removeUser: removeUserFromNotifications,
    erasedColumns: ['notifications.user_id', 'notifications.actor_id', 'notification_preferences.user_id'],
    retainedColumns: {},
  },
];
