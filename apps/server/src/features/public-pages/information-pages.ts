import { MINIMUM_AGE } from '@streetball/core/rules/age';
import { CHECK_IN_DURATION_MS } from '@streetball/core/rules/check-ins';
import { DAY_MS, HOUR_MS } from '@streetball/core/rules/durations';
import { NOTIFICATION_RETENTION_MS } from '@streetball/core/rules/notifications';
import { EVIDENCE_RETENTION_MS } from '@streetball/core/rules/reports';
import { SESSION_IDLE_TIMEOUT_MS } from '@streetball/core/rules/sign-in';
import type { Page } from './send-page';

export const INFORMATION_PAGES: Page[] = [
  {
    template: 'home',
    path: '/',
    title: 'Find a run. Take the crown.',
    description: 'Pickup runs, ranked 1v1 and 3v3, and a leaderboard on every court.',
    opensApp: true,
  },
  {
    template: 'rules',
    path: '/rules',
    title: 'Community rules',
    description: 'What every player agrees to, and what happens when someone breaks it.',
  },
  {
    template: 'privacy',
    path: '/privacy',
    title: 'Privacy',
    description: 'What Streetball stores, who sees it, and how to delete it.',
    values: {
      minimumAge: MINIMUM_AGE,
      checkInHours: CHECK_IN_DURATION_MS / HOUR_MS,
      notificationDays: NOTIFICATION_RETENTION_MS / DAY_MS,
      sessionDays: SESSION_IDLE_TIMEOUT_MS / DAY_MS,
      evidenceDays: EVIDENCE_RETENTION_MS / DAY_MS,
    },
  },
  {
    template: 'contact',
    path: '/contact',
    title: 'Contact',
    description: 'How to reach the people who run Streetball.',
  },
];
