import { expect } from '@playwright/test';
import { performTestAction } from '@streetball/server/test/factories/moderation';
import { pressButtons } from '../support/buttons';
import { findRowId } from '../support/demo-city';
import type { Scenario, ScenarioContext } from '../support/scenario';

const REPORT_ROUTE = 'moderation/reports/[reportId]';
const COURT_FORM_ROUTE = 'moderation/courts/[courtId]/edit';

async function openAsModerator({ openApp, signInAs }: ScenarioContext, path: string) {
  return openApp(await signInAs('Ref Rae'), { path });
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

async function openCourtForm(context: ScenarioContext) {
  return openAsModerator(context, `/moderation/courts/${await context.getCourtId('The Cage')}/edit`);
}

/** The confirmation sheet that `buttonName` opens on a report of `targetType`. */
function createConfirmationScenario(name: string, targetType: string, buttonName: string): Scenario {
  return {
    name,
    route: REPORT_ROUTE,
    open: async (context) => pressButtons(await openReport(context, targetType), buttonName),
  };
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
  createConfirmationScenario('suspend', 'message', 'Suspend player'),
  createConfirmationScenario('remove-message', 'message', 'Remove message'),
  createConfirmationScenario('dismiss', 'message', 'Dismiss report'),
  createConfirmationScenario('hide-court', 'court', 'Hide court'),
  createConfirmationScenario('reset-name', 'user', 'Reset name'),
  createConfirmationScenario('birth-date', 'user', 'Correct date of birth'),
  {
    name: 'birth-date-under-13',
    route: REPORT_ROUTE,
    async open(context) {
      const page = await pressButtons(
        await openReport(context, 'user'),
        'Correct date of birth',
        'Date of birth: Pick a date',
      );
      await page.getByLabel('Picked date').fill('2016-05-01');
      await pressButtons(page, 'Done', 'Save date of birth');
      await expect(page.getByRole('button', { name: 'Delete the account' })).toBeVisible();
      return page;
    },
  },
  {
    name: 'search-start',
    route: 'moderation/search',
    open: (context) => openAsModerator(context, '/moderation/search'),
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
      pressButtons(
        await openCase(context, 'court', await context.getCourtId('Riverside Park')),
        'Merge into another court',
      ),
  },
  {
    name: 'dispute',
    route: 'moderation/case',
    async open(context) {
      const id = await findRowId(context.server, 'matches', 'status', 'disputed');
      return pressButtons(await openCase(context, 'match', id), 'Decide dispute');
    },
  },
  {
    name: 'reverse-match',
    route: 'moderation/case',
    async open(context) {
      const id = await findRowId(context.server, 'matches', 'status', 'confirmed');
      return pressButtons(await openCase(context, 'match', id), 'Reverse match');
    },
  },
  { name: 'edit-court', route: COURT_FORM_ROUTE, open: openCourtForm },
  {
    name: 'move-pin',
    route: COURT_FORM_ROUTE,
    async open(context) {
      const page = await openCourtForm(context);
      await page.getByRole('switch', { name: 'Move the pin' }).click();
      return page;
    },
  },
  {
    name: 'rename-team',
    route: 'moderation/case',
    async open(context) {
      const id = await findRowId(context.server, 'teams', 'name', 'No Fouls');
      const page = await pressButtons(await openCase(context, 'team', id), 'Rename team');
      await page.getByLabel('New name').fill('X');
      return page;
    },
  },
  {
    name: 'conflict-of-interest',
    route: 'moderation/case',
    open: async (context) => openCase(context, 'user', (await context.signInAs('Ref Rae')).id),
  },
  {
    name: 'hidden-court',
    route: 'moderation/case',
    async open(context) {
      const courtId = await context.getCourtId('Norris Square');
      await performTestAction(await context.signInAs('Ref Rae'), 'hideCourt', {
        courtId,
        note: 'Closed for building work.',
      });
      return openCase(context, 'court', courtId);
    },
  },
  {
    name: 'restore-court',
    route: 'moderation/case',
    async open(context) {
      const courtId = await context.getCourtId('Pier Courts');
      await performTestAction(await context.signInAs('Ref Rae'), 'hideCourt', { courtId });
      return pressButtons(await openCase(context, 'court', courtId), 'Restore court');
    },
  },
  {
    name: 'reinstate',
    route: 'moderation/case',
    async open(context) {
      const { id: playerId } = await context.signInAs('Zee');
      await performTestAction(await context.signInAs('Ref Rae'), 'suspendPlayer', { playerId });
      return pressButtons(await openCase(context, 'user', playerId), 'Reinstate player');
    },
  },
  {
    name: 'empty-queue',
    route: 'moderation',
    async open(context) {
      const moderator = await context.signInAs('Ref Rae');
      const { reports } = await moderator.call('listReports', { status: 'open' });
      for (const { id } of reports) await performTestAction(moderator, 'dismissReport', { reportId: id });
      return openSegment(context, 'Open');
    },
  },
];
