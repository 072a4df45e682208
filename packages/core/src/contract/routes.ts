import type * as v from 'valibot';
import { accountDeletionRoutes } from './account-deletion';
import { authRoutes } from './auth';
import { blockRoutes } from './blocks';
import { chatRoutes } from './chat';
import { checkInRoutes } from './check-ins';
import { courtActivityRoutes } from './court-activity';
import { courtRoutes } from './courts';
import { matchRoutes } from './matches';
import { moderationRoutes } from './moderation';
import { notificationRoutes } from './notifications';
import { offerRoutes } from './offers';
import { playerRoutes } from './players';
import { rankedRoutes } from './ranked';
import { ratingRoutes } from './ratings';
import { reportRoutes } from './reports';
import { rosterRoutes } from './rosters';
import { runRoutes } from './runs';
import { teamRoutes } from './teams';
import { tournamentRoutes } from './tournaments';
import { userRoutes } from './users';

/** Drives server validation, the typed clients and the OpenAPI document. */
export const ROUTES = {
  ...courtRoutes,
  ...userRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...reportRoutes,
  ...notificationRoutes,
  ...chatRoutes,
  ...teamRoutes,
  ...runRoutes,
  ...checkInRoutes,
  ...ratingRoutes,
  ...matchRoutes,
  ...offerRoutes,
  ...tournamentRoutes,
  ...courtActivityRoutes,
  ...playerRoutes,
  ...rankedRoutes,
  ...rosterRoutes,
  ...moderationRoutes,
  ...accountDeletionRoutes,
};

export type RouteName = keyof typeof ROUTES;

/** What a client sends. */
export type RouteInput<Name extends RouteName> = v.InferInput<(typeof ROUTES)[Name]['input']>;

/** What a handler receives, after validation and normalisation. */
export type RouteParsedInput<Name extends RouteName> = v.InferOutput<(typeof ROUTES)[Name]['input']>;

export type RouteOutput<Name extends RouteName> = v.InferOutput<(typeof ROUTES)[Name]['output']>;
