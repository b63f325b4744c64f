import { shallowEqual } from 'react-redux';
import { ALL_AROUND, countMedals, formatBackup, readBackup } from '../../src/domain';
import {
  deleteRow,
  editEntry,
  editTeamRow,
  mergeFormWithDuplicate,
  moveGymnasts,
  restoreBackup,
  selectData,
  selectFollowedGymnasts,
  selectGymnastResults,
  selectGymnasts,
  selectMeetsOfTeam,
  selectProgressGymnast,
  selectRow,
  selectSeasonStartMonth,
  selectSettings,
  selectTables,
  selectTeamMeets,
  setFollowed,
  setHasLeft,
  settingsChanged,
  undoChange,
} from '../../src/redux';
import { buildDataset, MAYA_ID, patchDataset, VAULT_ID } from '../support/buildDataset';
import { TEAM_SEASON_DATASET } from '../support/seasonDatasets';
import { createSeededStore } from '../support/storeHelpers';

const TESSA_ID = 'tessa-chen';
const TEAM_ID = 'northgate-varsity';
const TODAY = '2027-01-09';

const createStore = async (dataset = TEAM_SEASON_DATASET) =>
  (await createSeededStore(dataset)).store;

const listTeamTotals = (store) =>
  selectTeamMeets(store.getState(), TEAM_ID, 2026).map(({ result }) => result.total);

async function restoreOnNewDevice(store) {
  const state = store.getState();
  const newStore = await createStore(null);
  await newStore.dispatch(
    restoreBackup(readBackup(formatBackup(selectData(state), selectSettings(state), 5000))),
  );
  return newStore;
}

describe('following', () => {
  const listFollowedIds = (store) => selectFollowedGymnasts(store.getState()).map(({ id }) => id);
  const ONLY_MAYA = buildDataset({ gymnasts: { 'Maya Alvarez': {} } });

  test('the only gymnast is followed already', async () => {
    expect(listFollowedIds(await createStore(ONLY_MAYA))).toEqual([MAYA_ID]);
  });

  test('the only gymnast can be unfollowed', async () => {
    const store = await createStore(ONLY_MAYA);
    store.dispatch(setFollowed(MAYA_ID, false));
    expect(listFollowedIds(store)).toEqual([]);
  });

  test('a deleted gymnast is not listed', async () => {
    const store = await createStore();
    store.dispatch(setFollowed(MAYA_ID, true));
    store.dispatch(setFollowed(TESSA_ID, true));
    store.dispatch(deleteRow('gymnasts', MAYA_ID, 'Maya'));
    expect(listFollowedIds(store)).toEqual([TESSA_ID]);
  });

  test('it does not travel in a backup', async () => {
    const store = await createStore();
    store.dispatch(setFollowed(MAYA_ID, true));
    expect(listFollowedIds(await restoreOnNewDevice(store))).toEqual([]);
  });

  describe('after the followed gymnast is joined into another', () => {
    let store;

    beforeEach(async () => {
      store = await createStore();
      store.dispatch(setFollowed(TESSA_ID, true));
      const values = { id: TESSA_ID, teamId: TEAM_ID, firstName: 'Maya', lastName: 'Alvarez' };
      await store.dispatch(mergeFormWithDuplicate('gymnasts', values));
    });

    test('the survivor is followed', () => {
      expect(listFollowedIds(store)).toEqual([MAYA_ID]);
    });

    test('the survivor can be unfollowed', () => {
      store.dispatch(setFollowed(MAYA_ID, false));
      expect(listFollowedIds(store)).toEqual([]);
    });
  });
});

test('the first month of the season travels in a backup', async () => {
  const store = await createStore();
  store.dispatch(settingsChanged({ seasonStartMonth: 1 }));
  expect(selectSeasonStartMonth((await restoreOnNewDevice(store)).getState())).toBe(1);
});

describe('a gymnast’s ranks', () => {
  const scores = { 'Maya Alvarez': [9.5, 9.5, 9.5, 8.9], 'Tessa Chen': [9, 9, 9, 9] };

  async function loadResults(meet) {
    const store = await createStore(buildDataset({ meets: [{ scores, ...meet }] }));
    return selectGymnastResults(store.getState(), MAYA_ID, TODAY);
  }

  test('in an ordinary meet are only the official ones', async () => {
    const officialRank = { position: 3, isTied: true };
    const [{ ranks }] = await loadResults({ entries: { 'Maya Alvarez': { officialRank } } });
    expect(ranks).toEqual({ [ALL_AROUND]: { ...officialRank, isOfficial: true } });
  });

  test('in a hosted meet count as medals', async () => {
    expect(countMedals(await loadResults({ isHosted: true }))).toEqual({
      gold: 4,
      silver: 1,
      bronze: 0,
    });
  });

  test('in a hosted meet wait until her group has competed', async () => {
    const [{ ranks }] = await loadResults({
      isHosted: true,
      scores: { ...scores, 'Lena Park': [9] },
    });
    expect(ranks).toEqual({});
  });
});

describe('a save for another gymnast', () => {
  const saveForNora = (meetId) =>
    editEntry(meetId, 'nora-brandt', { values: { [VAULT_ID]: 9900 } });

  test.each([
    ['a gymnast’s results', 'winter-dual', (state) => selectGymnastResults(state, MAYA_ID, TODAY)],
    ['a team’s other meets', 'away-meet', (state) => selectTeamMeets(state, TEAM_ID, 2026)],
  ])('does not rebuild %s', async (_description, meetId, selectItems) => {
    const store = await createStore();
    const earlierItems = selectItems(store.getState());
    store.dispatch(saveForNora(meetId));
    expect(earlierItems).not.toHaveLength(0);
    expect(shallowEqual(selectItems(store.getState()), earlierItems)).toBe(true);
  });
});

test.each([
  [
    'typed totals',
    editTeamRow(
      'teamTotals',
      { meetId: 'away-meet', teamId: TEAM_ID, gender: 'F', eventId: VAULT_ID },
      { value: 27000 },
    ),
  ],
  [
    'a borrowed routine',
    editEntry('away-meet', 'nora-brandt', { routineFields: { [VAULT_ID]: { teamId: TEAM_ID } } }),
  ],
])('a team’s meets include one where it has only %s', async (_description, action) => {
  const store = await createStore();
  store.dispatch(action);
  expect(selectMeetsOfTeam(store.getState(), TEAM_ID)[0].id).toBe('away-meet');
});

test('Progress defaults to a followed gymnast', async () => {
  const store = await createStore();
  store.dispatch(setFollowed(TESSA_ID, true));
  expect(selectProgressGymnast(store.getState()).id).toBe(TESSA_ID);
});

describe('next season', () => {
  const moveToWestfield = (gymnastIds) =>
    moveGymnasts(gymnastIds, { teamId: 'westfield-varsity' }, 'Westfield Varsity');

  test.each([
    ['moving to another team', moveToWestfield([MAYA_ID, TESSA_ID])],
    ['leaving the team', setHasLeft([MAYA_ID, TESSA_ID], true)],
  ])('%s keeps the old team totals', async (_description, action) => {
    const store = await createStore();
    store.dispatch(action);
    expect(listTeamTotals(store)).toEqual([37000, 35000]);
  });

  test('a move that would duplicate a name changes nothing', async () => {
    const namesake = { firstName: 'Maya', lastName: 'Alvarez' };
    const store = await createStore(
      patchDataset(TEAM_SEASON_DATASET, 'gymnasts', 'nora-brandt', namesake),
    );
    const earlierGymnasts = selectGymnasts(store.getState());
    store.dispatch(moveToWestfield([TESSA_ID, MAYA_ID]));
    expect(selectGymnasts(store.getState())).toBe(earlierGymnasts);
  });

  describe('moving a man to a women’s team', () => {
    const dataset = buildDataset({
      gymnasts: { 'Theo Marsh': { gender: 'M' }, 'Nora Brandt': { school: 'Westfield' } },
    });

    test('makes the team Mixed', async () => {
      const store = await createStore(dataset);
      store.dispatch(moveToWestfield(['theo-marsh']));
      expect(selectRow(store.getState(), 'teams', 'westfield-varsity').gender).toBe('Mixed');
    });

    test('can be undone', async () => {
      const store = await createStore(dataset);
      const earlierTables = selectTables(store.getState());
      store.dispatch(moveToWestfield(['theo-marsh']));
      store.dispatch(undoChange());
      expect(selectTables(store.getState())).toEqual(earlierTables);
    });
  });
});
