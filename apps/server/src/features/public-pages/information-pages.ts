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
    template: 'contact',
    path: '/contact',
    title: 'Contact',
    description: 'How to reach the people who run Streetball.',
  },
];
