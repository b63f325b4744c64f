import {
  buildMeetReport,
  countUserRows,
  formatTeamAndLevel,
  listReportRows,
  querySearchIndex,
} from '../../src/domain';
import {
  addPresetItems,
  deleteRow,
  saveForm,
  selectDataset,
  selectDependents,
  selectEvents,
  selectLiveRows,
  selectMeetSheet,
  selectNotice,
  selectRowCounts,
  selectSearchIndex,
  selectTeams,
  swapListItems,
  undoChange,
} from '../../src/redux';
import { buildDataset, MAYA_ID, MEET_ID, patchDataset } from '../support/buildDataset';
import { buildDisplay } from '../support/domainHelpers';
import { createSeededStore } from '../support/storeHelpers';

const DATASET = buildDataset({
  gymnasts: {
    'Maya Alvarez': { team: 'JV', levelId: 'level-4' },
    'Tessa Chen': {},
    'Nora Brandt': { school: 'Ridgeview' },
  },
  meets: [{ date: '2026-12-09', scores: { 'Maya Alvarez': [9, 9], 'Nora Brandt': [8] } }],
});

const editMaya = (fields) => saveForm('gymnasts', { id: MAYA_ID, ...fields });

function describeWinner(state) {
  const { tables, t } = buildDisplay(selectDataset(state));
  const [row] = listReportRows(buildMeetReport(selectMeetSheet(state, MEET_ID), tables));
  return `${row.gymnast.firstName}, ${formatTeamAndLevel(row, tables, t)}, ${row.allAround.total}`;
}

let store;

beforeEach(async () => {
  ({ store } = await createSeededStore(DATASET));
});

test('a save that changes nothing leaves the state as it is', () => {
  const state = store.getState();
  store.dispatch(saveForm('schools', { id: 'northgate', name: ' Northgate ' }));
  expect(store.getState()).toBe(state);
});

test('moving from JV Level 4 to Varsity Level 5 leaves last month’s meet as it was', () => {
  store.dispatch(editMaya({ teamId: 'northgate-varsity', levelId: 'level-5' }));
  expect(describeWinner(store.getState())).toBe('Maya, Northgate JV · Level 4, 18000');
});

test('deleting a former club keeps her results under its name', () => {
  store.dispatch(editMaya({ teamId: 'ridgeview-varsity' }));
  store.dispatch(deleteRow('schools', 'northgate'));
  expect(describeWinner(store.getState())).toBe('Maya, Northgate JV · Level 4, 18000');
});

test('a man joining a women’s team makes it Mixed', () => {
  store.dispatch(editMaya({ teamId: 'ridgeview-varsity', gender: 'M' }));
  expect(selectTeams(store.getState()).find(({ id }) => id === 'ridgeview-varsity').gender).toBe(
    'Mixed',
  );
});

test.each([
  ['schools', 'northgate', { teams: 2, gymnasts: 2, scores: 2 }],
  ['teams', 'northgate-jv', { gymnasts: 1, scores: 2 }],
  ['gymnasts', MAYA_ID, { scores: 2 }],
  ['meets', MEET_ID, { scores: 3 }],
])('deleting from %s cascades', (tableName, id, expectedCounts) => {
  expect(countUserRows(selectDependents(store.getState(), tableName, id))).toEqual({
    ...countUserRows({}),
    ...expectedCounts,
  });
});

test('a delete keeps its rows, marked deleted', () => {
  store.dispatch(deleteRow('meets', MEET_ID));
  expect(selectDataset(store.getState()).scores.map((score) => score.deleted)).toEqual([
    true,
    true,
    true,
  ]);
});

test('Undo restores the cascade but not a score that was cleared before', async () => {
  ({ store } = await createSeededStore(
    patchDataset(DATASET, 'scores', DATASET.scores[0].id, { deleted: true }),
  ));
  store.dispatch(deleteRow('schools', 'northgate'));
  store.dispatch(undoChange());
  expect(selectRowCounts(store.getState())).toMatchObject({
    schools: 2,
    teams: 3,
    gymnasts: 3,
    scores: 2,
  });
});

test('Undo is withdrawn by a later change', () => {
  store.dispatch(deleteRow('schools', 'northgate'));
  store.dispatch(saveForm('schools', { name: 'Northgate' }));
  expect(selectNotice(store.getState())).toBeNull();
});

test('search never finds a deleted row', () => {
  const countMatches = () =>
    querySearchIndex(selectSearchIndex(store.getState()), 'maya').gymnasts.length;
  expect(countMatches()).toBe(1);
  store.dispatch(deleteRow('gymnasts', MAYA_ID));
  expect(countMatches()).toBe(0);
});

test('reordering two events writes no other event', () => {
  store.dispatch(saveForm('events', { name: 'Tumbling', gender: 'Both', inAllAround: false }));
  const womensEvents = selectEvents(store.getState()).filter((event) => event.gender !== 'M');
  expect(store.dispatch(swapListItems('events', womensEvents, 0, 1)).events).toMatchObject([
    { name: 'Uneven Bars', sortOrder: 0 },
    { name: 'Vault', sortOrder: 1 },
  ]);
});

test('the Xcel divisions are added once, in order', () => {
  store.dispatch(addPresetItems('xcel'));
  store.dispatch(addPresetItems('xcel'));
  expect(
    selectLiveRows(store.getState(), 'levels')
      .slice(10)
      .map((level) => level.name),
  ).toEqual([
    'Elite',
    'Xcel Bronze',
    'Xcel Silver',
    'Xcel Gold',
    'Xcel Platinum',
    'Xcel Diamond',
    'Xcel Sapphire',
  ]);
});
