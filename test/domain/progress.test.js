import {
  computeLabelIndexes,
  computeValueTicks,
} from '../../src/components/season/chart/chartScales';
import {
  ALL_AROUND,
  buildHistory,
  buildMeetIndex,
  buildSeries,
  findBestValue,
  listEarlierEntries,
  summarizeSeries,
} from '../../src/domain';
import { buildDataset, patchDataset, VAULT_ID } from '../support/buildDataset';
import { listSortedRows } from '../support/domainHelpers';

const createMeet = (name, date, points) => ({ name, date, scores: { 'Maya Alvarez': points } });

const DATASET = buildDataset({
  meets: [
    createMeet('March', '2026-03-01', [9.4, 9.4, 9.4, 9.4]),
    createMeet('January', '2026-01-01', [9, 9, 9, 9]),
    createMeet('February', '2026-02-01', [9.2]),
  ],
});

const buildMayaHistory = (dataset) =>
  buildHistory(
    dataset.gymnasts[0],
    listSortedRows(dataset, 'meets'),
    listSortedRows(dataset, 'events'),
    buildMeetIndex(dataset),
  );

test('a series is in date order', () => {
  expect(buildSeries(buildMayaHistory(DATASET), VAULT_ID).map((point) => point.value)).toEqual([
    9000, 9200, 9400,
  ]);
});

test('two meets on one day are separate points', () => {
  const dataset = patchDataset(DATASET, 'meets', 'march', { date: '2026-01-01' });
  expect(buildSeries(buildMayaHistory(dataset), VAULT_ID)).toHaveLength(3);
});

test('a partial All Around is excluded from the summary', () => {
  expect(summarizeSeries(buildSeries(buildMayaHistory(DATASET), ALL_AROUND))).toMatchObject({
    best: 37600,
    average: 36800,
    latest: 37600,
    change: 1600,
    meetCount: 2,
  });
});

test.each([
  ['level-7', 9000],
  ['level-8', null],
])('the best before February at %s is %p', (levelId, expectedValue) => {
  const entries = listEarlierEntries(buildMayaHistory(DATASET), DATASET.meets[2], levelId);
  expect(findBestValue(entries, VAULT_ID)).toBe(expectedValue);
});

test.each([
  [
    [9100, 9400],
    [9100, 9200, 9300, 9400],
  ],
  [
    [9000, 9000],
    [8975, 9000, 9025],
  ],
  [
    [0, 0],
    [0, 25],
  ],
])('the value axis for %j is %j', (values, expectedTicks) => {
  expect(computeValueTicks(values)).toEqual(expectedTicks);
});

test.each([
  [2, [0, 1]],
  [60, [9, 19, 29, 39, 49, 59]],
])('%i points in 280 px are labelled at %j', (pointCount, expectedIndexes) => {
  expect(computeLabelIndexes(pointCount, 280 / pointCount, 46)).toEqual(expectedIndexes);
});
