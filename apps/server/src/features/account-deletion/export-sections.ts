import type { Database } from '../../infrastructure/database/database';
import { IS_LISTED_CHANNEL_SQL } from '../chat/list-channels';

type SectionQueryBuilder = (
  database: Database,
  userId: string,
) => { execute: () => Promise<Record<string, unknown>[]> };

/**
 * Each query names its columns, so that a new column is exported only by decision. An export omits credentials and
 * what would expose another player: their messages, their blocks and their reports.
 */
export const EXPORT_SECTIONS: Record<string, SectionQueryBuilder> = {
  sessions: (database, userId) =>
    database.selectFrom('sessions').select(['createdAt', 'lastUsedAt']).where('userId', '=', userId),
  blocks: (database, userId) =>
    database.selectFrom('blocks').select(['blockedId', 'createdAt']).where('blockerId', '=', userId),
  reports: (database, userId) =>
    database
      .selectFrom('reports')
      .select(['targetType', 'targetId', 'reason', 'details', 'status', 'createdAt'])
      .where('reporterId', '=', userId),
  // A dismissal would disclose a report, and a note can name its reporter.
  moderationActions: (database, userId) =>
    database
      .selectFrom('moderationActions')
      .select(['type', 'createdAt'])
      .where('subjectId', '=', userId)
      .where('type', '<>', 'dismiss_report')
      .orderBy('sequenceNumber'),
  notificationPreferences: (database, userId) =>
    database.selectFrom('notificationPreferences').select(['category', 'isEnabled']).where('userId', '=', userId),
  notifications: (database, userId) =>
    database
      .selectFrom('notifications')
      .select(['category', 'title', 'body', 'createdAt', 'readAt'])
      .where('userId', '=', userId)
      .orderBy('sequenceNumber'),
  homeCourtAlerts: (database, userId) =>
    database.selectFrom('homeCourtAlerts').select('sentAt').where('userId', '=', userId),
  channels: (database, userId) =>
    database
      .selectFrom('channelMembers')
      .innerJoin('channels', 'channels.id', 'channelMembers.channelId')
      .select(['channelId', 'kind', 'refId', 'lastReadSequenceNumber'])
      .where('userId', '=', userId)
      .where(IS_LISTED_CHANNEL_SQL),
  messages: (database, userId) =>
    database
      .selectFrom('messages')
      .innerJoin('channels', 'channels.id', 'messages.channelId')
      .select(['channelId', 'channels.kind as channelKind', 'text', 'createdAt', 'removedAt'])
      .where('senderId', '=', userId)
      .where('messages.kind', '=', 'text')
      .orderBy('createdAt'),
  addedCourts: (database, userId) =>
    database.selectFrom('courts').select(['id', 'name', 'lat', 'lng', 'createdAt']).where('addedBy', '=', userId),
  checkIns: (database, userId) =>
    database.selectFrom('checkIns').select(['courtId', 'expiresAt']).where('userId', '=', userId),
  hostedRuns: (database, userId) =>
    database
      .selectFrom('runs')
      .innerJoin('courts', 'courts.id', 'runs.courtId')
      .select(['runs.id', 'courts.name as courtName', 'startsAt', 'skillMin', 'skillMax', 'playerCap'])
      .select(['note', 'seriesId', 'runs.createdAt', 'cancelledAt'])
      .where('hostId', '=', userId)
      .orderBy('startsAt'),
  hostedRunSeries: (database, userId) =>
    database
      .selectFrom('runSeries')
      .select(['id', 'courtId', 'firstStartsAt', 'skillMin', 'skillMax', 'playerCap'])
      .select(['note', 'isHostPlaying', 'cancelledAt'])
      .where('hostId', '=', userId)
      .orderBy('firstStartsAt'),
  runAnnouncements: (database, userId) =>
    database
      .selectFrom('runAnnouncements')
      .innerJoin('runs', 'runs.id', 'runAnnouncements.runId')
      .select(['runId', 'text', 'runAnnouncements.createdAt'])
      .where('hostId', '=', userId),
  joinedRuns: (database, userId) =>
    database
      .selectFrom('runPlayers')
      .innerJoin('runs', 'runs.id', 'runPlayers.runId')
      .innerJoin('courts', 'courts.id', 'runs.courtId')
      .select(['runId', 'courts.name as courtName', 'startsAt', 'joinedAt'])
      .where('userId', '=', userId)
      .orderBy('startsAt'),
  waitlistedRuns: (database, userId) =>
    database.selectFrom('runWaitlistEntries').select('runId').where('userId', '=', userId),
  runRemovals: (database, userId) => database.selectFrom('runRemovals').select('runId').where('userId', '=', userId),
  // `isPending` is omitted from both, because a block clears it.
  sentRunInvitations: (database, userId) =>
    database.selectFrom('runInvitations').select(['runId', 'userId as inviteeId']).where('inviterId', '=', userId),
  receivedRunInvitations: (database, userId) =>
    database.selectFrom('runInvitations').select(['runId', 'inviterId']).where('userId', '=', userId),
  teams: (database, userId) =>
    database
      .selectFrom('teamMembers')
      .innerJoin('teams', 'teams.id', 'teamMembers.teamId')
      .select(['teamId', 'name', 'status', 'joinedAt'])
      .select((expression) => expression('captainId', '=', userId).as('isCaptain'))
      .where('userId', '=', userId),
  offers: (database, userId) =>
    database
      .selectFrom('offers')
      .select(['id', 'format', 'courtId', 'posterTeamId', 'playerIds', 'opponentUserId', 'opponentTeamId'])
      .select(['slots', 'status', 'createdAt'])
      .where('posterUserId', '=', userId)
      .orderBy('createdAt'),
  receivedChallenges: (database, userId) =>
    database
      .selectFrom('offers')
      .select(['id', 'posterUserId', 'courtId', 'slots', 'status', 'createdAt'])
      .where('opponentUserId', '=', userId)
      .orderBy('createdAt'),
  offerRequests: (database, userId) =>
    database
      .selectFrom('offerRequests')
      .select(['offerId', 'requesterTeamId', 'playerIds', 'startsAt', 'message', 'status', 'createdAt'])
      .where('requesterUserId', '=', userId)
      .orderBy('createdAt'),
  matches: (database, userId) =>
    database
      .selectFrom('matchPlayers')
      .innerJoin('matches', 'matches.id', 'matchPlayers.matchId')
      .innerJoin('courts', 'courts.id', 'matches.courtId')
      .select(['matchId', 'format', 'courts.name as courtName', 'scheduledAt', 'status', 'side', 'scoreA', 'scoreB'])
      .where('userId', '=', userId)
      .orderBy('scheduledAt'),
  scoreSubmissions: (database, userId) =>
    database
      .selectFrom('matchPlayers')
      .innerJoin('matchSubmissions as submissions', (join) =>
        join
          .onRef('submissions.matchId', '=', 'matchPlayers.matchId')
          .onRef('submissions.side', '=', 'matchPlayers.side'),
      )
      .select(['submissions.matchId', 'scoreA', 'scoreB', 'firstSubmittedAt'])
      .where('userId', '=', userId)
      .orderBy('firstSubmittedAt'),
  ratings: (database, userId) =>
    database
      .selectFrom('ratings')
      .select(['format', 'rating', 'winCount', 'lossCount'])
      .where('format', '=', '1v1')
      .where('competitorId', '=', userId),
  ratingChanges: (database, userId) =>
    database
      .selectFrom('ratingChanges')
      .select(['matchId', 'kind', 'delta', 'ratingAfter', 'createdAt'])
      .where('format', '=', '1v1')
      .where('competitorId', '=', userId)
      .orderBy('id'),
  courtResults: (database, userId) =>
    database
      .selectFrom('courtResults')
      .select(['matchId', 'courtId', 'points', 'playedAt'])
      .where('userId', '=', userId)
      .orderBy('playedAt'),
  organisedTournaments: (database, userId) =>
    database
      .selectFrom('tournaments')
      .select(['id', 'name', 'format', 'courtId', 'startsAt', 'size', 'status', 'createdAt'])
      .where('organiserId', '=', userId)
      .orderBy('startsAt'),
  enteredTournaments: (database, userId) =>
    database
      .selectFrom('tournamentPlayers')
      .innerJoin('tournaments', 'tournaments.id', 'tournamentPlayers.tournamentId')
      .innerJoin('tournamentEntries as entries', (join) =>
        join
          .onRef('entries.tournamentId', '=', 'tournaments.id')
          .onRef('entries.entrantId', '=', 'tournamentPlayers.entrantId'),
      )
      .select([
        'entries.tournamentId',
        'name',
        'format',
        'startsAt',
        'status',
        'entries.entrantId',
        'seed',
        'championId',
      ])
      .where('userId', '=', userId)
      .orderBy('startsAt'),
};
