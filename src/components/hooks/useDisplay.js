import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectTables } from '../../redux';

/** Returns `{ tables, t, locale }`: everything needed to turn ids and dates into text. */
export default function useDisplay() {
  const { t, i18n } = useTranslation();
  const tables = useSelector(selectTables);
  const locale = i18n.language;
  return useMemo(() => ({ tables, t, locale }), [tables, t, locale]);
}
