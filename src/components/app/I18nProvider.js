import { useTranslation } from 'react-i18next';
import { I18nContext } from '../ui';

/** A report looks up the same few event and level names for each of its rows. */
function cacheTranslations(t) {
  const textsByKey = {};
  return (key, params) => (params ? t(key, params) : (textsByKey[key] ??= t(key)));
}

/** Subscribes to the language once, instead of once per list row. */
export default function I18nProvider({ children }) {
  const { t, i18n } = useTranslation();
  return (
    <I18nContext value={{ t: cacheTranslations(t), locale: i18n.language }}>{children}</I18nContext>
  );
}
