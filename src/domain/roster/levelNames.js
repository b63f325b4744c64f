import { weakMapMemoize } from 'reselect';
import { INITIAL_DATASET, listItemNames } from '../rows';
import { formatXcelName, XCEL_DIVISIONS_BY_CODE } from '../tables';
import { toNameKey } from '../text';

const NUMBERED_LEVEL_PATTERN =
  /^(?:(?:l|lv|lvl|level|n|nivel|dp|jo)[ .-]*)?0*(\d{1,2})(?:[.,]0+)?$/;
const XCEL_PREFIX_PATTERN = /^(?:e?xcel|x)[ -]+/;

const STANDARD_NAMES = new Map([
  ...INITIAL_DATASET.levels.flatMap((level) =>
    listItemNames(level).map((name) => [toNameKey(name), level.name]),
  ),
  ...Object.entries(XCEL_DIVISIONS_BY_CODE).flatMap(([code, division]) =>
    [code, toNameKey(division)].map((key) => [key, formatXcelName(division)]),
  ),
]);

/** "4", "L4" and "Nivel 4" become "Level 4", and "XG" and "Gold" become "Xcel Gold". */
export function standardizeLevelName(name) {
  const key = toNameKey(name).replace(/\.$/, '');
  const match = NUMBERED_LEVEL_PATTERN.exec(key);
  if (match) return `Level ${match[1]}`;
  return STANDARD_NAMES.get(key.replace(XCEL_PREFIX_PATTERN, '')) ?? name;
}

/** Equal for all spellings of one level. */
export const getLevelKey = weakMapMemoize((name) => toNameKey(standardizeLevelName(name)));
