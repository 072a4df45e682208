import * as v from 'valibot';
import {
  getSlotDurationMs,
  hasOverlappingSlots,
  MATCHUP_OUTLOOKS,
  MAX_SLOT_COUNT,
  MAX_SLOT_DURATION_MS,
  MIN_SLOT_DURATION_MS,
  OFFER_STATUSES,
  REQUEST_STATUSES,
} from '../rules/offers';
import { ROSTER_REFUSAL_REASONS } from '../rules/teams';
import { courtSummarySchema } from './courts';
import { idSchema, timestampSchema } from './fields';
import { competitorSchema, formatSchema, headToHeadSchema } from './ratings';
import { playerSummarySchema } from './users';

export const slotsSchema = v.array(v.object({ from: timestampSchema, to: timestampSchema }));

export const newSlotsSchema = v.pipe(
  slotsSchema,
  v.minLength(1, 'Add at least one time'),
  v.maxLength(MAX_SLOT_COUNT, `Add at most ${MAX_SLOT_COUNT} times`),
  v.rawCheck(({ dataset, addIssue }) => {
    if (!dataset.typed || dataset.issues) return;
    const durationsMs = dataset.value.map(getSlotDurationMs);
    if (durationsMs.some((durationMs) => durationMs < MIN_SLOT_DURATION_MS || durationMs > MAX_SLOT_DURATION_MS)) {
      addIssue({ message: 'Make each time 30 minutes to 12 hours long', expected: 'slots of 30 minutes to 12 hours' });
    } else if (hasOverlappingSlots(dataset.value)) {
      addIssue({ message: 'Two of these times overlap', expected: 'slots that do not overlap' });
    }
  }),
);

export const offerSummarySchema = v.object({
  id: idSchema,
  format: formatSchema,
  court: courtSummarySchema,
  status: v.picklist(OFFER_STATUSES),
  /** Earliest first. An open offer omits the slots that have ended. */
  slots: slotsSchema,
  poster: competitorSchema,
  /** Null unless the offer is a challenge. */
  opponent: v.nullable(competitorSchema),
  /** In 3v3, `poster` and `opponent` are the captains, and the teammate roles are the other active members. */
  viewerRole: v.picklist(['poster', 'poster_teammate', 'opponent', 'opponent_teammate', 'visitor']),
  /** Null for everyone but the poster. */
  pendingRequestCount: v.nullable(v.number()),
  /** The latest request of the viewer or of one of the viewer's teams, preferring one that is pending or accepted. */
  viewerRequest: v.nullable(v.object({ status: v.picklist(REQUEST_STATUSES), startsAt: timestampSchema })),
  requiredAction: v.nullable(v.picklist(['answer_challenge', 'complete_lineup', 'answer_requests'])),
  /** From the viewer's point of view. Null for the poster's side, and in 3v3 for a viewer without a team. */
  outlook: v.nullable(v.picklist(MATCHUP_OUTLOOKS)),
});

export type OfferSummary = v.InferOutput<typeof offerSummarySchema>;

const lineupStateSchema = v.object({
  players: v.array(playerSummarySchema),
  /** The active members of a team, for as long as the offer or request is open. */
  roster: v.array(playerSummarySchema),
  canEdit: v.boolean(),
  canLeave: v.boolean(),
});

export type LineupState = v.InferOutput<typeof lineupStateSchema>;

const PAIRING_REFUSAL_REASONS = [...ROSTER_REFUSAL_REASONS, 'rosters_overlap', 'opponent_unavailable'] as const;

export type PairingRefusalReason = (typeof PAIRING_REFUSAL_REASONS)[number];

const offerRequestSchema = v.object({
  id: idSchema,
  status: v.picklist(REQUEST_STATUSES),
  requester: competitorSchema,
  lineup: lineupStateSchema,
  startsAt: timestampSchema,
  message: v.string(),
  /** The record of the viewer's side against the other. */
  headToHead: headToHeadSchema,
  canWithdraw: v.boolean(),
  /** Null when the poster can accept, and for every other viewer. */
  acceptRefusalReason: v.nullable(
    v.picklist([...PAIRING_REFUSAL_REASONS, 'lineup_incomplete', 'opponent_lineup_incomplete']),
  ),
});

export type OfferRequest = v.InferOutput<typeof offerRequestSchema>;

/** A competitor for which the viewer can act: the viewer in 1v1, or a team that the viewer captains in 3v3. */
const sideOptionSchema = v.object({
  competitor: competitorSchema,
  roster: v.array(playerSummarySchema),
  refusalReason: v.nullable(
    v.picklist([...PAIRING_REFUSAL_REASONS, 'duplicate_request', 'opponent_lineup_incomplete']),
  ),
});

export type SideOption = v.InferOutput<typeof sideOptionSchema>;

export const offerSchema = v.object({
  ...offerSummarySchema.entries,
  lineup: lineupStateSchema,
  /** Null unless the offer is matched. */
  matchId: v.nullable(idSchema),
  /** The pending requests for the poster. Every other viewer receives only the latest request of each own side. */
  requests: v.array(offerRequestSchema),
  /** The sides with which the viewer could request the offer or accept the challenge, with their record against the poster. */
  sideOptions: v.array(v.object({ ...sideOptionSchema.entries, headToHead: headToHeadSchema })),
  /** Why `sideOptions` is empty for a viewer who is not on the poster's side. */
  responseRefusalReason: v.nullable(v.picklist(['offer_closed', 'ranked_age_required', 'captain_required'])),
});

export type Offer = v.InferOutput<typeof offerSchema>;

export const offerOptionsSchema = v.object({
  refusalReason: v.nullable(
    v.picklist(['ranked_age_required', 'offer_limit_reached', 'opponent_unavailable', 'duplicate_challenge']),
  ),
  teamOptions: v.array(sideOptionSchema),
  /** The requested court, or else the viewer's home court. */
  court: v.nullable(courtSummarySchema),
  opponent: v.nullable(competitorSchema),
});

export type OfferOptions = v.InferOutput<typeof offerOptionsSchema>;
