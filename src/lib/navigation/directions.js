import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { showFailureToast } from '../ui/toast';

/** Opens the phone's maps app at the site's coordinates, or a web map when it has none. */
export function openDirections(linkOpener, { lat, lng }) {
  // toFixed avoids exponent notation near the equator and the prime meridian.
  const coordinates = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  const appUrl =
    Platform.OS === 'android'
      ? `geo:0,0?q=${coordinates}`
      : `https://maps.apple.com/?daddr=${coordinates}`;
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${coordinates}`;
  return linkOpener
    .openUrl(appUrl)
    .catch(() => linkOpener.openUrl(webUrl))
    .catch(() => showFailureToast(i18n.t('locations.directionsFailed')));
}
