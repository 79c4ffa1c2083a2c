import { openSettings, openURL } from 'expo-linking';
import { Share } from 'react-native';

/** `openUrl` rejects when no installed app handles the URL. */
export function createLinkOpener() {
  return { openUrl: openURL, openSettings, shareUrl: (url) => Share.share({ message: url }) };
}
