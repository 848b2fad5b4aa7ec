import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 8080;

/**
 * Returns `EXPO_PUBLIC_API_URL`. In development the default is the computer that serves the
 * bundle, because `localhost` on a phone is the phone.
 */
export function getApiBaseUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return process.env.EXPO_PUBLIC_API_URL;
  }
  const hostUri = Constants.expoConfig?.hostUri;
  if (!hostUri) {
    throw new Error('EXPO_PUBLIC_API_URL is not set, and no development server is attached');
  }
  return `http://${new URL(`http://${hostUri}`).hostname}:${DEVELOPMENT_API_PORT}`;
}
