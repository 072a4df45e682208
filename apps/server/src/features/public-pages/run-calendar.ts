import { RUN_DURATION_MS } from '@streetball/core/rules/runs';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import ical, { ICalEventStatus } from 'ical-generator';
import type { PublicRun } from './public-runs';

/** The event's id is stable, so importing the file again after an edit updates the event instead of adding one. */
export function buildRunCalendar(run: PublicRun, publicUrl: string, now: Date): string {
  const { court } = run;
  const url = `${publicUrl}/runs/${run.id}`;
  const calendar = ical({ prodId: { company: 'Streetball', product: 'Runs', language: 'EN' } });
  calendar.createEvent({
    id: `${run.id}@${new URL(publicUrl).hostname}`,
    stamp: now,
    start: run.startsAt,
    end: addMilliseconds(run.startsAt, RUN_DURATION_MS),
    summary: `Pickup run at ${court.name}`,
    description: `${run.skillText}. See who is in: ${url}`,
    location: { title: court.name, geo: { lat: court.lat, lon: court.lng } },
    url,
    status: run.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return calendar.toString();
}
