import * as v from 'valibot';
import { DAY_MS, HOUR_MS } from '../rules/durations';
import { REQUEST_MESSAGE_MAX_LENGTH } from '../rules/offers';
import { createLineSchema, idSchema, timestampSchema } from './fields';
import { newSlotsSchema, offerOptionsSchema, offerSchema } from './offer-schemas';
import { formatSchema } from './ratings';
import type { RouteTable } from './route-definition';
import { lineupSchema } from './teams';

/** The team and lineup of a 3v3 side. Null in 1v1. */
const teamLineupSchema = v.nullable(v.object({ teamId: idSchema, playerIds: lineupSchema }));

export type TeamLineup = v.InferOutput<typeof teamLineupSchema>;

const offerIdSchema = v.object({ offerId: idSchema });
const requestIdSchema = v.object({ offerId: idSchema, requestId: idSchema });
const CREATION_RATE_LIMIT = { maxCount: 60, windowMs: DAY_MS };
const CHANGE_RATE_LIMIT = { maxCount: 120, windowMs: HOUR_MS };

export const offerRoutes = {
  getOfferOptions: {
    method: 'GET',
    path: '/offer-options',
    summary: 'Read whether the player can post an offer or challenge, and with which teams',
    input: v.object({ courtId: v.optional(idSchema), opponentId: v.optional(idSchema), format: formatSchema }),
    output: offerOptionsSchema,
  },
  createOffer: {
    method: 'POST',
    path: '/offers',
    summary: 'Post a ranked offer or, with `opponentId`, a challenge that only that player or team sees',
    rateLimit: CREATION_RATE_LIMIT,
    input: v.object({
      id: idSchema,
      format: formatSchema,
      lineup: teamLineupSchema,
      courtId: v.message(idSchema, 'Pick a court'),
      slots: newSlotsSchema,
      opponentId: v.nullable(idSchema),
    }),
    output: offerSchema,
  },
  createRematch: {
    method: 'POST',
    path: '/matches/:matchId/rematch',
    summary: 'Challenge the other side of a match on the same court, or return the challenge that is open between them',
    rateLimit: CREATION_RATE_LIMIT,
    input: v.object({ matchId: idSchema, id: idSchema }),
    output: offerSchema,
  },
  getOffer: {
    method: 'GET',
    path: '/offers/:offerId',
    summary: 'Read an offer with what the viewer may do',
    input: offerIdSchema,
    output: offerSchema,
  },
  withdrawOffer: {
    method: 'POST',
    path: '/offers/:offerId/withdrawal',
    summary: 'Withdraw an offer and decline its requests, as its poster',
    rateLimit: CHANGE_RATE_LIMIT,
    input: offerIdSchema,
    output: offerSchema,
  },
  acceptChallenge: {
    method: 'POST',
    path: '/offers/:offerId/acceptance',
    summary: 'Accept a challenge by choosing a time inside one of its slots, as its opponent',
    rateLimit: CHANGE_RATE_LIMIT,
    input: v.object({ offerId: idSchema, startsAt: timestampSchema, lineup: teamLineupSchema }),
    output: offerSchema,
  },
  declineChallenge: {
    method: 'POST',
    path: '/offers/:offerId/refusal',
    summary: 'Decline a challenge, as its opponent',
    rateLimit: CHANGE_RATE_LIMIT,
    input: offerIdSchema,
    output: offerSchema,
  },
  createOfferRequest: {
    method: 'POST',
    path: '/offers/:offerId/requests',
    summary: 'Request an offer, proposing a time inside one of its slots',
    rateLimit: { maxCount: 100, windowMs: DAY_MS },
    input: v.object({
      offerId: idSchema,
      id: idSchema,
      startsAt: v.message(timestampSchema, 'Pick a time'),
      lineup: teamLineupSchema,
      message: createLineSchema(0, REQUEST_MESSAGE_MAX_LENGTH),
    }),
    output: offerSchema,
  },
  acceptOfferRequest: {
    method: 'POST',
    path: '/offers/:offerId/requests/:requestId/acceptance',
    summary: 'Accept one request, which declines the others and creates the match, as the poster',
    rateLimit: CHANGE_RATE_LIMIT,
    input: requestIdSchema,
    output: offerSchema,
  },
  declineOfferRequest: {
    method: 'POST',
    path: '/offers/:offerId/requests/:requestId/refusal',
    summary: 'Decline one request, as the poster',
    rateLimit: CHANGE_RATE_LIMIT,
    input: requestIdSchema,
    output: offerSchema,
  },
  withdrawOfferRequest: {
    method: 'POST',
    path: '/offers/:offerId/requests/:requestId/withdrawal',
    summary: 'Withdraw a request, as its requester',
    rateLimit: CHANGE_RATE_LIMIT,
    input: requestIdSchema,
    output: offerSchema,
  },
  setOfferLineup: {
    method: 'PUT',
    path: '/offers/:offerId/lineup',
    summary: 'Name the lineup of a 3v3 offer or, with `requestId`, of a request, as the captain',
    rateLimit: CHANGE_RATE_LIMIT,
    input: v.object({ offerId: idSchema, requestId: v.optional(idSchema), playerIds: lineupSchema }),
    output: offerSchema,
  },
  withdrawFromOfferLineup: {
    method: 'DELETE',
    path: '/offers/:offerId/lineup/me',
    summary: 'Leave the lineup of a 3v3 offer or, with `requestId`, of a request',
    rateLimit: CHANGE_RATE_LIMIT,
    input: v.object({ offerId: idSchema, requestId: v.optional(idSchema) }),
    output: offerSchema,
  },
} as const satisfies RouteTable;

export const offerErrorStatuses = {
  offer_closed: 409,
  offer_limit_reached: 409,
  offer_request_limit_reached: 409,
  slot_passed: 422,
  slot_too_late: 422,
  own_offer: 409,
  duplicate_request: 409,
  duplicate_challenge: 409,
  request_closed: 409,
  start_outside_slots: 422,
  start_passed: 422,
  opponent_unavailable: 409,
  lineup_incomplete: 409,
  opponent_lineup_incomplete: 409,
} as const;
