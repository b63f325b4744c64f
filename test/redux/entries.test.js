import { isLive } from '../../src/domain';
import {
  deleteRow,
  editEntry,
  removeEntry,
  saveForm,
  selectDataset,
  selectEntry,
  selectMeetSheet,
  selectMeetTeamIds,
  updateFields,
} from '../../src/redux';
import {
  BARS_ID,
  buildDataset,
  MAYA_ID,
  MEET_ID,
  patchDataset,
  VAULT_ID,
} from '../support/buildDataset';
import { createSeededStore } from '../support/storeHelpers';

const VARSITY_ID = 'northgate-varsity';
const NOW = new Date(2027, 0, 9, 12).getTime();

const DATASET = patchDataset(
  buildDataset({
    gymnasts: {
      'Ann Lee': { team: 'JV', levelId: 'level-4' },
      'Bo Lee': { team: 'JV', levelId: 'level-4' },
      'Nora Brandt': { school: 'Ridgeview' },
    },
    meets: [{ scores: { 'Maya Alvarez': [9.5, 9.2] } }],
  }),
  'meets',
  MEET_ID,
  { teamIds: [VARSITY_ID, 'ridgeview-varsity'] },
);

let store;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  ({ store } = await createSeededStore(DATASET));
});

const applyEdit = (gymnastId, edit) => store.dispatch(editEntry(MEET_ID, gymnastId, edit));
const setVault = (gymnastId, value) => applyEdit(gymnastId, { values: { [VAULT_ID]: value } });
const getEntry = (gymnastId) => selectEntry(store.getState(), MEET_ID, gymnastId);
const listEntryIds = () => selectMeetSheet(store.getState(), MEET_ID).entries.map(({ id }) => id);

test('editing Bars writes no other row', () => {
  const changes = applyEdit(MAYA_ID, { values: { [VAULT_ID]: 9500, [BARS_ID]: 9300 } });

  expect(Object.values(changes).flat()).toMatchObject([
    { id: DATASET.scores[1].id, value: 9300, updatedAt: NOW },
  ]);
});

test('clearing a score marks its row deleted', () => {
  expect(setVault(MAYA_ID, null).scores).toMatchObject([
    { id: DATASET.scores[0].id, deleted: true },
  ]);
});

test('a blank field creates no row', () => {
  expect(Object.values(setVault('nora-brandt', null)).flat()).toEqual([]);
});

test('a correction on a slow clock still increases updatedAt', () => {
  jest.setSystemTime(1);

  expect(setVault(MAYA_ID, 9000).scores[0].updatedAt).toBe(1001);
});

test('a new value drops the stored calculation', () => {
  const calculation = { mode: 'sum', inputs: [4000, 5000], deduction: 0 };
  applyEdit(MAYA_ID, {
    values: { [VAULT_ID]: 9000 },
    scoreFields: { [VAULT_ID]: { calculation } },
  });
  expect(getEntry(MAYA_ID).routines[0].calculation).toEqual(calculation);

  setVault(MAYA_ID, 9100);

  expect(getEntry(MAYA_ID).routines[0].calculation).toBeUndefined();
});

test('clearing a calculation that a score does not have writes no score', () => {
  const edit = { values: { [VAULT_ID]: 9500 }, scoreFields: { [VAULT_ID]: { calculation: null } } };

  expect(applyEdit(MAYA_ID, edit).scores).toEqual([]);
});

test('a score ends a scratch and an absence for good', () => {
  applyEdit('nora-brandt', {
    fields: { isAbsent: true },
    routineFields: { [VAULT_ID]: { isScratched: true } },
  });
  setVault('nora-brandt', 9000);
  setVault('nora-brandt', null);

  expect([
    getEntry('nora-brandt').isAbsent,
    getEntry('nora-brandt').routines[0].isScratched,
  ]).toEqual([false, false]);
});

describe('a late entry for another team', () => {
  beforeEach(() => {
    applyEdit('ann-lee', { fields: { teamId: VARSITY_ID } });
  });

  test('is listed before she has a score, without her teammates', () => {
    expect(listEntryIds()).toEqual([MAYA_ID, 'nora-brandt', 'ann-lee']);
  });

  test('keeps her team when her only score is cleared and retyped', () => {
    [9000, null, 9100].forEach((value) => setVault('ann-lee', value));

    expect(getEntry('ann-lee')).toMatchObject({ teamId: VARSITY_ID, values: { [VAULT_ID]: 9100 } });
  });

  test('has no old division when she is taken out and entered again', () => {
    applyEdit('ann-lee', { fields: { division: 'Junior' } });
    store.dispatch(removeEntry(MEET_ID, 'ann-lee'));

    setVault('ann-lee', 9000);

    expect(getEntry('ann-lee').division).toBeUndefined();
  });

  test('can be taken out again', () => {
    store.dispatch(removeEntry(MEET_ID, 'ann-lee'));

    expect(listEntryIds()).not.toContain('ann-lee');
  });
});

test('retyping the scores of a gymnast who has moved up keeps her team and level', () => {
  store.dispatch(saveForm('gymnasts', { id: MAYA_ID, teamId: 'northgate-jv', levelId: 'level-8' }));
  applyEdit(MAYA_ID, { values: { [VAULT_ID]: null, [BARS_ID]: null } });
  setVault(MAYA_ID, 9000);

  expect(getEntry(MAYA_ID)).toMatchObject({ teamId: VARSITY_ID, levelId: 'level-7' });
});

test('changing a gymnast to another team and back leaves that team out of the meet', () => {
  ['northgate-jv', VARSITY_ID].forEach((teamId) => applyEdit(MAYA_ID, { fields: { teamId } }));

  expect(selectMeetTeamIds(store.getState(), MEET_ID)).toEqual([VARSITY_ID, 'ridgeview-varsity']);
});

test('the teams of a deleted school are no longer teams of the meet', () => {
  store.dispatch(deleteRow('schools', 'northgate'));

  expect(selectMeetTeamIds(store.getState(), MEET_ID)).toEqual(['ridgeview-varsity']);
});

test('taking a team out of a meet takes out its unscored entries', () => {
  applyEdit('nora-brandt', { routineFields: { [VAULT_ID]: { order: 1 } } });
  store.dispatch(saveForm('meets', { id: MEET_ID, teamIds: [VARSITY_ID] }));

  expect(listEntryIds()).toEqual([MAYA_ID]);
  expect(selectDataset(store.getState()).routines.filter(isLive)).toEqual([]);
});

test('the first score of a meet fixes its events', () => {
  store.dispatch(updateFields('events', BARS_ID, { hidden: true }));
  const [{ id }] = store.dispatch(
    saveForm('meets', { ...DATASET.meets[0], id: undefined, name: 'Cup' }),
  ).meets;
  store.dispatch(editEntry(id, MAYA_ID, { values: { [VAULT_ID]: 9000 } }));

  store.dispatch(updateFields('events', BARS_ID, { hidden: false }));

  expect(selectEntry(store.getState(), id, MAYA_ID).allAround.expectedCount).toBe(3);
});

test('a past meet starts at the level that she had at the nearest meet', () => {
  jest.setSystemTime(new Date(2027, 10, 1));
  store.dispatch(saveForm('gymnasts', { id: MAYA_ID, levelId: 'level-8' }));
  const [{ id }] = store.dispatch(
    saveForm('meets', { ...DATASET.meets[0], id: undefined, date: '2027-02-01' }),
  ).meets;

  store.dispatch(editEntry(id, MAYA_ID, { values: { [VAULT_ID]: 9000 } }));

  expect(selectEntry(store.getState(), id, MAYA_ID).levelId).toBe('level-7');
});
