import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import { i18n } from '@/i18n';

function subscribeToLanguage(listener) {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

/** Returns the code of the language that the app shows. */
export function useLanguage() {
  return useSyncExternalStore(subscribeToLanguage, () => i18n.language);
}

/** Calls `callback` after each change of the app's language. */
export function useLanguageChangeEffect(callback) {
  const handleChange = useEffectEvent(callback);
  useEffect(() => subscribeToLanguage(() => handleChange()), []);
}
