import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from '../api/errorMessages';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 7000;

/** @param {{icon?: string, action?: {label: string, onPress: () => void}}} [options] */
export function showToast(message, { icon = 'info', action } = {}) {
  Toast.show({
    type: 'message',
    text1: message,
    props: { icon, action },
    visibilityTime: action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), { icon: error.code === 'offline' ? 'wifi-off' : 'info' });
}

export function hideToast() {
  Toast.hide();
}
