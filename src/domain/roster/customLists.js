import { listUnique } from '../collections';
import { listLiveRows, updateRow } from '../rows';
import { toNameKey } from '../text';
import { createImportSession } from './importSession';

export const LEVEL_PRESETS = {
  xcel: ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Sapphire'].map(
    (division) => `Xcel ${division}`,
  ),
  highSchool: ['JV', 'Varsity'],
};

/** The ids of the presets that have a level missing from `tables`. */
export function listMissingPresets(tables) {
  const nameKeys = listLiveRows(tables.levels).map((level) => toNameKey(level.name));
  return Object.keys(LEVEL_PRESETS).filter((presetId) =>
    LEVEL_PRESETS[presetId].some((name) => !nameKeys.includes(toNameKey(name))),
  );
}

export function buildPresetChanges(presetId, tables, context) {
  const session = createImportSession(tables, context);
  for (const name of LEVEL_PRESETS[presetId]) session.findOrCreateRow('levels', { name });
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
