import { router } from 'expo-router';

import { MODULES } from './modules';

const TAB_PATHS = ['/', ...MODULES.filter(({ hasTab }) => hasTab).map(({ path }) => path)];

/** Opens `path`. For a tab it first closes the screens above the tabs, so they exist only once. */
export function navigateTo(path) {
  if (TAB_PATHS.includes(path.split('?')[0]) && router.canDismiss()) router.dismissAll();
  router.navigate(path);
}

export function navigateHome() {
  navigateTo('/');
}

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
