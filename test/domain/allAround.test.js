import { computeMeetProgress, isOnScoreSheet } from '../../src/domain';
import { buildMeetDataset, patchDataset, VAULT_ID } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const FULL_SCORES = [9.5, 9.2, 9.0, 9.3];
const DAY_AFTER_MEET = new Date(2027, 0, 10).getTime();
const TUMBLING = { name: 'Tumbling', gender: 'Both', inAllAround: true };

const listAllArounds = (dataset) => buildSheet(dataset).entries.map((entry) => entry.allAround);
const computeForMaya = (points, options) =>
  listAllArounds(buildMeetDataset({ 'Maya Alvarez': points }, options))[0];

test('sums every event', () => {
  expect(computeForMaya(FULL_SCORES)).toEqual({
    total: 37000,
    scoredCount: 4,
    expectedCount: 4,
    isPartial: false,
  });
});

test('has no total without a score', () => {
  expect(computeForMaya([])).toMatchObject({ total: null, isPartial: false });
});

test('counts a zero as a score', () => {
  expect(computeForMaya([0, 9, 9, 9])).toMatchObject({ total: 27000, isPartial: false });
});

test('is partial with a blank event', () => {
  expect(computeForMaya([null, 9, 9, 9])).toMatchObject({ total: 27000, isPartial: true });
});

test('ignores an event outside the All Around', () => {
  const events = [{ ...TUMBLING, inAllAround: false }];
  expect(computeForMaya([...FULL_SCORES, 8], { events })).toEqual(computeForMaya(FULL_SCORES));
});

test('expects a custom event that existed on the day of the meet', () => {
  expect(computeForMaya(FULL_SCORES, { events: [TUMBLING] }).isPartial).toBe(true);
});

test('adding a custom event changes no earlier meet', () => {
  const events = [{ ...TUMBLING, createdAt: DAY_AFTER_MEET }];
  expect(computeForMaya(FULL_SCORES, { events })).toEqual(computeForMaya(FULL_SCORES));
});

test('expects a later custom event once another gymnast has a score on it', () => {
  const scores = { 'Maya Alvarez': FULL_SCORES, 'Tessa Chen': [...FULL_SCORES, 8] };
  const dataset = buildMeetDataset(scores, {
    events: [{ ...TUMBLING, createdAt: DAY_AFTER_MEET }],
  });
  expect(listAllArounds(dataset).map(({ isPartial }) => isPartial)).toEqual([true, false]);
});

test('hiding a scored event changes no total or partial mark', () => {
  const dataset = buildMeetDataset({ 'Maya Alvarez': FULL_SCORES, 'Tessa Chen': [null, 9, 9, 9] });
  expect(listAllArounds(patchDataset(dataset, 'events', VAULT_ID, { hidden: true }))).toEqual(
    listAllArounds(dataset),
  );
});

test('a hidden event stays only on a sheet that has its score', () => {
  const event = { id: VAULT_ID, gender: 'F', hidden: true };
  expect(isOnScoreSheet(event, 'F', {})).toBe(false);
  expect(isOnScoreSheet(event, 'F', { [VAULT_ID]: 9000 })).toBe(true);
});

test('meet progress expects four routines of a woman and six of a man', () => {
  const dataset = buildMeetDataset(
    { 'Maya Alvarez': [9, 9, 9] },
    { gymnasts: { 'Theo Marsh': { gender: 'M' } } },
  );
  expect(computeMeetProgress(buildSheet(dataset))).toEqual({ scoredCount: 3, expectedCount: 10 });
});
