import Constants from 'expo-constants';

const DEFAULT_DEVELOPMENT_PORT = '3000';

/** Without EXPO_PUBLIC_API_URL, the API is on the machine whose Metro server delivered this bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set in a build that does not load from Metro');
  return `http://${metroHost}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_DEVELOPMENT_PORT}`;
}
