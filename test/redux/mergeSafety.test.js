import { readBackup, TIMESTAMP } from '../../src/domain';
import { applyMergePlan, deleteRow, editEntry, selectNotice, undoChange } from '../../src/redux';
import {
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  patchDataset,
  toBackupText,
  VAULT_ID,
} from '../support/buildDataset';
import { createSeededStore, loadStoredValues, waitForWrites } from '../support/storeHelpers';
import { exportFile, listLiveDeviceRows, mergeFile, previewFile } from '../support/syncDevices';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.5] });
const OTHER_FILE = toBackupText(buildMeetDataset({ 'Tessa Chen': [8] }));

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSeededStore(DATASET);
});

describe('while the snackbar offers Undo', () => {
  let plan;

  beforeEach(async () => {
    await device.store.dispatch(deleteRow('gymnasts', MAYA_ID));
    await waitForWrites(device.store);
    plan = await previewFile(device, OTHER_FILE);
  });

  test('an Undo during the preview outlasts the sync', async () => {
    await device.store.dispatch(undoChange());

    await device.store.dispatch(applyMergePlan(plan));

    expect(await loadStoredValues(device.services)).toEqual([9500, 8000]);
  });

  test('Undo ends before the sync is written', async () => {
    const writing = device.store.dispatch(applyMergePlan(plan));
    const notice = selectNotice(device.store.getState());
    await writing;

    expect(notice).toBeNull();
  });
});

test('editing a row that has the greatest timestamp leaves a readable backup', async () => {
  const fields = { updatedAt: TIMESTAMP.max };
  await mergeFile(
    device,
    toBackupText(patchDataset(DATASET, 'scores', DATASET.scores[0].id, fields)),
  );

  await device.store.dispatch(editEntry(MEET_ID, MAYA_ID, { values: { [VAULT_ID]: 9000 } }));

  expect(readBackup(await exportFile(device)).dataset.scores).toMatchObject([{ value: 9000 }]);
});

test('a joined row that a file marks as live stays joined', async () => {
  const [school] = DATASET.schools;
  const schools = [school, { ...school, id: 'other-school', mergedInto: school.id }];

  await mergeFile(device, toBackupText({ ...DATASET, schools }));

  expect(listLiveDeviceRows(device, 'schools')).toMatchObject([{ id: school.id }]);
});
