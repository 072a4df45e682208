import { expect } from '@playwright/test';
import { openCourt } from '../support/open-court';
import type { Scenario } from '../support/scenario';

const COURT_ROUTE = 'courts/[courtId]';

export const scenarios: Scenario[] = [
  {
    name: 'too-far',
    route: COURT_ROUTE,
    async open(context) {
      const page = await openCourt(context, 'Mural Courts');
      await page.getByRole('button', { name: 'Check in' }).click();
      await expect(page.getByText('Not at the court yet')).toBeVisible();
      return page;
    },
  },
  { name: 'nobody-playing', route: COURT_ROUTE, open: (context) => openCourt(context, 'Norris Square') },
  {
    name: 'checked-in',
    route: COURT_ROUTE,
    async open(context) {
      const player = await context.signInAs('JayRock');
      const { court } = await player.call('getCourtPage', { courtId: await context.getCourtId('Riverside Park') });
      await player.call('checkIn', { courtId: court.id, lat: court.lat, lng: court.lng });
      return openCourt(context, 'Riverside Park');
    },
  },
  {
    name: 'busy-hours',
    route: COURT_ROUTE,
    async open(context) {
      const page = await openCourt(context, 'The Cage');
      await page.getByText('Now: usually').scrollIntoViewIfNeeded();
      return page;
    },
  },
];
