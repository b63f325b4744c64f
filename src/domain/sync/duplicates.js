import { groupBy } from '../collections';
import { isLive, repairRow, upsertRows } from '../rows';
import { TABLES } from '../tables';
import { absorbRows, compareSurvivors, linkRows } from './joins';

const hasSeveralRows = (rows) => rows.length > 1;

/** The groups of two or more live `rows` that have the same unique key. */
export const listNamesakeGroups = (tableName, rows) =>
  [...groupBy(rows.filter(isLive), TABLES[tableName].getUniqueKey).values()].filter(hasSeveralRows);

/**
 * Rows are duplicates if they are distinct from the same namesakes. So a gymnast without a birth
 * year, who could be either of two others, is joined to neither.
 */
function splitNamesakes(tableName, namesakes) {
  const { areDistinct } = TABLES[tableName];
  if (!areDistinct) return [namesakes];
  const getSignature = (row) => namesakes.map((other) => areDistinct(row, other, namesakes)).join();
  return [...groupBy(namesakes, getSignature).values()].filter(hasSeveralRows);
}

export const listDuplicateGroups = (tableName, rows) =>
  listNamesakeGroups(tableName, rows).flatMap((namesakes) => splitNamesakes(tableName, namesakes));

function buildSurvivor(tableName, duplicates) {
  const [survivor, ...others] = [...duplicates].sort(compareSurvivors);
  if (survivor.builtIn) return survivor;
  const combinedFields = TABLES[tableName].combineDuplicates?.(duplicates) ?? {};
  return repairRow(tableName, absorbRows(tableName, survivor, others), combinedFields);
}

/** Joins the rows of each of `groups`. The caller must then redirect references with applyJoins. */
export function joinGroups(tableName, rows, groups) {
  const survivors = groups.map((duplicates) => buildSurvivor(tableName, duplicates));
  const links = groups.flatMap(([first, ...others]) => others.map((row) => [first.id, row.id]));
  return linkRows(upsertRows(tableName, rows, survivors), links);
}
