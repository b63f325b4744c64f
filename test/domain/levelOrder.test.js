import { buildFormChanges, buildTeamStandings, indexDataset, sortRows } from '../../src/domain';
import { buildSheet } from '../support/domainHelpers';
import { planImport } from '../support/spreadsheetHelpers';

const importLevels = (names) =>
  planImport([
    'Name,School,Team,Gender,Level',
    ...names.map((name, index) => `Ann Lee${index},Elm,A,F,${name}`),
  ]).dataset;

const listCustomNames = (levels) =>
  sortRows('levels', levels)
    .filter((level) => !level.builtIn)
    .map((level) => level.name);

test.each([
  [
    ['Varsity', 'JV'],
    ['JV', 'Varsity'],
  ],
  [
    ['Varsity', 'Junior Varsity', 'Open'],
    ['Junior Varsity', 'Varsity', 'Open'],
  ],
  [
    ['XP', 'XB', 'XG', 'XS'],
    ['Xcel Bronze', 'Xcel Silver', 'Xcel Gold', 'Xcel Platinum'],
  ],
  [
    ['Step 2', 'Step 1'],
    ['Step 2', 'Step 1'],
  ],
])('the imported levels %j are listed as %j', (names, expectedNames) => {
  expect(listCustomNames(importLevels(names).levels)).toEqual(expectedNames);
});

test('JV, added in a form after Varsity, is listed before it', () => {
  const dataset = importLevels(['Varsity']);
  const context = { now: 9000, createId: () => 'jv' };
  const { levels } = buildFormChanges(
    'levels',
    { name: 'JV' },
    indexDataset(dataset).tables,
    context,
  );
  expect(listCustomNames([...dataset.levels, ...levels])).toEqual(['JV', 'Varsity']);
});

test('team results start with Varsity after an import that lists it first', () => {
  const { dataset } = planImport([
    'Name,School,Team,Level,Beam',
    'Zoe Young,Elm,Varsity,Varsity,9',
    'Ann Lee,Elm,JV,JV,9',
  ]);
  const [standings] = buildTeamStandings(buildSheet(dataset), indexDataset(dataset).tables);
  expect(standings.teams).toMatchObject([{ name: 'Elm Varsity' }]);
});
