import { buildMapById } from '../collections';
import { ENTITY_TABLE_NAMES, findBuiltInRow, FOREIGN_KEYS, LIST_TABLE_NAMES } from '../rows';
import { toPoints } from '../scoring';
import { pickPreferences } from '../settings';
import { UserFacingError } from '../UserFacingError';
import { BACKUP_SCHEMA } from './backupSchema';
import { hasSurvivorPriority } from './duplicates';
import { BACKUP_TYPE, parseEnvelope } from './envelope';
import { TIMESTAMP } from './fieldTypes';
import { createRowError, parseSections } from './rowParser';

export function formatBackup(dataset, settings, exportedAt) {
  return JSON.stringify({
    format: BACKUP_TYPE.format,
    version: BACKUP_TYPE.version,
    deviceId: settings.deviceId,
    exportedAt,
    ...dataset,
    scores: dataset.scores.map((score) => ({ ...score, value: toPoints(score.value) })),
    settings: [pickPreferences(settings)],
  });
}

/** A file can hide and reorder a built-in item, but cannot edit it, delete it or declare one. */
function protectBuiltInItem(tableName, item) {
  const builtInItem = findBuiltInRow(tableName, item.id);
  if (!builtInItem) return { ...item, builtIn: false };
  const { hidden, updatedAt, sortOrder } = item;
  return { ...builtInItem, hidden, updatedAt, ...('sortOrder' in item && { sortOrder }) };
}

/** `mergedInto` must point at a row of higher priority, which rules out cycles. */
function assertMergeTargets(tableName, rows) {
  const rowsById = buildMapById(rows);
  const index = rows.findIndex((row) => {
    if (!row.mergedInto) return false;
    const survivor = rowsById.get(row.mergedInto);
    return !(row.deleted && survivor && hasSurvivorPriority(survivor, row));
  });
  if (index >= 0) throw createRowError('fileErrors.invalidField', tableName, index, 'mergedInto');
}

function fillMissingAffiliations({ gymnasts, scores }) {
  const gymnastsById = buildMapById(gymnasts);
  for (const score of scores) {
    score.teamId ??= gymnastsById.get(score.gymnastId).teamId;
    score.levelId ??= gymnastsById.get(score.gymnastId).levelId;
  }
}

/** Returns `{ dataset, preferences, exportedAt }`, or throws a UserFacingError. */
export function readBackup(bytes) {
  const file = parseEnvelope(bytes, BACKUP_TYPE);
  if (!TIMESTAMP.isValid(file.exportedAt)) {
    throw new UserFacingError('fileErrors.invalidSection', { section: 'exportedAt' });
  }
  const dataset = parseSections(file, BACKUP_SCHEMA, FOREIGN_KEYS);
  for (const tableName of LIST_TABLE_NAMES) {
    dataset[tableName] = dataset[tableName].map((item) => protectBuiltInItem(tableName, item));
  }
  for (const tableName of ENTITY_TABLE_NAMES) assertMergeTargets(tableName, dataset[tableName]);
  fillMissingAffiliations(dataset);

  const preferences = pickPreferences(file.settings?.[0] ?? {});
  return { dataset, preferences, exportedAt: file.exportedAt };
}
