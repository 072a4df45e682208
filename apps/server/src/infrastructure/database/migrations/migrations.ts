import { accountsAndCourtsSql } from './0001-accounts-and-courts';
import { blocksAndReportsSql } from './0002-blocks-and-reports';
import { notificationsSql } from './0003-notifications';
import { chatSql } from './0004-chat';
import { runsSql } from './0005-runs';
import { checkInsSql } from './0006-check-ins';
import { teamsSql } from './0007-teams';
import { matchesAndRatingsSql } from './0008-matches-and-ratings';
import { offersSql } from './0009-offers';
import { tournamentsSql } from './0010-tournaments';
import { moderationSql } from './0011-moderation';
import { suspendedEmailsSql } from './0012-suspended-emails';
import { courtSearchTermsSql } from './0013-court-search-terms';

/** Applied in name order. A released migration is never edited: add a new one. */
export const MIGRATION_SQL: Record<string, string> = {
  '0001-accounts-and-courts': accountsAndCourtsSql,
  '0002-blocks-and-reports': blocksAndReportsSql,
  '0003-notifications': notificationsSql,
  '0004-chat': chatSql,
  '0005-runs': runsSql,
  '0006-check-ins': checkInsSql,
  '0007-teams': teamsSql,
  '0008-matches-and-ratings': matchesAndRatingsSql,
  '0009-offers': offersSql,
  '0010-tournaments': tournamentsSql,
  '0011-moderation': moderationSql,
  '0012-suspended-emails': suspendedEmailsSql,
  '0013-court-search-terms': courtSearchTermsSql,
};
