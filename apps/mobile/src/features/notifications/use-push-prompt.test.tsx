import { DAY_MS } from '@streetball/core/rules/durations';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createMemoryStorage } from '../../../test/fake-platform';
import { createFakePush } from '../../../test/fake-push';
import { buildProfile, TEST_NOW } from '../../../test/fixtures';
import { renderApp } from '../../../test/render-app';
import { buildRun } from '../../../test/run-fixtures';

const PROMPT_TITLE = 'Don’t miss the game';

/** Resolves once the join has settled, by which time a due prompt is open. */
async function joinRun(platform, profile = buildProfile()) {
  let run = buildRun();
  const routes = { getRun: () => run, joinRun: () => (run = { ...run, isJoined: true }) };
  const app = await renderApp(`/runs/${run.id}`, { routes, profile, platform });
  fireEvent.press(await screen.findByRole('button', { name: 'Join run' }));
  await screen.findByText('Leave run', { includeHiddenElements: true });
  return app;
}

describe('usePushPrompt', () => {
  it('shows the system prompt after the player agrees', async () => {
    const push = createFakePush('undetermined');
    await joinRun({ push });

    fireEvent.press(await screen.findByRole('button', { name: 'Turn on notifications' }));

    await waitFor(() => expect(push.requestPermission).toHaveBeenCalledTimes(1));
  });

  it('does not show the system prompt after "Not now"', async () => {
    const push = createFakePush('undetermined');
    await joinRun({ push });

    fireEvent.press(await screen.findByRole('button', { name: 'Not now' }));

    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  it.each(['granted', 'denied'])('does not ask when the permission is %s', async (permission) => {
    await joinRun({ push: createFakePush(permission) });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  it.each([
    [13, 0],
    [14, 1],
  ])('%i days after its last sheet opens %i more', async (elapsedDays, expectedCount) => {
    const profile = buildProfile();
    const device = { push: createFakePush('undetermined'), storage: createMemoryStorage() };
    const earlierTime = new Date(TEST_NOW.getTime() - elapsedDays * DAY_MS);
    const { unmount } = await joinRun({ ...device, getNow: () => earlierTime }, profile);
    await screen.findByText(PROMPT_TITLE);
    unmount();

    await joinRun(device, profile);

    expect(screen.queryAllByText(PROMPT_TITLE)).toHaveLength(expectedCount);
  });
});
