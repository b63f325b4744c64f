import { computeMeetProgress } from '../../src/domain';
import { buildDataset, buildMeetDataset, patchDataset, VAULT_ID } from '../support/buildDataset';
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
  const events = [{ ...TUMBLING, inAllAround: false, hidden: true }];
  const dataset = buildMeetDataset(
    { 'Maya Alvarez': [...FULL_SCORES, 8], 'Tessa Chen': FULL_SCORES },
    { events },
  );

  expect(buildSheet(dataset).entries.map((entry) => entry.routines.length)).toEqual([5, 4]);
});

test('meet progress expects four routines of a woman and six of a man', () => {
  const dataset = buildMeetDataset(
    { 'Maya Alvarez': [9, 9, 9] },
    { gymnasts: { 'Theo Marsh': { gender: 'M' } } },
  );
  expect(computeMeetProgress(buildSheet(dataset))).toEqual({ scoredCount: 3, expectedCount: 10 });
});

describe('after an edit of the event list', () => {
  const MENS_SCORES = [12, 12, 12, 12, 12, 12];

  test.each([
    ['an unscored event starts to count', { inAllAround: false }, { inAllAround: true }, null],
    ['an unscored event is shown again', { hidden: true }, { hidden: false }, null],
    ['a scored event is widened to both genders', { gender: 'F' }, { gender: 'Both' }, 8],
    [
      'an event that only some performed starts to count',
      { inAllAround: false },
      { inAllAround: true },
      8,
    ],
  ])('no result is partial if %s', (_description, initialFields, editedFields, points) => {
    const dataset = buildMeetDataset(
      { 'Maya Alvarez': [...FULL_SCORES, points], 'Theo Marsh': MENS_SCORES },
      { gymnasts: { 'Theo Marsh': { gender: 'M' } }, events: [{ ...TUMBLING, ...initialFields }] },
    );

    expect(listAllArounds(patchDataset(dataset, 'events', 'tumbling', editedFields))).toMatchObject(
      [{ isPartial: false }, { isPartial: false }],
    );
  });
});

describe('an event that the meet excludes', () => {
  const buildWithoutVault = (scores) =>
    buildDataset({ meets: [{ excludedEventIds: [VAULT_ID], scores }] });

  test('is not needed for a full All Around', () => {
    expect(listAllArounds(buildWithoutVault({ 'Maya Alvarez': [null, 9, 9, 9] }))).toEqual([
      { total: 27000, scoredCount: 3, expectedCount: 3, isPartial: false },
    ]);
  });

  test('is needed again once anybody has a score on it', () => {
    const dataset = buildWithoutVault({
      'Maya Alvarez': [null, 9, 9, 9],
      'Tessa Chen': FULL_SCORES,
    });

    expect(listAllArounds(dataset)[0].isPartial).toBe(true);
  });
});

test('an exhibition is not in the All Around', () => {
  const routines = { 'Maya Alvarez': { [VAULT_ID]: { isExhibition: true } } };
  const dataset = buildDataset({ meets: [{ scores: { 'Maya Alvarez': FULL_SCORES }, routines }] });

  expect(listAllArounds(dataset)).toMatchObject([{ total: 27500, isPartial: true }]);
});

test.each([
  ['an absent gymnast', { entries: { 'Tessa Chen': { isAbsent: true } } }, 4],
  ['a scratch', { routines: { 'Tessa Chen': { [VAULT_ID]: { isScratched: true } } } }, 7],
  [
    'a gymnast outside the line-up',
    { routines: { 'Maya Alvarez': { [VAULT_ID]: { order: 1 } } } },
    7,
  ],
])('meet progress does not expect %s', (_description, meet, expectedCount) => {
  const dataset = buildDataset({
    meets: [{ ...meet, scores: { 'Maya Alvarez': [9], 'Tessa Chen': [] } }],
  });

  expect(computeMeetProgress(buildSheet(dataset))).toEqual({ scoredCount: 1, expectedCount });
});
