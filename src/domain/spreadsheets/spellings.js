import { groupBy } from '../collections';
import { listLiveRows } from '../rows';
import { foldText, memoizeByText, toNameKey } from '../text';
import { isPlaceholder } from './placeholders';

const foldNameKey = memoizeByText((nameKey) => foldText(nameKey).replaceAll('.', ''));

/** People type one name with and without its accents and periods. */
export const toLooseKey = (name) => foldNameKey(toNameKey(name));

/** Maps each unknown school name in `texts` to a stored spelling, or else to its first one. */
export function resolveSchoolNames(texts, tables) {
  const storedNames = listLiveRows(tables.schools).map(({ name }) => name);
  const storedKeys = new Set(storedNames.map(toNameKey));
  const newNames = texts.filter((text) => !isPlaceholder(text) && !storedKeys.has(toNameKey(text)));
  const namesByKey = groupBy([...storedNames, ...newNames], toLooseKey);
  return new Map(newNames.map((name) => [name, namesByKey.get(toLooseKey(name))[0]]));
}
