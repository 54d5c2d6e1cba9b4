import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';
import {
  DEFAULT_LANGUAGE,
  LANGUAGES,
  type Language,
} from '../constants/languages';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { moment } from './moment';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n: I18n = createInstance();

// Registered first, so that moment's locale is set before any component re-renders.
i18n.on('languageChanged', language => moment.locale(language));

i18n.use(initReactI18next).init({
  resources: { en, fr },
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The first supported language among `languageCodes`, else DEFAULT_LANGUAGE. */
export function selectLanguage(languageCodes: string[]): Language {
  return languageCodes.find(isLanguage) ?? DEFAULT_LANGUAGE;
}

export function getLanguage(): Language {
  return selectLanguage([i18n.language]);
}

export function useLanguage(): Language {
  return selectLanguage([useTranslation().i18n.language]);
}

function isLanguage(languageCode: string): languageCode is Language {
  return LANGUAGES.some(language => language === languageCode);
}
