import Constants from 'expo-constants';

/** Returns FOYER_API_URL or, in a development build without it, the server on Metro's host. */
export function resolveApiUrl() {
  const { extra, hostUri } = Constants.expoConfig;
  if (extra.apiUrl) return extra.apiUrl.replace(/\/+$/, '');
  if (!hostUri) throw new Error('FOYER_API_URL must be set for a build that runs without Metro.');
  return `http://${new URL(`http://${hostUri}`).hostname}:${extra.developmentApiPort}`;
}
