import { i18n } from '../i18n';

/** The text of `key` in every language of the app. Files and names may come in any of them. */
export const listTranslations = (key, params) =>
  Object.keys(i18n.options.resources).map((lng) => i18n.t(key, { ...params, lng }));
