import {
  ALL_AROUND,
  buildHistory,
  buildMeetIndex,
  buildSeries,
  computeTargetProgress,
  formatSeason,
  formatTargetProgress,
  getSeasonYear,
  indexTables,
  isNewBestAllAround,
  parseTargetForm,
  summarizeSeries,
  validateTargetForm,
} from '../../src/domain';
import { VAULT_ID } from '../support/buildDataset';
import { buildDisplay, listSortedRows } from '../support/domainHelpers';
import { buildWeeklyDataset, splitAllAround } from '../support/seasonDatasets';

function buildMayaHistory(results) {
  const dataset = buildWeeklyDataset(results);
  const [meets, events] = ['meets', 'events'].map((name) => listSortedRows(dataset, name));
  return buildHistory(dataset.gymnasts[0], meets, events, buildMeetIndex(dataset));
}

const summarizeColumn = (results, columnId = ALL_AROUND) =>
  summarizeSeries(buildSeries(buildMayaHistory(results), columnId));

const ZERO_ON_VAULT = { points: [0, 9, 9, 9] };

test.each([
  ['2026-07-31', 8, '2025–26'],
  ['2026-08-01', 8, '2026–27'],
  ['2027-01-09', 8, '2026–27'],
  ['2026-12-31', 1, '2026'],
])('%s, with seasons from month %i, is in %s', (date, startMonth, expectedName) => {
  expect(formatSeason(getSeasonYear(date, startMonth), startMonth)).toBe(expectedName);
});

describe('statistics', () => {
  test('leave out an All Around that holds a zero', () => {
    expect(summarizeColumn([splitAllAround(36), ZERO_ON_VAULT, splitAllAround(36)]).average).toBe(
      36000,
    );
  });

  test('do not read a zero at the latest meet as a decline', () => {
    expect(
      summarizeColumn([{ points: [8.9] }, { points: [9] }, ZERO_ON_VAULT], VAULT_ID),
    ).toMatchObject({ latest: 9000, change: 100 });
  });

  test('average the last three comparable values', () => {
    const results = [...[30, 34, 35, 36].map((total) => splitAllAround(total)), ZERO_ON_VAULT];
    expect(summarizeColumn(results).recentAverage).toBe(35000);
  });

  test('count an exhibition on its event', () => {
    const exhibition = { points: [9.5], routines: { [VAULT_ID]: { isExhibition: true } } };
    expect(summarizeColumn([{ points: [9] }, exhibition], VAULT_ID).best).toBe(9500);
  });
});

test.each([
  ['a higher total', [splitAllAround(35), splitAllAround(36)], true],
  ['an equal total', [splitAllAround(36), splitAllAround(36)], false],
  ['the first meet at a level', [splitAllAround(35, 'level-6'), splitAllAround(36)], false],
])('isNewBestAllAround judges %s', (_description, results, expectedResult) => {
  const history = buildMayaHistory(results);
  expect(isNewBestAllAround(history[0], history)).toBe(expectedResult);
});

describe('the target "36.000 twice" at Level 7', () => {
  const target = { levelId: 'level-7', gender: 'F', value: 36000, requiredCount: 2 };
  const formatProgress = (results, today = '2026-07-01') =>
    formatTargetProgress(
      computeTargetProgress(target, buildMayaHistory(results)),
      today,
      buildDisplay(buildWeeklyDataset([])),
    );

  test.each([
    [[35, 35.8], '0.200 to go'],
    [[35, 36], 'Jun 13 · 1 more time to go'],
    [[36, 35, 37, 38], 'Jun 6 and Jun 20'],
  ])('after %j reads "%s"', (totals, expectedText) => {
    expect(formatProgress(totals.map((total) => splitAllAround(total)))).toBe(expectedText);
  });

  test('names the year of a distant date', () => {
    expect(formatProgress([splitAllAround(36)], '2027-07-01')).toBe(
      'Jun 6, 2026 · 1 more time to go',
    );
  });

  test('ignores scores at another level', () => {
    expect(formatProgress([splitAllAround(38, 'level-6')])).toBe('No score to compare yet');
  });

  test('ignores a partial All Around', () => {
    expect(formatProgress([{ points: [13, 13, 13] }])).toBe('No score to compare yet');
  });
});

describe('the target form', () => {
  const tables = indexTables(buildWeeklyDataset([]));
  const values = { name: 'Move up', levelId: 'level-7', gender: 'F', requiredCount: 1 };

  test.each([
    ['36', undefined, 36000],
    ['36,5', undefined, 36500],
    ['925', VAULT_ID, 9250],
  ])('reads %j for the event %s as %i', (scoreText, eventId, expectedValue) => {
    expect(parseTargetForm({ ...values, scoreText, eventId }).value).toBe(expectedValue);
  });

  test.each([
    ['', undefined],
    ['0', undefined],
    ['201', undefined],
    ['36.0001', undefined],
    ['36', VAULT_ID],
  ])('rejects %j for the event %s', (scoreText, eventId) => {
    expect(Object.keys(validateTargetForm({ ...values, scoreText, eventId }, tables))).toEqual([
      'scoreText',
    ]);
  });
});
