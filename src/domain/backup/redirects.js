import { listUnique } from '../collections';
import { FOREIGN_KEYS, patchRow } from '../rows';

/** Returns a Map from the id of each merged row to the id at the end of its `mergedInto` chain. */
export function buildRedirects(rows) {
  const targets = new Map(
    rows.filter((row) => row.mergedInto).map((row) => [row.id, row.mergedInto]),
  );
  const redirects = new Map();
  for (const id of targets.keys()) {
    let survivorId = id;
    while (targets.has(survivorId)) survivorId = targets.get(survivorId);
    redirects.set(id, survivorId);
  }
  return redirects;
}

/** Points every foreign key of `rows` that references a merged row of `dataset` at its survivor. */
export function redirectForeignKeys(tableName, rows, dataset) {
  let redirectedRows = rows;
  for (const [field, targetTableName] of Object.entries(FOREIGN_KEYS[tableName])) {
    const redirects = buildRedirects(dataset[targetTableName]);
    if (redirects.size === 0) continue;
    const resolveId = (id) => redirects.get(id) ?? id;
    const resolveValue = (value) =>
      Array.isArray(value) ? listUnique(value.map(resolveId)) : resolveId(value);
    redirectedRows = redirectedRows.map((row) =>
      patchRow(row, { [field]: resolveValue(row[field]) }),
    );
  }
  return redirectedRows;
}
