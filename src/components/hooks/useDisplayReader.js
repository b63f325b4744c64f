import { useStore } from 'react-redux';
import { selectTables } from '../../redux';
import { useI18n } from '../ui';

/**
 * Returns `readDisplay()`, which builds the `{ tables, t, locale }` of a report or shared text
 * without subscribing to any table. Call it in an event handler, never during a render.
 */
export default function useDisplayReader() {
  const store = useStore();
  const { t, locale } = useI18n();
  return () => ({ tables: selectTables(store.getState()), t, locale });
}
