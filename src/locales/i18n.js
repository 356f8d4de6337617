// Hermes has no Intl.PluralRules. i18next then applies the English rule, so another language needs a polyfill.
import {createInstance} from 'i18next';
import english from './en/index.js';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: english}},
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: {escapeValue: false},
});

/** i18next's translate function. The language does not change while the app runs, so components import it directly. */
export const t = i18n.t;
