import { buildObject } from '../collections';
import { flattenMeets } from '../rows';
import { ENTITY_TABLE_NAMES, listReferencedIds, TABLE_NAMES, TABLES } from '../tables';

/** The dataset of a meet file: the meet of `sheet`, its gymnasts, and only what those refer to. */
export function extractMeet({ meet, entries }, { tables, meetIndex }) {
  const neededIds = buildObject(ENTITY_TABLE_NAMES, () => new Set());
  neededIds.meets.add(meet.id);
  for (const entry of entries) {
    neededIds.gymnasts.add(entry.id);
    for (const { event } of entry.routines) neededIds.events.add(event.id);
  }
  // The other device must not expect a built-in event that is hidden here.
  for (const event of Object.values(tables.events)) {
    if (event.builtIn) neededIds.events.add(event.id);
  }

  const dataset = flattenMeets(meetIndex, [meet.id]);
  for (const tableName of [...TABLE_NAMES].reverse()) {
    // Joined rows come along, so that the other device's edits to them still apply.
    dataset[tableName] ??= Object.values(tables[tableName]).filter((row) =>
      neededIds[tableName].has(row.mergedInto ?? row.id),
    );
    for (const reference of TABLES[tableName].references) {
      const ids = dataset[tableName].flatMap((row) => listReferencedIds(row, reference));
      for (const id of ids) neededIds[reference.target].add(id);
    }
  }
  return dataset;
}
