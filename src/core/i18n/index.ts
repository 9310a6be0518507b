// Hermes has no Intl.PluralRules, which i18next needs to choose between `_one` and `_other`.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const ISOLATE_START = '\u2068';
const ISOLATE_END = '\u2069';

/** Keeps an Arabic or Hebrew name from turning the English sentence around it back to front. */
function isolateDirection(value: string): string {
  if (!RIGHT_TO_LEFT_LETTER.test(value)) return value;
  return LEFT_TO_RIGHT_MARK + ISOLATE_START + value + ISOLATE_END;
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
