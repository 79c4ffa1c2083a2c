import { Platform } from 'react-native';

import { i18n } from '@/i18n';

import { showFailureToast } from '../ui/toast';

function encodeDestination({ lat, lng, address }) {
  if (lat === undefined) return encodeURIComponent(address);
  // toFixed avoids exponent notation near the equator and the prime meridian.
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

/**
 * Opens the phone's maps app, or a web map when it has none. `location` has `lat` and `lng`, or
 * only an `address`.
 */
export function openDirections(linkOpener, location) {
  const destination = encodeDestination(location);
  const appUrl =
    Platform.OS === 'android'
      ? `geo:0,0?q=${destination}`
      : `https://maps.apple.com/?daddr=${destination}`;
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${destination}`;
  return linkOpener
    .openUrl(appUrl)
    .catch(() => linkOpener.openUrl(webUrl))
    .catch(() => showFailureToast(i18n.t('locations.directionsFailed')));
}
