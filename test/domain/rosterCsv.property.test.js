import { assert, constantFrom, oneof, property, record, string, uniqueArray } from 'fast-check';
import {
  buildRosterTree,
  formatGymnastName,
  formatRosterCsv,
  indexTables,
  INITIAL_DATASET,
  normalizeName,
  toNameKey,
} from '../../src/domain';
import { planImport } from '../support/spreadsheetHelpers';

const tables = indexTables(INITIAL_DATASET);

const nameArbitrary = oneof(
  string({ unit: constantFrom(...`ab ,;"'=+-@ñ`), maxLength: 8 }),
  string({ unit: 'grapheme', maxLength: 5 }),
)
  .map(normalizeName)
  .filter((name) => name !== '');

const createUniqueArray = (item, getName) =>
  uniqueArray(item, { maxLength: 3, selector: (value) => toNameKey(getName(value)) });

const teamArbitrary = constantFrom('F', 'M', 'Mixed').chain((gender) => {
  const gymnast = record({
    firstName: nameArbitrary,
    lastName: nameArbitrary,
    gender: gender === 'Mixed' ? constantFrom('F', 'M') : constantFrom(gender),
    levelId: constantFrom(...Object.keys(tables.levels)),
  });
  return record({
    name: nameArbitrary,
    gender: constantFrom(gender),
    gymnasts: createUniqueArray(gymnast, formatGymnastName),
  });
});

const schoolArbitrary = record({
  name: nameArbitrary,
  teams: createUniqueArray(teamArbitrary, (team) => team.name),
});

const rosterArbitrary = createUniqueArray(schoolArbitrary, (school) => school.name).filter(
  (schools) => schools.length > 0,
);

test('any valid roster survives export and import', () => {
  assert(
    property(rosterArbitrary, (roster) => {
      const { dataset, skippedRows } = planImport(formatRosterCsv(roster, tables.levels));
      expect(skippedRows).toEqual([]);
      expect(buildRosterTree(dataset.schools, dataset.teams, dataset.gymnasts)).toMatchObject(
        roster,
      );
    }),
  );
});
