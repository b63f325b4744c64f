import { listUnique } from '../collections';
import { updateRow } from '../rows';
import { XCEL_LEVEL_NAMES } from '../tables';
import { toNameKey } from '../text';
import { createImportSession } from './importSession';

/** The sets of list items that Settings adds with one tap. */
export const LIST_PRESETS = {
  xcel: { tableName: 'levels', names: XCEL_LEVEL_NAMES },
  highSchool: { tableName: 'levels', names: ['JV', 'Varsity'] },
  dual: { tableName: 'meetTypes', names: ['Dual'] },
};

/** The ids of the presets of `tableName` that have a name missing from its live `items`. */
export function listMissingPresets(tableName, items) {
  const nameKeys = items.map((item) => toNameKey(item.name));
  const isMissing = (name) => !nameKeys.includes(toNameKey(name));
  return Object.entries(LIST_PRESETS)
    .filter(([, preset]) => preset.tableName === tableName && preset.names.some(isMissing))
    .map(([presetId]) => presetId);
}

export function buildPresetChanges(presetId, tables, context) {
  const { tableName, names } = LIST_PRESETS[presetId];
  const session = createImportSession(tables, context);
  for (const name of names) session.findOrCreateRow(tableName, { name });
  return session.getChanges();
}

/**
 * Swaps two of the sorted `items`. The others are renumbered only if some have equal sort orders.
 */
export function swapItems(tableName, items, firstIndex, secondIndex, context) {
  const swapped = [...items];
  swapped[firstIndex] = items[secondIndex];
  swapped[secondIndex] = items[firstIndex];
  const sortOrders = listUnique(items.map((item) => item.sortOrder));
  const hasEqualOrders = sortOrders.length < items.length;
  return swapped.map((item, index) =>
    updateRow(tableName, item, { sortOrder: hasEqualOrders ? index : sortOrders[index] }, context),
  );
}
