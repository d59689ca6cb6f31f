// Hermes has no Intl.PluralRules, which i18next needs to choose between `_one` and `_other`.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { italian } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof italian };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'it',
  fallbackLng: 'it',
  resources: { it: { translation: italian } },
  initAsync: false,
  // React Native draws strings as text, so HTML escaping would show "L&#39;Aquila".
  interpolation: { escapeValue: false },
});
