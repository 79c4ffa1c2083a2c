import './polyfills';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';
import languageNames from './languages.json';

export const DEFAULT_LANGUAGE = 'en';
/** Each language's own name for itself, by its code. */
export const LANGUAGE_NAMES = languageNames;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES);

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: {
    en: { translation: { ...en } },
    de: { translation: { ...de } },
    fr: { translation: { ...fr } },
    es: { translation: { ...es } },
  },
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: { escapeValue: false },
});
