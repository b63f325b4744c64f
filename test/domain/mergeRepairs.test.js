import {
  buildDeletionChanges,
  indexDataset,
  isLive,
  listDependents,
  mergeDatasets,
  removeRow,
  updateRow,
} from '../../src/domain';
import {
  addRows,
  BARS_ID,
  buildDataset,
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  patchDataset,
  VAULT_ID,
} from '../support/buildDataset';
import { applyChanges } from '../support/domainHelpers';

const VARSITY_ID = 'northgate-varsity';
const JV_ID = 'northgate-jv';
const ROSTER = { gymnasts: { 'Tessa Chen': { team: 'JV' } } };
const BASE = buildMeetDataset({ 'Maya Alvarez': [9.25] }, ROSTER);
const ENTRY_KEY = { meetId: MEET_ID, gymnastId: MAYA_ID };

const editFirstRow = (dataset, tableName, fields, now) =>
  applyChanges(dataset, {
    [tableName]: [updateRow(tableName, dataset[tableName][0], fields, { now })],
  });

function deleteWithDependents(dataset, tableName, id, now) {
  const row = dataset[tableName].find((candidate) => candidate.id === id);
  const dependents = listDependents(tableName, id, indexDataset(dataset));
  return applyChanges(dataset, buildDeletionChanges(tableName, row, dependents, { now }));
}

describe('a team that was taken out of a meet', () => {
  const withoutJv = editFirstRow(BASE, 'meets', { teamIds: [VARSITY_ID] }, 2000);

  test('stays out after it is joined into a duplicate', () => {
    const joined = mergeDatasets(withoutJv, buildDataset({ ...ROSTER, idPrefix: 'a-' }));

    expect(
      mergeDatasets(joined, mergeDatasets(BASE, { teams: joined.teams, schools: joined.schools }))
        .meets,
    ).toMatchObject([{ teamIds: [VARSITY_ID] }]);
  });

  test('comes back with a later version of the meet that has no field times', () => {
    const rewritten = patchDataset(BASE, 'meets', MEET_ID, { updatedAt: 3000 });

    expect(mergeDatasets(withoutJv, rewritten).meets).toMatchObject([
      { teamIds: [JV_ID, VARSITY_ID] },
    ]);
  });
});

test('a join outlasts a later version of the joined row', () => {
  const joined = mergeDatasets(BASE, buildDataset({ ...ROSTER, idPrefix: 'a-' }));
  const renamed = editFirstRow(BASE, 'schools', { name: 'Northgate High' }, 2000);

  expect(mergeDatasets(joined, renamed).schools.filter(isLive)).toMatchObject([
    { id: 'a-northgate', name: 'Northgate High' },
  ]);
});

test('a new routine undeletes its entry', () => {
  const unscored = { ...BASE, scores: [] };
  const withoutEntry = applyChanges(unscored, {
    entries: [removeRow('entries', BASE.entries[0], { now: 2000 })],
  });
  const withRoutine = addRows(unscored, 'routines', [
    { ...ENTRY_KEY, eventId: VAULT_ID, order: 1 },
  ]);

  expect(mergeDatasets(withoutEntry, withRoutine).entries).toMatchObject([{ deleted: false }]);
});

test('a score that comes back with its meet undeletes its event', () => {
  const base = buildMeetDataset(
    { 'Maya Alvarez': [null, null, null, null, 7] },
    { events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }] },
  );
  const withoutMeet = deleteWithDependents(base, 'meets', MEET_ID, 2000);
  const withoutEvent = deleteWithDependents(withoutMeet, 'events', 'tumbling', 3000);
  const withNewScore = addRows(base, 'scores', [{ ...ENTRY_KEY, eventId: BARS_ID, value: 9000 }]);

  expect(mergeDatasets(withoutEvent, withNewScore).events.at(-1)).toMatchObject({
    id: 'tumbling',
    deleted: false,
  });
});

test('a superseded score undeletes its gymnast', () => {
  const withoutMaya = deleteWithDependents(BASE, 'gymnasts', MAYA_ID, 2000);
  const withSupersededScore = mergeDatasets(
    BASE,
    addRows(BASE, 'scores', [{ ...ENTRY_KEY, eventId: VAULT_ID, value: 8000 }]),
  );

  const { gymnasts } = mergeDatasets(withoutMaya, withSupersededScore);

  expect(gymnasts.filter(isLive).map((gymnast) => gymnast.id)).toContain(MAYA_ID);
});

test('an official rank does not make an earlier value the latest', () => {
  const ranked = editFirstRow(
    BASE,
    'scores',
    { officialRank: { position: 2, isTied: false } },
    3000,
  );
  const withLaterValue = addRows({ ...BASE, scores: [] }, 'scores', [
    { ...ENTRY_KEY, eventId: VAULT_ID, value: 8000, updatedAt: 2000 },
  ]);

  expect(mergeDatasets(ranked, withLaterValue).scores.filter(isLive)).toMatchObject([
    { value: 8000 },
  ]);
});

test('a placeholder that was inferred to be deleted does not delete the real row', () => {
  const placeholder = patchDataset(BASE, 'gymnasts', 'tessa-chen', {
    createdAt: 0,
    updatedAt: 0,
    deleted: true,
  });
  const real = patchDataset(BASE, 'gymnasts', 'tessa-chen', { fieldTimes: {} });

  expect(mergeDatasets(placeholder, real).gymnasts).toEqual(real.gymnasts);
});
