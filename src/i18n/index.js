export { cacheTranslations } from './cacheTranslations';
export { i18n } from './i18n';
export { LANGUAGE_OPTIONS, resolveLocale } from './languages';
