import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import en from './en';
import es from './es';
import { FALLBACK_LANGUAGE } from './languages';

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: es } },
  lng: FALLBACK_LANGUAGE,
  fallbackLng: FALLBACK_LANGUAGE,
  // React renders text safely, and the HTML report escapes its own output.
  interpolation: { escapeValue: false },
});
