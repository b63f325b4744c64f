import { useTranslation } from 'react-i18next';
import { cacheTranslations } from '../../i18n';
import { I18nContext } from '../ui';

/** Subscribes to the language once, instead of once per list row. */
export default function I18nProvider({ children }) {
  const { t, i18n } = useTranslation();
  return (
    <I18nContext value={{ t: cacheTranslations(t), locale: i18n.language }}>{children}</I18nContext>
  );
}
