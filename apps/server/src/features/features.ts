import type { Feature } from '../infrastructure/feature';
import { accountDeletionFeature } from './account-deletion/routes';
import { authFeature } from './auth/routes';
import { blocksFeature } from './blocks/routes';
import { chatFeature } from './chat/routes';
import { checkInsFeature } from './check-ins/routes';
import { courtActivityFeature } from './court-activity/routes';
import { courtsFeature } from './courts/routes';
import { matchesFeature } from './matches/routes';
import { moderationFeature } from './moderation/routes';
import { notificationsFeature } from './notifications/routes';
import { offersFeature } from './offers/routes';
import { playersFeature } from './players/routes';
import { publicPagesFeature } from './public-pages/routes';
import { rankedFeature } from './ranked/routes';
import { ratingsFeature } from './ratings/routes';
import { reportsFeature } from './reports/routes';
import { rostersFeature } from './rosters/routes';
import { runsFeature } from './runs/routes';
import { teamsFeature } from './teams/routes';
import { tournamentsFeature } from './tournaments/routes';
import { usersFeature } from './users/routes';

export const FEATURES: Feature[] = [
  courtsFeature,
  usersFeature,
  authFeature,
  blocksFeature,
  reportsFeature,
  notificationsFeature,
  chatFeature,
  teamsFeature,
  runsFeature,
  checkInsFeature,
  ratingsFeature,
  matchesFeature,
  offersFeature,
  tournamentsFeature,
  courtActivityFeature,
  playersFeature,
  rankedFeature,
  rostersFeature,
  moderationFeature,
  publicPagesFeature,
  accountDeletionFeature,
];
