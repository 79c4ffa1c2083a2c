import { setDefaults } from 'react-i18next';

import { i18n, LANGUAGES } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';

const NAMESPACE = 'translation';

/**
 * Returns a function that renders the open screen with the text and dates of `language`. A real
 * change of language remounts the screen, which closes its sheets and clears its fields; this
 * keeps them. Memoised section titles and text from the server keep the app's language.
 */
export function createLanguageOverlay() {
  setDefaults({ bindI18nStore: 'added' });
  const bundles = new Map(LANGUAGES.map((code) => [code, i18n.getResourceBundle(code, NAMESPACE)]));

  return function overlayLanguage(language) {
    const settings = getLocaleSettings();
    settings.languageTag = new Intl.Locale(settings.languageTag, { language }).toString();
    i18n.addResourceBundle(i18n.language, NAMESPACE, bundles.get(language));
  };
}
