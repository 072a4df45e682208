import { createRollbarReporter } from './rollbar-reporter';
import { reportUncaughtErrors } from './uncaught-errors';

const USER_ID = '0b8f6f0e-3c1a-4a57-9d52-6f1d7f1f2a3b';
const SETTINGS = {
  accessToken: 'client-token',
  endpoint: 'http://127.0.0.1/api/1/item/',
  environment: 'test',
  appVersion: '1.2.0',
};

let requests: FakeXMLHttpRequest[];
let globalHandler;
let defaultHandler;
let rejectionTracker;

/** The SDK's transport on a phone. It records each request and sends nothing. */
class FakeXMLHttpRequest {
  headers = {};
  item;

  open() {}

  setRequestHeader(name, value) {
    this.headers[name] = value;
  }

  getResponseHeader() {
    return null;
  }

  send(body) {
    this.item = JSON.parse(body).data;
    requests.push(this);
  }

  respond() {
    Object.assign(this, { readyState: 4, status: 200, responseText: '{"err":0,"result":{}}' });
    this.onreadystatechange();
  }
}

function createHookedReporter() {
  const reporter = createRollbarReporter(SETTINGS);
  reportUncaughtErrors(reporter);
  return reporter;
}

async function getSentItems() {
  await jest.advanceTimersByTimeAsync(10);
  return requests.map((request) => request.item);
}

beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  requests = [];
  defaultHandler = jest.fn();
  Object.assign(globalThis, {
    XMLHttpRequest: FakeXMLHttpRequest,
    location: { href: 'streetball://players/search?query=Kimbo', search: '?query=Kimbo' },
    HermesInternal: { enablePromiseRejectionTracker: (options) => (rejectionTracker = options) },
    ErrorUtils: { getGlobalHandler: () => defaultHandler, setGlobalHandler: (handler) => (globalHandler = handler) },
  });
});

// The SDK counts its rate limit per minute across all instances.
afterEach(() => jest.advanceTimersByTime(61_000));

describe('a report', () => {
  it('identifies the user by id only', async () => {
    const reporter = createRollbarReporter(SETTINGS);
    reporter.setUserId(USER_ID);

    reporter.reportError(new Error('Render failed'));

    expect((await getSentItems()).map((item) => item.person)).toEqual([{ id: USER_ID }]);
  });

  it('identifies no user after sign-out', async () => {
    const reporter = createRollbarReporter(SETTINGS);
    reporter.setUserId(USER_ID);
    reporter.reportError(new Error('Render failed'));
    reporter.setUserId(null);

    reporter.reportError(new Error('Storage failed'));

    expect(JSON.stringify((await getSentItems())[1])).not.toContain(USER_ID);
  });

  it('holds no personal data from the error, the URL or the IP address', async () => {
    const cause = new Error('GET /v1/map?lat=39.9776 for jay@example.com, born 1994-03-17, code 481516');
    const error = Object.assign(new Error('Cannot send "meet me at the gate"', { cause }), { token: 'session-token' });

    createRollbarReporter(SETTINGS).reportError(error);

    const payload = JSON.stringify(await getSentItems());
    const values = ['39.9776', 'jay@', '1994-03', 'code 481516', 'the gate', 'session-token', 'Kimbo', 'remote_ip'];
    expect(payload).toContain('Cannot send');
    expect(values.filter((value) => payload.includes(value))).toEqual([]);
  });

  it('names the route and the error code of a failed call', async () => {
    createRollbarReporter(SETTINGS).reportFailedCall({ routeName: 'joinRun', code: 'timeout' });

    expect(await getSentItems()).toMatchObject([
      { level: 'warning', code_version: '1.2.0', body: { message: { body: 'joinRun failed with timeout' } } },
    ]);
  });

  it('is dropped beyond ten a minute', async () => {
    const reporter = createRollbarReporter(SETTINGS);

    for (let index = 0; index < 30; index++) reporter.reportError(new Error('Render failed'));

    expect((await getSentItems()).filter((item) => item.body.trace)).toHaveLength(10);
  });
});

describe('an uncaught error', () => {
  it('is reported when it is an unhandled rejection', async () => {
    createHookedReporter();

    rejectionTracker.onUnhandled(1, new Error('Rejected'));

    expect(await getSentItems()).toMatchObject([{ body: { trace: { exception: { message: 'Rejected' } } } }]);
  });

  it('is reported and passed on at once when it is not fatal', async () => {
    createHookedReporter();
    const error = new Error('Thrown');

    globalHandler(error, false);

    expect(defaultHandler).toHaveBeenCalledWith(error, false);
    expect(await getSentItems()).toMatchObject([{ level: 'error' }]);
  });

  it('terminates the app only after Rollbar has answered when it is fatal', async () => {
    createHookedReporter();
    globalHandler(new Error('Thrown'), true);
    expect(await getSentItems()).toMatchObject([{ level: 'critical' }]);
    expect(defaultHandler).not.toHaveBeenCalled();

    requests[0].respond();
    await jest.advanceTimersByTimeAsync(10);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });

  it('terminates the app after two seconds when Rollbar does not answer', async () => {
    createHookedReporter();

    globalHandler(new Error('Thrown'), true);
    await jest.advanceTimersByTimeAsync(2000);

    expect(defaultHandler).toHaveBeenCalledTimes(1);
  });
});
