import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/constants/translations/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text.
  interpolation: { escapeValue: false },
});
