import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

/**
 * Initialised on import, so the background task can translate without a React tree. Hermes has no
 * Intl.PluralRules; i18next then applies the English one/other rule, so only a second language
 * needs a polyfill.
 */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en: englishResources },
  initAsync: false,
  // React Native renders no HTML, and `{{count}}` or `$t(x)` inside a value stays as typed.
  interpolation: { escapeValue: false, skipOnVariables: true },
});
