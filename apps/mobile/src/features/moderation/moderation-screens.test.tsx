import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildCourtSummary, buildPlayer, buildProfile } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';

const CREATED_AT = '2027-01-10T17:00:00.000Z';
const SENDER = {
  type: 'user',
  ...buildPlayer('Loudmouth'),
  status: 'active',
  isModerator: false,
  createdAt: CREATED_AT,
};
const MESSAGE = { type: 'message', id: randomUUID(), isRemoved: false, sender: SENDER };
const REPORT = {
  id: randomUUID(),
  targetType: 'message',
  targetId: MESSAGE.id,
  targetName: 'Loudmouth',
  reason: 'harassment',
  details: '',
  status: 'open',
  reporter: buildPlayer('Rook'),
  createdAt: CREATED_AT,
};
const COURT = {
  type: 'court',
  ...buildCourtSummary(),
  isNamed: true,
  hasLights: null,
  surface: null,
  accessNotes: '',
  attribution: null,
  status: 'listed',
  contributor: null,
  mergeCandidates: [],
};

function buildCase(target, overrides = {}) {
  return { target, hasConflictOfInterest: false, relatedReports: [], auditEntries: [], ...overrides };
}

function getReport() {
  const evidence = [{ kind: 'message', authorName: 'Loudmouth', text: 'Quit the game, loser' }];
  return { report: REPORT, evidence, ...buildCase(MESSAGE) };
}

function renderAsModerator(path, routes) {
  return renderApp(path, { profile: buildProfile({ isModerator: true }), routes });
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('ModerationScreen', () => {
  it('refuses a player without the moderator role', async () => {
    await renderApp('/moderation');

    expect(await screen.findByText('Not allowed')).toBeOnTheScreen();
  });

  it('opens the evidence of a queued report', async () => {
    await renderAsModerator('/moderation', { listReports: () => ({ reports: [REPORT], nextCursor: null }), getReport });

    await pressButton(/Harassment or threats/);

    expect(await screen.findByText('Quit the game, loser')).toBeOnTheScreen();
  });
});

describe('ReportDetailScreen', () => {
  it('returns to the queue after a dismissal', async () => {
    const listReports = () => ({ reports: [REPORT], nextCursor: null });
    await renderAsModerator('/moderation', { listReports, getReport, dismissReport: () => ({}) });
    await pressButton(/Harassment or threats/);
    await pressButton('Dismiss report');

    await pressButton('Dismiss');

    expect(await screen.findByRole('tab', { name: 'Audit log' })).toBeOnTheScreen();
  });

  it('sends an action with its report and note', async () => {
    const { api } = await renderAsModerator(`/moderation/reports/${REPORT.id}`, {
      getReport,
      suspendPlayer: () => ({}),
    });
    await pressButton('Suspend player');
    fireEvent.changeText(await screen.findByLabelText('Note (optional)'), 'Third report');

    await pressButton('Suspend');

    await waitFor(() =>
      expect(api.getInputs('suspendPlayer')).toMatchObject([
        { playerId: SENDER.id, reportId: REPORT.id, note: 'Third report' },
      ]),
    );
  });
});

describe('CaseScreen', () => {
  const path = `/moderation/case?targetType=user&targetId=${SENDER.id}`;

  it('offers to reinstate a suspended player', async () => {
    await renderAsModerator(path, { getModerationCase: () => buildCase({ ...SENDER, status: 'suspended' }) });

    expect(await screen.findByRole('button', { name: 'Reinstate player' })).toBeOnTheScreen();
  });

  it('offers no action to a moderator who is involved', async () => {
    await renderAsModerator(path, { getModerationCase: () => buildCase(SENDER, { hasConflictOfInterest: true }) });

    await screen.findByText('You’re involved in this one');
    expect(screen.queryByRole('button', { name: 'Suspend player' })).toBeNull();
  });
});

describe('ModerationSearchScreen', () => {
  it('marks a hidden court', async () => {
    const searchModerationTargets = () => ({ players: [], courts: [{ ...COURT, status: 'hidden' }] });
    await renderAsModerator('/moderation/search', { searchModerationTargets });

    fireEvent.changeText(await screen.findByLabelText('Name or email'), 'cage');

    expect(await screen.findByText('Hidden')).toBeOnTheScreen();
  });
});

describe('ModerateCourtScreen', () => {
  async function renderMovedPin(region) {
    const routes = { getModerationCase: () => buildCase(COURT), editCourt: () => ({}) };
    const app = await renderAsModerator(`/moderation/courts/${COURT.id}/edit`, routes);
    fireEvent.press(await screen.findByRole('switch', { name: 'Move the pin' }));
    fireEvent(screen.getByTestId('map'), 'regionChange', region);
    return app;
  }

  it('sends the position of a moved pin', async () => {
    const { api } = await renderMovedPin({ lat: 40, lng: -75, lngDelta: 0.004 });

    await pressButton('Save changes');

    await waitFor(() => expect(api.getInputs('editCourt')).toMatchObject([{ position: { lat: 40, lng: -75 } }]));
  });

  it('refuses a pin on a map that is zoomed out', async () => {
    const { api } = await renderMovedPin({ lat: 40, lng: -75, lngDelta: 1 });

    await pressButton('Save changes');

    await screen.findByText('Zoom in and drop the pin on the court');
    expect(api.getInputs('editCourt')).toEqual([]);
  });

  it('leaves unknown details and the position unchanged', async () => {
    const routes = { getModerationCase: () => buildCase(COURT), editCourt: () => ({}) };
    const { api } = await renderAsModerator(`/moderation/courts/${COURT.id}/edit`, routes);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Foundry Yard');

    await pressButton('Save changes');

    await waitFor(() =>
      expect(api.getInputs('editCourt')).toEqual([
        {
          id: expect.any(String),
          courtId: COURT.id,
          note: '',
          details: { name: 'Foundry Yard', hoopCount: 2, isIndoor: false, accessNotes: '' },
        },
      ]),
    );
  });
});
