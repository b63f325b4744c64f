import {
  addDeduction,
  deleteRow,
  editDeduction,
  editEntry,
  selectIsMeetInProgress,
  selectMeetResult,
} from '../../src/redux';
import { buildDataset, MAYA_ID, MEET_ID, VAULT_ID } from '../support/buildDataset';
import { DUAL_DATASET } from '../support/dualDataset';
import { createSeededStore } from '../support/storeHelpers';
import { listLiveDeviceRows, mergeDevice } from '../support/syncDevices';

const TODAY = '2027-01-09';

test('a save in one past meet keeps the cached result of another', async () => {
  const scores = { 'Maya Alvarez': [9], 'Tessa Chen': [] };
  const meets = [
    { name: 'First', date: '2020-01-01', scores },
    { name: 'Second', date: '2020-01-08', scores },
  ];
  const { store } = await createSeededStore(buildDataset({ meets }));
  const cachedResult = selectMeetResult(store.getState(), 'first', TODAY);
  store.dispatch(editEntry('second', MAYA_ID, { values: { [VAULT_ID]: 8000 } }));
  expect(selectMeetResult(store.getState(), 'first', TODAY)).toBe(cachedResult);
});

test('a hosted meet’s winner is that of its highest level, not of the whole teams', async () => {
  const gymnasts = { 'Ann Lee': { levelId: 'level-4' }, 'Ivy Adams': { school: 'Westfield' } };
  const scores = { 'Ann Lee': [9.9], 'Maya Alvarez': [8], 'Ivy Adams': [9] };
  const meet = { date: '2020-01-01', isHosted: true, scores };
  const { store } = await createSeededStore(buildDataset({ gymnasts, meets: [meet] }));
  expect(selectMeetResult(store.getState(), MEET_ID, TODAY).teamNames).toEqual(['Westfield']);
});

test('a meet does not wait for a deleted team', async () => {
  const { store } = await createSeededStore(DUAL_DATASET);
  store.dispatch(deleteRow('teams', 'northgate-varsity', 'Varsity'));
  expect(selectIsMeetInProgress(store.getState(), MEET_ID, TODAY)).toBe(false);
});

describe('editing a deduction', () => {
  const DEDUCTION = { meetId: MEET_ID, teamId: 'northgate-varsity', gender: 'F', value: 300 };
  const listValues = (source) => listLiveDeviceRows(source, 'deductions').map((row) => row.value);
  let device;

  beforeEach(async () => {
    device = await createSeededStore(DUAL_DATASET);
    device.store.dispatch(addDeduction(DEDUCTION));
  });

  const editFirstDeduction = (fields) =>
    device.store.dispatch(editDeduction(listLiveDeviceRows(device, 'deductions')[0], fields));

  test('without a change writes nothing', () => {
    expect(editFirstDeduction({ value: 300, reason: ' ' })).toEqual({});
  });

  test('to equal another keeps both', () => {
    device.store.dispatch(addDeduction({ ...DEDUCTION, value: 100 }));
    editFirstDeduction({ value: 100, reason: '' });
    expect(listValues(device)).toEqual([100, 100]);
  });

  test('replaces it on a device that had the earlier one', async () => {
    const otherDevice = await createSeededStore(DUAL_DATASET);
    await mergeDevice(otherDevice, device);
    editFirstDeduction({ value: 100, reason: '' });
    await mergeDevice(otherDevice, device);
    expect(listValues(otherDevice)).toEqual([100]);
  });
});
