// Hermes has no Intl.PluralRules, which i18next needs to choose between `_one` and `_other`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { isolateDirection } from '../../shared/utils/textDirection';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here is HTML, and a `{{name}}` or `$t(key)` that a member typed is only text.
  interpolation: { escape: isolateDirection, skipOnVariables: true },
});
