import Constants from 'expo-constants';

import { getApiBaseUrl } from './apiBaseUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

function setEnvironment(apiUrl: string, hostUri?: string) {
  process.env.EXPO_PUBLIC_API_URL = apiUrl;
  Object.assign(Constants.expoConfig ?? {}, { hostUri });
}

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('prefers the configured URL', () => {
  setEnvironment('https://api.example.com', '192.168.1.20:8081');

  expect(getApiBaseUrl()).toBe('https://api.example.com');
});

test('falls back to the computer that serves the development bundle', () => {
  setEnvironment('', '192.168.1.20:8081');

  expect(getApiBaseUrl()).toBe('http://192.168.1.20:8080');
});

test('names the missing variable in a build with no development server', () => {
  setEnvironment('');

  expect(getApiBaseUrl).toThrow('EXPO_PUBLIC_API_URL');
});
