import {
  ALL_AROUND,
  buildGymnastReport,
  buildMeetReport,
  EACH_GROUP,
  formatRank,
  indexTables,
  listReportRows,
  NAME_COLUMN,
} from '../../src/domain';
import { buildDataset, buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const fillSheet = (vaultPoints) => [vaultPoints, 9, 9, 9];

const describeRows = (report) =>
  report.sections.flatMap(({ rows, rankColumnId }) =>
    rows.map((row) => `${formatRank(row.ranks[rankColumnId])} ${row.gymnast.firstName}`.trim()),
  );

const buildReport = (dataset, options) =>
  buildMeetReport(buildSheet(dataset), indexTables(dataset), options);

const listRows = (scores, options, gymnasts) =>
  describeRows(buildReport(buildMeetDataset(scores, { gymnasts }), options));

const TIED_SCORES = {
  'Zoe Adams': fillSheet(9),
  'Amy Young': fillSheet(9),
  'Bea Adams': fillSheet(9),
  'Top Scorer': fillSheet(9.5),
  'Low Scorer': fillSheet(8),
};
const TWO_SCORES = { 'Ann A': fillSheet(8), 'Bea B': fillSheet(9) };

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
  const sort = { columnId: NAME_COLUMN, isDescending: false };

  expect(listRows(TWO_SCORES, { sort })).toEqual(['2 Ann', '1 Bea']);
});

test('the team filter keeps the ranks', () => {
  expect(listRows(TWO_SCORES, { teamId: 'northgate-jv' }, { 'Ann A': { team: 'JV' } })).toEqual([
    '2 Ann',
  ]);
});

test('the level filter keeps the ranks of a meet that ranks all levels together', () => {
  const dataset = buildDataset({
    gymnasts: { 'Ann A': { levelId: 'level-4' } },
    meets: [{ ranksLevelsTogether: true, scores: TWO_SCORES }],
  });

  expect(describeRows(buildReport(dataset, { levelId: 'level-4' }))).toEqual(['2 Ann']);
});

test('"Each group" has one table per gender, level and division', () => {
  const dataset = buildDataset({
    gymnasts: { 'Al A': { gender: 'M' }, 'Dee D': { levelId: 'level-4' } },
    meets: [
      {
        scores: { 'Al A': [9], 'Bea B': [9], 'Cat C': [9], 'Dee D': [9] },
        entries: { 'Bea B': { division: 'Senior' }, 'Cat C': { division: 'Junior' } },
      },
    ],
  });
  const { sections } = buildReport(dataset, { levelId: EACH_GROUP });

  expect(sections.map(({ rows }) => rows.map((row) => row.id))).toEqual([
    ['dee-d'],
    ['cat-c'],
    ['bea-b'],
    ['al-a'],
  ]);
});

test('a gymnast without scores has no row', () => {
  expect(listReportRows(buildReport(buildMeetDataset({ 'Ann A': [], 'Bea B': [9] })))).toHaveLength(
    1,
  );
});

test.each([
  [false, 'Ann'],
  [true, '2 Ann'],
])(
  'a gymnast report has computed ranks only from a hosted meet (hosted: %s)',
  (isHosted, expectedRow) => {
    const dataset = buildDataset({ meets: [{ isHosted, scores: TWO_SCORES }] });
    const report = buildGymnastReport(
      buildSheet(dataset),
      indexTables(dataset),
      new Set(['ann-a']),
    );

    expect(describeRows(report)).toEqual([expectedRow]);
  },
);
