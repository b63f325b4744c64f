import { buildObject, mapValues } from '../collections';
import { concatRows, hasMeetRows, listMeetRows, packRows, toDataset, unpackRows } from '../rows';
import { MEET_TABLE_NAMES, TABLES } from '../tables';
import { UserFacingError } from '../UserFacingError';

// A section is the array of one table in a file. In a meet table's section, each element is a row or
// a block of rows (see rows/rowBlocks.js).

// Plain rows are easier for other programs to read, so only a file of several megabytes is packed.
const MIN_PACKED_SCORE_COUNT = 10000;

function toFileRows(rows, tableName) {
  const convertedFields = Object.entries(TABLES[tableName].columns).filter(
    ([, field]) => field.toFile,
  );
  return convertedFields.reduce(
    (fileRows, [name, { toFile }]) =>
      fileRows.map((row) => (name in row ? { ...row, [name]: toFile(row[name]) } : row)),
    rows,
  );
}

/** Meet by meet, so that the converted copies of all rows are never in memory at once. */
const packSection = (meetIndex, tableName) =>
  Object.values(meetIndex)
    .filter((meetRows) => hasMeetRows(meetRows, tableName))
    .map((meetRows) => packRows(tableName, meetRows[tableName], toFileRows));

function shouldPack(meetIndex) {
  let scoreCount = 0;
  for (const meetRows of Object.values(meetIndex)) {
    scoreCount += listMeetRows(meetRows, 'scores').length;
    if (scoreCount >= MIN_PACKED_SCORE_COUNT) return true;
  }
  return false;
}

/** Converts `data` to the sections of a file. A large one has a block per meet and meet table. */
export function formatSections(data) {
  if (!shouldPack(data.meetIndex)) return mapValues(toDataset(data), toFileRows);
  return {
    ...mapValues(toDataset(data, []), toFileRows),
    ...buildObject(MEET_TABLE_NAMES, (tableName) => packSection(data.meetIndex, tableName)),
  };
}

function expandSection(section, elements) {
  // A version 1 file lacks most of these sections, and validation reports any other that is missing.
  if (!Array.isArray(elements)) return elements;
  try {
    return concatRows(
      elements.map((element) => (element?.columns ? unpackRows(section, element) : [element])),
    );
  } catch {
    throw new UserFacingError('fileErrors.invalidSection', { section });
  }
}

/** Replaces each block of `file` by its rows, which are not validated yet. */
export const expandBlocks = (file) => ({
  ...file,
  ...buildObject(MEET_TABLE_NAMES, (section) => expandSection(section, file[section])),
});
