import { expect, type Page } from '@playwright/test';
import type { Scenario, ScenarioContext } from '../support/scenario';

const REPORT_ROUTE = 'moderation/reports/[reportId]';

async function openAsModerator({ openApp, signInAs }: ScenarioContext, path: string) {
  return openApp(await signInAs('Ref Rae'), { path });
}

async function pressButton(page: Page, name: string) {
  await page.getByRole('button', { name }).click();
  return page;
}

async function openSegment(context: ScenarioContext, name: string) {
  const page = await openAsModerator(context, '/moderation');
  await page.getByRole('tab', { name }).click();
  return page;
}

async function openReport(context: ScenarioContext, targetType: string) {
  const { reports } = await (await context.signInAs('Ref Rae')).call('listReports', { status: 'open' });
  const { id } = reports.find((report) => report.targetType === targetType);
  return openAsModerator(context, `/moderation/reports/${id}`);
}

function openCase(context: ScenarioContext, targetType: string, targetId: string) {
  return openAsModerator(context, `/moderation/case?targetType=${targetType}&targetId=${targetId}`);
}

export const scenarios: Scenario[] = [
  { name: 'queue', route: 'moderation', open: (context) => openSegment(context, 'Open') },
  { name: 'closed', route: 'moderation', open: (context) => openSegment(context, 'Closed') },
  { name: 'audit-log', route: 'moderation', open: (context) => openSegment(context, 'Audit log') },
  {
    name: 'not-allowed',
    route: 'moderation',
    open: async ({ openApp, signInAs }) => openApp(await signInAs('JayRock'), { path: '/moderation' }),
  },
  { name: 'message-report', route: REPORT_ROUTE, open: (context) => openReport(context, 'message') },
  { name: 'match-report', route: REPORT_ROUTE, open: (context) => openReport(context, 'match') },
  { name: 'court-report', route: REPORT_ROUTE, open: (context) => openReport(context, 'court') },
  {
    name: 'suspend',
    route: REPORT_ROUTE,
    open: async (context) => pressButton(await openReport(context, 'message'), 'Suspend player'),
  },
  {
    name: 'birth-date',
    route: REPORT_ROUTE,
    open: async (context) => pressButton(await openReport(context, 'user'), 'Correct date of birth'),
  },
  {
    name: 'search',
    route: 'moderation/search',
    async open(context) {
      const page = await openAsModerator(context, '/moderation/search');
      await page.getByLabel('Name or email').fill('r');
      await expect(page.getByText('Riverside Park')).toBeVisible();
      return page;
    },
  },
  {
    name: 'player',
    route: 'moderation/case',
    open: async (context) => openCase(context, 'user', (await context.signInAs('Buckets')).id),
  },
  {
    name: 'merge',
    route: 'moderation/case',
    open: async (context) =>
      pressButton(
        await openCase(context, 'court', await context.getCourtId('Riverside Park')),
        'Merge into another court',
      ),
  },
  {
    name: 'dispute',
    route: 'moderation/case',
    async open(context) {
      const matches = context.server.database.selectFrom('matches').select('id');
      const { id } = await matches.where('status', '=', 'disputed').executeTakeFirstOrThrow();
      return pressButton(await openCase(context, 'match', id), 'Decide dispute');
    },
  },
  {
    name: 'edit-court',
    route: 'moderation/courts/[courtId]/edit',
    open: async (context) =>
      openAsModerator(context, `/moderation/courts/${await context.getCourtId('The Cage')}/edit`),
  },
];
