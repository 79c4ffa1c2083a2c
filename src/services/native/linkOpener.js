import { openSettings, openURL } from 'expo-linking';

/** `openUrl` rejects when no installed app handles the URL. */
export function createLinkOpener() {
  return { openUrl: openURL, openSettings };
}
