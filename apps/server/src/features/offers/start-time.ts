import { ApiError } from '@streetball/core/contract/api-error';
import { slotsSchema } from '@streetball/core/contract/offer-schemas';
import { isWithinSlots } from '@streetball/core/rules/offers';
import * as v from 'valibot';
import type { OfferRecord } from './offer-records';

export function assertProposedStart(offer: OfferRecord, startsAt: Date, now: Date): void {
  const received = `received ${startsAt.toISOString()}`;
  if (startsAt <= now) throw new ApiError('start_passed', `startsAt must be after now, ${received}`);
  if (!isWithinSlots(startsAt, v.parse(slotsSchema, offer.slots))) {
    throw new ApiError('start_outside_slots', `startsAt must be inside a slot of offer ${offer.id}, ${received}`);
  }
}
