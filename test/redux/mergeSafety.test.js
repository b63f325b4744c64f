import { DEFAULT_MERGE_CHOICES, readBackup, TIMESTAMP } from '../../src/domain';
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
import {
  exportFile,
  listLiveDeviceRows,
  mergeDevice,
  mergeFile,
  previewFile,
} from '../support/syncDevices';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.5] });
const OTHER_FILE = toBackupText(buildMeetDataset({ 'Tessa Chen': [8] }));

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSeededStore(DATASET);
});

function setVault({ store }, value) {
  jest.setSystemTime(Date.now() + 1000);
  store.dispatch(editEntry(MEET_ID, MAYA_ID, { values: { [VAULT_ID]: value } }));
}

describe('a correction that two devices make and a third overrules', () => {
  let thirdDevice;

  beforeEach(async () => {
    const secondDevice = await createSeededStore(DATASET);
    thirdDevice = await createSeededStore(DATASET);
    setVault(device, 9300);
    setVault(secondDevice, 9300);
    setVault(thirdDevice, 9700);
    await mergeDevice(secondDevice, device);
    await mergeDevice(thirdDevice, secondDevice);
  });

  test('is not reported again on the first device', async () => {
    expect((await mergeDevice(device, thirdDevice)).conflicts).toEqual([]);
  });

  test('leaves the first and third devices with equal rows', async () => {
    await mergeDevice(device, thirdDevice);

    expect(listLiveDeviceRows(device, 'scores')).toEqual(listLiveDeviceRows(thirdDevice, 'scores'));
  });
});

describe('a score that is cleared and retyped', () => {
  let otherDevice;

  beforeEach(async () => {
    otherDevice = await createSeededStore(DATASET);
  });

  test('is no conflict with the value that was cleared', async () => {
    setVault(device, null);
    setVault(device, 9700);

    expect((await mergeDevice(device, otherDevice)).conflicts).toEqual([]);
  });

  describe('after a correction on another device', () => {
    beforeEach(() => {
      setVault(otherDevice, 9300);
      setVault(device, null);
      setVault(device, 9700);
    });

    test('conflicts with the correction', async () => {
      expect((await mergeDevice(device, otherDevice)).conflicts).toMatchObject([
        { local: { value: 9700 }, incoming: { value: 9300 }, defaultSide: 'local' },
      ]);
    });

    test('can be replaced by the correction', async () => {
      await mergeDevice(device, otherDevice, ({ conflicts }) => ({
        ...DEFAULT_MERGE_CHOICES,
        conflictSides: { [conflicts[0].id]: 'incoming' },
      }));

      expect(await loadStoredValues(device.services)).toEqual([9300]);
    });
  });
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

  setVault(device, 9000);

  expect(readBackup(await exportFile(device)).dataset.scores).toMatchObject([{ value: 9000 }]);
});

test('a joined row that a file marks as live stays joined', async () => {
  const [school] = DATASET.schools;
  const schools = [school, { ...school, id: 'other-school', mergedInto: school.id }];

  await mergeFile(device, toBackupText({ ...DATASET, schools }));

  expect(listLiveDeviceRows(device, 'schools')).toMatchObject([{ id: school.id }]);
});

test('the chosen value wins over one from a clock that is ahead', async () => {
  const dataset = buildMeetDataset(
    { 'Maya Alvarez': [7] },
    { idPrefix: 'z-', timestamp: Date.now() + 60000 },
  );

  await mergeFile(device, toBackupText(dataset), ({ conflicts }) => ({
    ...DEFAULT_MERGE_CHOICES,
    conflictSides: { [conflicts[0].id]: 'local' },
  }));

  expect(await loadStoredValues(device.services)).toEqual([9500]);
});

test.each([1000, 2000])(
  'a score that a file gives to another gymnast at time %i is stored once',
  async (updatedAt) => {
    const dataset = buildMeetDataset({ 'Tessa Chen': [9.5] });
    const scores = [{ ...DATASET.scores[0], gymnastId: 'tessa-chen', updatedAt }];

    await mergeFile(device, toBackupText({ ...dataset, scores }));

    expect(readBackup(await exportFile(device)).dataset.scores).toMatchObject([
      { gymnastId: 'tessa-chen' },
    ]);
  },
);
