import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectLabelTables } from '../../redux';
import { DisplayContext } from '../ui';

/** A report looks up the same few event and level names for each of its rows. */
function cacheTranslations(t) {
  const textsByKey = {};
  return (key, params) => (params ? t(key, params) : (textsByKey[key] ??= t(key)));
}

/** Subscribes to the tables and the language once, instead of once per list row. */
export default function DisplayProvider({ children }) {
  const { t, i18n } = useTranslation();
  const tables = useSelector(selectLabelTables);
  const locale = i18n.language;
  const display = useMemo(() => ({ tables, t: cacheTranslations(t), locale }), [tables, t, locale]);
  return <DisplayContext value={display}>{children}</DisplayContext>;
}
