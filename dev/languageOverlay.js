import { i18n } from '@/i18n';
import { getLocaleSettings } from '@/lib/locale/locale';
import { setDefaults } from 'react-i18next';

const OVERLAY_EVENT = 'overlayChanged';

/**
 * Returns a function that renders the open screen with the text and dates of `language`. A real
 * change of language remounts the screen, which closes its sheets and clears its fields; this
 * keeps them. Text that is memoised, in state or from the server keeps the app's language.
 */
export function createLanguageOverlay() {
  setDefaults({ bindI18n: `languageChanged ${OVERLAY_EVENT}` });
  const translate = i18n.t;

  return function overlayLanguage(language) {
    const settings = getLocaleSettings();
    settings.languageTag = new Intl.Locale(settings.languageTag, { language }).toString();
    Object.assign(i18n, { t: (key, options) => translate(key, { ...options, lng: language }) });
    i18n.emit(OVERLAY_EVENT);
  };
}
