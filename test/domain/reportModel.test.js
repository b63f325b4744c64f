import {
  ALL_AROUND,
  buildGymnastReport,
  buildMeetReport,
  formatRank,
  indexTables,
  listReportRows,
  NAME_COLUMN,
} from '../../src/domain';
import { buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const describeRows = (report) =>
  listReportRows(report).map((row) => `${formatRank(row)} ${row.gymnast.firstName}`.trim());

const listRows = (scores, options, gymnasts) =>
  describeRows(buildMeetReport(buildSheet(buildMeetDataset(scores, { gymnasts })), options));

const TIED_SCORES = {
  'Zoe Adams': [9],
  'Amy Young': [9],
  'Bea Adams': [9],
  'Top Scorer': [9.5],
  'Low Scorer': [8],
};

test('the same scores in reverse order tie', () => {
  expect(listRows({ 'Ann A': [9.0, 9.1, 9.3, 9.5], 'Bea B': [9.5, 9.3, 9.1, 9.0] })).toEqual([
    '1T Ann',
    '1T Bea',
  ]);
});

test('tied rows share a rank and are ordered by last name, then first name', () => {
  expect(listRows(TIED_SCORES)).toEqual(['1 Top', '2T Bea', '2T Zoe', '2T Amy', '5 Low']);
});

test('ascending order keeps the ranks and the order within a tie', () => {
  const sort = { columnId: ALL_AROUND, isDescending: false };
  expect(listRows(TIED_SCORES, { sort })).toEqual(['5 Low', '2T Bea', '2T Zoe', '2T Amy', '1 Top']);
});

test.each([true, false])('a blank sorts last and has no rank (descending: %s)', (isDescending) => {
  const rows = listRows(
    { 'Ann A': [null, 9], 'Bea B': [0], 'Cat C': [9] },
    { sort: { columnId: VAULT_ID, isDescending } },
  );
  expect(rows.at(-1)).toBe('Ann');
});

test('a sort by name shows All Around ranks', () => {
  expect(
    listRows(
      { 'Ann A': [8], 'Bea B': [9] },
      { sort: { columnId: NAME_COLUMN, isDescending: false } },
    ),
  ).toEqual(['2 Ann', '1 Bea']);
});

test('the team filter keeps the ranks', () => {
  expect(
    listRows(
      { 'Ann A': [8], 'Bea B': [9] },
      { teamId: 'northgate-jv' },
      { 'Ann A': { team: 'JV' } },
    ),
  ).toEqual(['2 Ann']);
});

test('the level filter ranks within the level', () => {
  expect(
    listRows(
      { 'Ann A': [8], 'Bea B': [9] },
      { levelId: 'level-4' },
      { 'Ann A': { levelId: 'level-4' } },
    ),
  ).toEqual(['1 Ann']);
});

test('women and men are ranked separately, women first', () => {
  expect(listRows({ 'Al A': [14], 'Bea B': [9] }, {}, { 'Al A': { gender: 'M' } })).toEqual([
    '1 Bea',
    '1 Al',
  ]);
});

test('a gymnast without scores has no row', () => {
  expect(listRows({ 'Ann A': [], 'Bea B': [9] })).toEqual(['1 Bea']);
});

test('a gymnast report gives no rank to the only gymnast recorded', () => {
  const dataset = buildMeetDataset({ 'Ann A': [8] });
  expect(
    describeRows(buildGymnastReport(buildSheet(dataset), new Set(['ann-a']), indexTables(dataset))),
  ).toEqual(['Ann']);
});

test('a gymnast report has only the selected gymnasts, ranked within their level', () => {
  const dataset = buildMeetDataset(
    { 'Ann A': [8], 'Bea B': [9], 'Cat C': [9.9] },
    { gymnasts: { 'Cat C': { levelId: 'level-4' } } },
  );
  expect(
    describeRows(buildGymnastReport(buildSheet(dataset), new Set(['ann-a']), indexTables(dataset))),
  ).toEqual(['2 Ann']);
});
