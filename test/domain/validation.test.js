import { indexTables, validateForm } from '../../src/domain';
import { buildDataset, buildMeetDataset, patchDataset } from '../support/buildDataset';

const DATASET = buildMeetDataset(
  { 'Zoë Dubois': [9] },
  { gymnasts: { 'Ann Lee': { team: 'JV' } } },
);
const tables = indexTables(DATASET);

const GYMNAST = {
  firstName: 'Maya',
  lastName: 'Alvarez',
  teamId: 'northgate-varsity',
  levelId: 'level-4',
  birthYear: '',
};
const MEET = {
  name: 'winter classic',
  date: '2027-01-09',
  meetTypeId: 'meet-type-state',
  teamIds: ['northgate-jv'],
};

test.each([
  ['a blank name', 'schools', { name: '  ' }, { name: 'errors.nameRequired' }],
  ['a name over the limit', 'schools', { name: 'x'.repeat(81) }, { name: 'errors.nameTooLong' }],
  [
    'a name that differs in case and spacing',
    'levels',
    { name: ' LEVEL   4 ' },
    { name: 'builtIn.nameTaken' },
  ],
  [
    'a name that differs in Unicode form',
    'gymnasts',
    { ...GYMNAST, firstName: 'Zoe\u0308', lastName: 'Dubois' },
    { lastName: 'errors.nameTaken.gymnasts' },
  ],
  [
    'a two-digit birth year',
    'gymnasts',
    { ...GYMNAST, birthYear: '14' },
    { birthYear: 'errors.birthYear' },
  ],
  [
    'a future birth year',
    'gymnasts',
    { ...GYMNAST, birthYear: '2999' },
    { birthYear: 'errors.birthYear' },
  ],
  ['a meet with the same name and date', 'meets', MEET, { name: 'errors.nameTaken.meets' }],
  [
    'a meet without teams',
    'meets',
    { ...MEET, name: 'Cup', teamIds: [] },
    { teamIds: 'errors.teamsRequired' },
  ],
  [
    'an event for both genders with the name of a men’s event',
    'events',
    { name: 'Rings', gender: 'Both' },
    { name: 'builtIn.nameTaken' },
  ],
  [
    'a men’s team that has women',
    'teams',
    { id: 'northgate-jv', schoolId: 'northgate', name: 'JV', gender: 'M' },
    { gender: 'errors.teamGender' },
  ],
])('rejects %s', (_description, tableName, values, expectedErrors) => {
  expect(validateForm(tableName, values, tables)).toEqual(expectedErrors);
});

test.each([
  ['a row’s own name', 'schools', { id: 'northgate', name: 'NORTHGATE' }],
  ['the same name on another team', 'gymnasts', { ...GYMNAST, firstName: 'Ann', lastName: 'Lee' }],
  ['the same meet name on another date', 'meets', { ...MEET, date: '2028-01-09' }],
  ['a women’s event with the name of a men’s event', 'events', { name: 'Rings', gender: 'F' }],
])('accepts %s', (_description, tableName, values) => {
  expect(validateForm(tableName, values, tables)).toEqual({});
});

test('accepts the name of a deleted row', () => {
  const dataset = patchDataset(DATASET, 'schools', 'northgate', { deleted: true });
  expect(validateForm('schools', { name: 'Northgate' }, indexTables(dataset))).toEqual({});
});

test.each([
  ['events', { name: 'Salto', gender: 'F' }],
  ['events', { name: 'anillas', gender: 'Both' }],
  ['levels', { name: 'Nivel 4' }],
  ['meetTypes', { name: 'Estatal' }],
])('rejects the Spanish name of one of the built-in %s: %j', (tableName, values) => {
  expect(validateForm(tableName, values, tables)).toEqual({ name: 'builtIn.nameTaken' });
});

describe('with custom events', () => {
  const events = ['Salto', 'Tumbling'].map((name) => ({ name, gender: 'F', inAllAround: false }));
  const customTables = indexTables(buildDataset({ events }));

  test('rejects the name of one', () => {
    expect(validateForm('events', { name: 'tumbling', gender: 'Both' }, customTables)).toEqual({
      name: 'errors.nameTaken.events',
    });
  });

  test('one that is already stored under a built-in name stays editable', () => {
    expect(
      validateForm('events', { id: 'salto', name: 'Salto', gender: 'F' }, customTables),
    ).toEqual({});
  });
});
