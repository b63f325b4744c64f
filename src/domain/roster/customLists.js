import { listUnique } from '../collections';
import { listLiveRows, toNameKey, updateRow } from '../rows';
import { createImportSession } from './importSession';

const XCEL_LEVEL_NAMES = ['Bronze', 'Silver', 'Gold', 'Platinum', 'Diamond', 'Sapphire'].map(
  (division) => `Xcel ${division}`,
);

export function hasAllXcelLevels(tables) {
  const nameKeys = listLiveRows(tables.levels).map((level) => toNameKey(level.name));
  return XCEL_LEVEL_NAMES.every((name) => nameKeys.includes(toNameKey(name)));
}

export function buildXcelChanges(tables, context) {
  const session = createImportSession(tables, context);
  for (const name of XCEL_LEVEL_NAMES) session.findOrCreateRow('levels', { name });
  return session.getChanges();
}

/** Swaps two of the sorted `items`. The others are renumbered only if some have equal sort orders. */
export function swapItems(items, firstIndex, secondIndex, context) {
  const swapped = [...items];
  swapped[firstIndex] = items[secondIndex];
  swapped[secondIndex] = items[firstIndex];
  const sortOrders = listUnique(items.map((item) => item.sortOrder));
  const hasEqualOrders = sortOrders.length < items.length;
  return swapped.map((item, index) =>
    updateRow(item, { sortOrder: hasEqualOrders ? index : sortOrders[index] }, context),
  );
}
