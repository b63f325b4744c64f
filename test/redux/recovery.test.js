import { loadStore } from '../../dev/loadStore';
import { SAMPLE_PIN } from '../../dev/sample/samplePins';
import { countUserRows, formatGymnastName } from '../../src/domain';
import {
  continueWithReadableData,
  deleteRow,
  listRestorePoints,
  refreshAutomaticPoint,
  restoreBackup,
  selectDamage,
  selectEntry,
  selectLoadStatus,
  selectSettings,
  setPassword,
} from '../../src/redux';
import {
  buildDataset,
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  toBackupText,
} from '../support/buildDataset';
import {
  createSeededStore,
  damageDocument,
  loadStoredValues,
  waitForWrites,
} from '../support/storeHelpers';
import {
  exportFile,
  getDataset,
  listLiveDeviceRows,
  mergeFile,
  previewFile,
  restoreLatestPoint,
} from '../support/syncDevices';

const DAY_MS = 24 * 3600000;
const DATASET = buildMeetDataset(
  { 'Maya Alvarez': [9.5, null, null, null, 7], 'Tessa Chen': [8] },
  { events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }] },
);

beforeEach(() => {
  jest.useFakeTimers();
});

describe.each([
  'index',
  'lockout',
  'drafts',
  'journal',
  'settings',
  'events',
  'levels',
  'schools',
  'teams',
  'gymnasts',
  'meets',
])('with the %s document damaged', (name) => {
  let originalSettings;
  let damagedEntries;
  let damage;
  let device;

  beforeEach(async () => {
    const { store, services } = await createSeededStore(DATASET);
    await store.dispatch(setPassword(SAMPLE_PIN));
    originalSettings = selectSettings(store.getState());
    await damageDocument(services, name);
    damagedEntries = services.storage.listEntries();

    const damagedStore = await loadStore(services);
    damage = selectDamage(damagedStore.getState());
    await damagedStore.dispatch(continueWithReadableData());
    device = { services, store: await loadStore(services) };
  });

  test('only that document is reported', () => {
    expect(damage).toMatchObject({ hasReadableData: true, parts: [{ name }] });
  });

  test('continuing keeps every score', async () => {
    expect([
      selectLoadStatus(device.store.getState()),
      await loadStoredValues(device.services),
    ]).toEqual(['ready', [9500, 7000, 8000]]);
  });

  test('continuing keeps the password and the device id', () => {
    expect(selectSettings(device.store.getState())).toMatchObject({
      passwordEnabled: true,
      deviceId: originalSettings.deviceId,
    });
  });

  test('continuing leaves the old keys untouched', () => {
    expect(device.services.storage.listEntries()).toEqual(expect.arrayContaining(damagedEntries));
  });

  test('the result can be backed up', async () => {
    expect((await previewFile(device, await exportFile(device))).isIdentical).toBe(true);
  });

  test('a sync with a backup brings back what was lost', async () => {
    await mergeFile(device, toBackupText(DATASET));

    expect(listLiveDeviceRows(device, 'gymnasts').map(formatGymnastName)).toEqual([
      'Maya Alvarez',
      'Tessa Chen',
    ]);
    expect(countUserRows(getDataset(device))).toMatchObject({ events: 1, meets: 1, scores: 3 });
  });
});

/** Resolves to `device` on the recovery screen. */
async function relaunchWithDamage({ store, services }, name) {
  await waitForWrites(store);
  await damageDocument(services, name);
  return { services, store: await loadStore(services) };
}

async function continueWithout(device, name) {
  const recoveredDevice = await relaunchWithDamage(device, name);
  await recoveredDevice.store.dispatch(continueWithReadableData());
  return recoveredDevice;
}

describe.each([
  ['continuing', continueWithReadableData],
  [
    'restoring an older backup',
    () => restoreBackup({ dataset: buildMeetDataset({ 'Maya Alvarez': [9.5] }) }),
  ],
])('the automatic restore point from before the damage, after %s', (_description, recover) => {
  let device;

  beforeEach(async () => {
    const seededDevice = await createSeededStore(DATASET);
    await seededDevice.store.dispatch(refreshAutomaticPoint());
    device = await relaunchWithDamage(seededDevice, 'meet/');
  });

  const listScoreCounts = async () =>
    (await device.store.dispatch(listRestorePoints())).map((point) => point.rowCounts.scores);

  test('outlasts the next refresh', async () => {
    await device.store.dispatch(recover());

    jest.setSystemTime(Date.now() + DAY_MS);
    await device.store.dispatch(refreshAutomaticPoint());

    expect(await listScoreCounts()).toContain(3);
  });

  test('outlasts a full disk', async () => {
    device.services.behavior.isFileSystemFull = true;
    device.services.storage.faults.diskFull = true;

    await expect(device.store.dispatch(recover())).rejects.toThrow('errors.saveFailed');

    expect(await listScoreCounts()).toContain(3);
  });
});

test('a restore from the recovery screen can be reverted to what was readable', async () => {
  const device = await relaunchWithDamage(await createSeededStore(DATASET), 'schools');
  jest.setSystemTime(Date.now() + 1000);
  await device.store.dispatch(restoreBackup({ dataset: buildDataset({}) }));

  await restoreLatestPoint(device);

  expect(await loadStoredValues(device.services)).toEqual([9500, 7000, 8000]);
});

test.each([
  ['gymnasts', MAYA_ID, 1],
  ['meets', MEET_ID, 0],
  ['teams', 'northgate-varsity', 0],
])('losing the %s does not undelete one of them', async (tableName, id, expectedScoreCount) => {
  const seededDevice = await createSeededStore(DATASET);
  await seededDevice.store.dispatch(deleteRow(tableName, id));
  const backupText = await exportFile(seededDevice);
  const device = await continueWithout(seededDevice, tableName);

  await mergeFile(device, backupText);

  expect(listLiveDeviceRows(device, 'scores')).toHaveLength(expectedScoreCount);
});

test('a lost event stays outside the All Around', async () => {
  const { store } = await continueWithout(await createSeededStore(DATASET), 'events');

  expect(selectEntry(store.getState(), MEET_ID, MAYA_ID).allAround.total).toBe(9500);
});

test('a lost gymnast has the gender of the scored events', async () => {
  const dataset = buildMeetDataset(
    { 'Theo Park': [13] },
    { gymnasts: { 'Theo Park': { gender: 'M' } } },
  );

  const device = await continueWithout(await createSeededStore(dataset), 'gymnasts');

  expect(listLiveDeviceRows(device, 'gymnasts')).toMatchObject([{ gender: 'M' }]);
});
