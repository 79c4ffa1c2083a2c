import { router } from 'expo-router';

export function navigateHome() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/');
}

export function navigateBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
