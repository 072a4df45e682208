import { onlineManager } from '@tanstack/react-query';
import { createApiClient } from './client';

function createClient(fetch) {
  const errorReporter = { reportFailedCall: jest.fn() };
  const onUnauthenticated = jest.fn();
  const api = createApiClient(
    { apiUrl: 'https://streetball.example', fetch, errorReporter },
    'token',
    onUnauthenticated,
  );
  return { api, errorReporter, onUnauthenticated };
}

function createResponder(status, body) {
  return jest.fn(async () => ({ status, json: async () => body }));
}

afterEach(() => {
  jest.useRealTimers();
  onlineManager.setOnline(true);
});

describe('createApiClient', () => {
  it('aborts a call after 10 s', async () => {
    jest.useFakeTimers();
    const { api } = createClient(
      (_, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
    const call = api.call('getProfile', {});

    jest.advanceTimersByTime(10_000);

    await expect(call).rejects.toMatchObject({ code: 'timeout' });
  });

  it('sends nothing while offline', async () => {
    const fetch = createResponder(200, {});
    onlineManager.setOnline(false);

    await createClient(fetch)
      .api.call('signOut', {})
      .catch(() => undefined);

    expect(fetch).not.toHaveBeenCalled();
  });

  it('reports an expired session', async () => {
    const { api, onUnauthenticated } = createClient(createResponder(401, { code: 'unauthenticated', message: '' }));

    await api.call('getProfile', {}).catch(() => undefined);

    expect(onUnauthenticated).toHaveBeenCalledTimes(1);
  });

  it('maps an unknown error code to internal_error', async () => {
    const { api } = createClient(createResponder(409, { code: 'added_in_a_later_version', message: '' }));

    await expect(api.call('getProfile', {})).rejects.toMatchObject({ code: 'internal_error' });
  });

  it('reports a failed call without its input', async () => {
    const { api, errorReporter } = createClient(createResponder(500, { code: 'internal_error', message: '' }));

    await api.call('getMapArea', { lat: 40, lng: -75 }).catch(() => undefined);

    expect(errorReporter.reportFailedCall.mock.calls).toEqual([[{ routeName: 'getMapArea', code: 'internal_error' }]]);
  });
});
