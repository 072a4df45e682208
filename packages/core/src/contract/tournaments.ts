import * as v from 'valibot';
import { DAY_MS, HOUR_MS } from '../rules/durations';
import {
  REGISTRATION_REFUSAL_REASONS,
  TOURNAMENT_NAME_MAX_LENGTH,
  TOURNAMENT_NAME_MIN_LENGTH,
  TOURNAMENT_SIZES,
  TOURNAMENT_STATUSES,
} from '../rules/tournaments';
import { bracketSchema, gamePositionEntries, gameResultSchema } from './bracket';
import { courtSummarySchema } from './courts';
import { createLineSchema, emptySchema, idSchema, timestampSchema } from './fields';
import { formatSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { playerSummarySchema } from './users';

const commonEntries = {
  id: idSchema,
  name: v.string(),
  format: formatSchema,
  court: courtSummarySchema,
  startsAt: timestampSchema,
  size: v.picklist(TOURNAMENT_SIZES),
  entrantCount: v.number(),
  status: v.picklist(TOURNAMENT_STATUSES),
};

export const tournamentSummarySchema = v.object({ ...commonEntries, isOrganiser: v.boolean(), isEntered: v.boolean() });

export type TournamentSummary = v.InferOutput<typeof tournamentSummarySchema>;

/** A finished or cancelled tournament that the viewer organised or played in. */
const pastTournamentSchema = v.object({
  id: idSchema,
  name: v.string(),
  format: formatSchema,
  court: courtSummarySchema,
  startsAt: timestampSchema,
  isCancelled: v.boolean(),
  isOrganiser: v.boolean(),
  isChampion: v.boolean(),
});

export type PastTournament = v.InferOutput<typeof pastTournamentSchema>;

/** A tournament that a player or team won. `teamName` is null in 1v1. */
export const tournamentTitleSchema = v.object({
  tournamentId: idSchema,
  name: v.string(),
  format: formatSchema,
  court: courtSummarySchema,
  startsAt: timestampSchema,
  teamName: v.nullable(v.string()),
});

export type TournamentTitle = v.InferOutput<typeof tournamentTitleSchema>;

/** A player in 1v1, a team in 3v3. */
const entrantSchema = v.object({ id: idSchema, name: v.string(), rating: v.number() });

export type Entrant = v.InferOutput<typeof entrantSchema>;

/** The part of a tournament that is the same for every viewer. */
const publicTournamentSchema = v.object({
  ...commonEntries,
  organiser: playerSummarySchema,
  /** In seed order, which is provisional until the start. */
  entrants: v.array(entrantSchema),
  /** Empty until the start. */
  bracket: bracketSchema,
  championId: v.nullable(idSchema),
});

export type PublicTournament = v.InferOutput<typeof publicTournamentSchema>;

const refusalReasonSchema = v.nullable(v.picklist(REGISTRATION_REFUSAL_REASONS));

const registrationOptionSchema = v.object({
  entrantId: idSchema,
  name: v.string(),
  refusalReason: refusalReasonSchema,
});

export type RegistrationOption = v.InferOutput<typeof registrationOptionSchema>;

const tournamentSchema = v.object({
  ...publicTournamentSchema.entries,
  isOrganiser: v.boolean(),
  ownEntrantId: v.nullable(idSchema),
  canWithdraw: v.boolean(),
  /** Why the viewer can register nobody. */
  registrationRefusalReason: refusalReasonSchema,
  /** The viewer in 1v1, the viewer's captained teams in 3v3. Empty if the viewer is entered or refused. */
  registrationOptions: v.array(registrationOptionSchema),
});

export type Tournament = v.InferOutput<typeof tournamentSchema>;

const tournamentIdSchema = v.object({ tournamentId: idSchema });
const entryIdSchema = v.object({ tournamentId: idSchema, entrantId: idSchema });

const editableEntries = {
  name: createLineSchema(TOURNAMENT_NAME_MIN_LENGTH, TOURNAMENT_NAME_MAX_LENGTH),
  startsAt: timestampSchema,
  size: v.picklist(TOURNAMENT_SIZES),
};

const RESULT_RATE_LIMIT = { maxCount: 300, windowMs: HOUR_MS };

export const tournamentRoutes = {
  createTournament: {
    method: 'POST',
    path: '/tournaments',
    summary: 'Organise a single-elimination tournament that starts 15 minutes to 60 days from now',
    rateLimit: { maxCount: 20, windowMs: DAY_MS },
    input: v.object({
      id: idSchema,
      courtId: v.message(idSchema, 'Pick a court'),
      format: formatSchema,
      ...editableEntries,
    }),
    output: tournamentSchema,
  },
  getTournament: {
    method: 'GET',
    path: '/tournaments/:tournamentId',
    summary: 'Read a tournament with its entrants and bracket',
    input: tournamentIdSchema,
    output: tournamentSchema,
  },
  updateTournament: {
    method: 'PATCH',
    path: '/tournaments/:tournamentId',
    summary: 'Change the name, start time or size during registration, as the organiser',
    rateLimit: { maxCount: 30, windowMs: HOUR_MS },
    input: v.object({ tournamentId: idSchema, ...editableEntries }),
    output: tournamentSchema,
  },
  startTournament: {
    method: 'POST',
    path: '/tournaments/:tournamentId/start',
    summary: 'Close registration and seed the bracket, as the organiser',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: tournamentIdSchema,
    output: tournamentSchema,
  },
  cancelTournament: {
    method: 'POST',
    path: '/tournaments/:tournamentId/cancellation',
    summary: 'Cancel an unfinished tournament, as the organiser',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: tournamentIdSchema,
    output: tournamentSchema,
  },
  registerEntrant: {
    method: 'PUT',
    path: '/tournaments/:tournamentId/entrants/:entrantId',
    summary: 'Enter oneself in 1v1, or a team as its captain in 3v3',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: entryIdSchema,
    output: tournamentSchema,
  },
  withdrawEntrant: {
    method: 'DELETE',
    path: '/tournaments/:tournamentId/entrants/:entrantId',
    summary: 'Withdraw oneself, or a team as its captain, during registration',
    rateLimit: { maxCount: 60, windowMs: HOUR_MS },
    input: entryIdSchema,
    output: tournamentSchema,
  },
  removeEntrant: {
    method: 'POST',
    path: '/tournaments/:tournamentId/entrants/:entrantId/removal',
    summary: 'Remove an entrant before the first result, as the organiser; a live bracket is reseeded',
    rateLimit: { maxCount: 120, windowMs: HOUR_MS },
    input: entryIdSchema,
    output: tournamentSchema,
  },
  recordGameResult: {
    method: 'PUT',
    path: '/tournaments/:tournamentId/results',
    summary: 'Record or correct the score or forfeit of a game, as the organiser',
    rateLimit: RESULT_RATE_LIMIT,
    input: v.object({ tournamentId: idSchema, ...gamePositionEntries, result: gameResultSchema }),
    output: tournamentSchema,
  },
  clearGameResult: {
    method: 'DELETE',
    path: '/tournaments/:tournamentId/results',
    summary: 'Delete a result that can still be corrected, as the organiser',
    rateLimit: RESULT_RATE_LIMIT,
    input: v.object({ tournamentId: idSchema, ...gamePositionEntries }),
    output: tournamentSchema,
  },
  listMyTournaments: {
    method: 'GET',
    path: '/me/tournaments',
    summary: 'List the tournaments that the player organises or plays in: up to 100 unfinished, and the latest 50 past',
    input: emptySchema,
    output: v.object({ tournaments: v.array(tournamentSummarySchema), pastTournaments: v.array(pastTournamentSchema) }),
  },
} as const satisfies RouteTable;

export const tournamentErrorStatuses = {
  tournament_start_too_soon: 422,
  tournament_start_too_late: 422,
  size_below_entrant_count: 409,
  tournament_cancelled: 409,
  tournament_finished: 409,
  tournament_full: 409,
  registration_closed: 409,
  removed_from_tournament: 403,
  player_already_entered: 409,
  too_few_entrants: 409,
  seeding_locked: 409,
  game_not_ready: 409,
  game_tied: 422,
  result_locked: 409,
} as const;
