import { buildFinishingEdits, computeMeetProgress, isMeetInProgress } from '../../src/domain';
import { addRows, buildDataset, MEET_ID, patchDataset, VAULT_ID } from '../support/buildDataset';
import { buildSheet } from '../support/domainHelpers';

const TODAY = '2027-01-09';
const ALL_EVENTS = [9, 9, 9, 9];
const FLOOR_ID = 'event-f-floor';

/** Maya has finished and fills her team's top 1. Tessa has no score unless `meet` gives her one. */
const buildMeet = (meet = {}, tessa = {}) =>
  buildDataset({
    gymnasts: { 'Tessa Chen': tessa },
    meets: [{ topN: 1, ...meet, scores: { 'Maya Alvarez': ALL_EVENTS, ...meet.scores } }],
  });

const isInProgress = (dataset) => isMeetInProgress(buildSheet(dataset), TODAY);

test.each([
  ['a listed gymnast never competed and her team is complete without her', buildMeet()],
  ['its day has passed', buildMeet({ date: '2027-01-08', scores: { 'Tessa Chen': [8] } })],
  ['the rest are absent', buildMeet({ topN: 2, entries: { 'Tessa Chen': { isAbsent: true } } })],
])('a meet is over if %s', (_description, dataset) => {
  expect(isInProgress(dataset)).toBe(false);
});

test.each([
  ['is partway through', buildMeet({ scores: { 'Tessa Chen': [8] } })],
  ['is needed for her team’s top N', buildMeet({ topN: 2 })],
  ['is in a line-up', buildMeet({ routines: { 'Tessa Chen': { [VAULT_ID]: { order: 1 } } } })],
  ['is on a team that has not started', buildMeet({}, { school: 'Westfield' })],
  ['is at a level that has not started', buildMeet({}, { levelId: 'level-4' })],
  ['of a hosted meet is not marked absent', buildMeet({ isHosted: true })],
])('today’s meet is in progress while a gymnast %s', (_description, dataset) => {
  expect(isInProgress(dataset)).toBe(true);
});

describe('typed totals', () => {
  const withRoster = buildMeet({}, { school: 'Westfield' });
  const withoutRoster = patchDataset(withRoster, 'gymnasts', 'tessa-chen', { deleted: true });
  const addTotals = (dataset, eventCount) =>
    addRows(
      dataset,
      'teamTotals',
      dataset.events.slice(0, eventCount).map((event) => ({
        meetId: MEET_ID,
        teamId: 'westfield-varsity',
        gender: 'F',
        eventId: event.id,
        value: 8000,
      })),
    );

  test.each([
    [0, true],
    [3, true],
    [4, false],
  ])('with %i of an opponent’s four totals, being in progress is %s', (eventCount, expected) => {
    expect(isInProgress(addTotals(withoutRoster, eventCount))).toBe(expected);
  });

  test('are not awaited from a team without entries in a hosted meet', () => {
    const dataset = patchDataset(withoutRoster, 'meets', MEET_ID, { isHosted: true });
    expect(isInProgress(dataset)).toBe(false);
  });

  test('stand for the routines of the team’s listed gymnasts', () => {
    expect(computeMeetProgress(buildSheet(addTotals(withRoster, 3)))).toEqual({
      scoredCount: 4,
      expectedCount: 5,
    });
  });
});

test('finishing scratches the open routines of a gymnast who competed', () => {
  const sheet = buildSheet(buildMeet({ scores: { 'Tessa Chen': [8, 8, 8] } }));
  expect(buildFinishingEdits(sheet)).toEqual({
    'tessa-chen': { routineFields: { [FLOOR_ID]: { isScratched: true } } },
  });
});

test('finishing marks a gymnast without a score absent', () => {
  expect(buildFinishingEdits(buildSheet(buildMeet()))).toEqual({
    'tessa-chen': { fields: { isAbsent: true } },
  });
});
