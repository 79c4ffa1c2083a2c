import Constants from 'expo-constants';

import { resolveApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

it.each([
  [{ extra: { apiUrl: 'https://foyer.example.org/' } }, 'https://foyer.example.org'],
  [
    { extra: { developmentApiPort: '8000' }, hostUri: 'laptop.example:8081' },
    'http://laptop.example:8000',
  ],
])('resolves the API URL from %j', (expoConfig, expectedUrl) => {
  Constants.expoConfig = expoConfig;

  expect(resolveApiUrl()).toBe(expectedUrl);
});
