import { formatNumber } from '@aile-panosu/core';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import tr from './tr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof tr };
  }
}

const turkish = createInstance();

void turkish.use(initReactI18next).init({
  lng: 'tr',
  resources: { tr: { translation: tr } },
  initAsync: false,
  // Named, so that no key is searched for signs of being a sentence.
  keySeparator: '.',
  // React already keeps text as text; escaping would print Ali'nin as Ali&#39;nin.
  interpolation: { escapeValue: false },
});

// The built-in one makes a new `Intl.NumberFormat` for each set of values, so for nearly every row.
turkish.services.formatter?.add('number', formatNumber);

/** For code outside React. Components use `useTranslation`. */
export const translate = turkish.t;
