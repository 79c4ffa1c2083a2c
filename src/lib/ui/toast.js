import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../api/errorMessages';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;
// A toast at the top can cover a control that was pressed within this many points of the top.
const TOP_AREA_HEIGHT = 220;

let lastPressY = Infinity;

/** Touchable reports each press, so that a failure leaves the pressed control free for a retry. */
export function recordPress({ nativeEvent }) {
  lastPressY = nativeEvent.pageY;
}

/**
 * @param {{icon?: string, position?: 'top' | 'bottom',
 *   action?: {label: string, onPress: () => void}}} [options]
 */
export function showToast(message, { icon = 'info', position = 'bottom', action } = {}) {
  Toast.show({
    type: 'message',
    text1: message,
    position,
    props: { icon, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Says that an action failed, away from the control that started it. */
export function showFailureToast(message, options) {
  showToast(message, { ...options, position: lastPressY < TOP_AREA_HEIGHT ? 'bottom' : 'top' });
}

export function showErrorToast(error) {
  showFailureToast(getErrorMessage(error), {
    icon: error.code === 'offline' ? 'wifi-off' : 'info',
  });
}

export function hideToast() {
  Toast.hide();
}
