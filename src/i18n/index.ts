import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { about } from './en/about';
import { auth } from './en/auth';
import { catalog } from './en/catalog';
import { common } from './en/common';
import { directions } from './en/directions';
import { editor } from './en/editor';
import { errors } from './en/errors';
import { event } from './en/event';
import { hours } from './en/hours';
import { imports } from './en/imports';
import { listings } from './en/listings';
import { map } from './en/map';
import { news } from './en/news';
import { profile } from './en/profile';
import { saved } from './en/saved';
import { search } from './en/search';
import { venue } from './en/venue';

const translation = {
  about,
  auth,
  catalog,
  common,
  directions,
  editor,
  errors,
  event,
  hours,
  imports,
  listings,
  map,
  news,
  profile,
  saved,
  search,
  venue,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

/** Components translate with `useTranslation`; other code calls `i18n.t`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en-GB',
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt names such as "V&A".
  interpolation: { escapeValue: false },
});
