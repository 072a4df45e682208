import { ApiError } from '@streetball/core/contract/api-error';
import { fireEvent, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { buildPlayerPage, PLAYER } from '../../../test/player-fixtures';
import { renderApp } from '../../../test/render-app';

const REPORT_PATH = `/report?targetType=user&targetId=${PLAYER.id}`;

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

describe('ReportScreen', () => {
  it('requires details for "Something else"', async () => {
    await renderApp(REPORT_PATH);

    fireEvent.press(await screen.findByRole('radio', { name: /Something else/ }));
    await pressButton('Send report');

    expect(await screen.findByText('Tell us what is wrong')).toBeOnTheScreen();
  });

  it('shows a toast for an error that can be out of view', async () => {
    await renderApp(REPORT_PATH);

    fireEvent.press(await screen.findByRole('radio', { name: /Something else/ }));
    await pressButton('Send report');

    expect(await screen.findByText('Check the marked fields')).toBeOnTheScreen();
  });

  it('keeps the details when the report is refused', async () => {
    await renderApp(REPORT_PATH, {
      routes: { createReport: () => Promise.reject(new ApiError('rate_limited', 'refused')) },
    });
    fireEvent.press(await screen.findByRole('radio', { name: /Spam or scam/ }));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), 'Sells sneakers');

    await pressButton('Send report');

    await screen.findByText('You’re doing that a lot. Try again later.');
    expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue('Sells sneakers');
  });

  it.each([
    ['a reported player', REPORT_PATH],
    ['the sender of a reported message', `/report?targetType=message&targetId=${randomUUID()}&senderId=${PLAYER.id}`],
  ])('offers to block %s', async (_, path) => {
    await renderApp(path, { routes: { createReport: () => ({}), getPlayer: () => buildPlayerPage() } });
    fireEvent.press(await screen.findByRole('radio', { name: /Spam or scam/ }));

    await pressButton('Send report');

    expect(await screen.findByRole('button', { name: 'Block MikaB' })).toBeOnTheScreen();
  });

  it('explains a link without a valid target', async () => {
    await renderApp('/report?targetType=planet');

    expect(await screen.findByText('Not here anymore')).toBeOnTheScreen();
  });
});
