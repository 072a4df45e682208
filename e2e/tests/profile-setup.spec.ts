import { pressButton } from '../support/buttons';
import { expect, test } from '../support/fixtures';
import { signInWithCode } from '../support/sign-in';

test('an incomplete profile shows the invalid-form toast', async ({ server, openApp }) => {
  const page = await openApp(null);
  await signInWithCode(page, server, 'new@example.com');

  await pressButton(page, 'Start playing');

  await expect(page.getByText('Check the marked fields')).toBeVisible();
});
