import { getApiUrl } from './api-url';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { hostUri: '192.0.2.7:8081' } } }));

describe('getApiUrl', () => {
  it('uses the machine that served the bundle', () => {
    expect(getApiUrl()).toBe('http://192.0.2.7:3000');
  });
});
