import '@expo/metro-runtime';

import { registerApp } from '@/shell/registerApp';
import { router } from 'expo-router';
import Toast from 'react-native-toast-message';

import { createFontScaleSimulator } from './fontScale';
import { createLanguageOverlay } from './languageOverlay';
import { mountDevPanel } from './panel/mountDevPanel';
import { createBrowserServices } from './services/createBrowserServices';

const overlayLanguage = createLanguageOverlay();
const simulateFontScale = createFontScaleSimulator();
const services = createBrowserServices();
const { session } = registerApp(services);
mountDevPanel({ services, session });

// A multiline TextInput grows with its text on a phone.
document.head.insertAdjacentHTML('beforeend', '<style>textarea { field-sizing: content }</style>');

function disableToastTimeout() {
  const showToast = Toast.show;
  Toast.show = (options) => showToast({ ...options, autoHide: false });
}

// End-to-end tests drive and inspect the stand-ins through this global.
window.foyerDev = {
  services,
  session,
  router,
  disableToastTimeout,
  overlayLanguage,
  simulateFontScale,
  setLanguage: session.languagePreference.saveMemberLanguage,
};
