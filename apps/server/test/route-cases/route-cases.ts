import { ACCOUNT_CASES } from './account-cases';
import { COURT_CASES } from './court-cases';
import { MATCH_CASES } from './match-cases';
import { MODERATION_CASES } from './moderation-cases';
import { OFFER_CASES } from './offer-cases';
import type { RouteCase } from './route-case';
import { TEAM_CASES } from './team-cases';
import { TOURNAMENT_CASES } from './tournament-cases';

/** One entry for each route. authorization.test.ts fails when a route has none. */
export const ROUTE_CASES: Record<string, RouteCase> = {
  ...ACCOUNT_CASES,
  ...COURT_CASES,
  ...TEAM_CASES,
  ...OFFER_CASES,
  ...MATCH_CASES,
  ...TOURNAMENT_CASES,
  ...MODERATION_CASES,
};
