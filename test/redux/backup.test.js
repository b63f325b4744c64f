import { INITIAL_DATASET } from '../../src/domain';
import {
  changeTheme,
  listRestorePoints,
  openSpreadsheet,
  pickBackupToRestore,
  readRestorePoint,
  restoreBackup,
  saveBackupToDirectory,
  selectDataset,
  selectSettings,
  setPassword,
  shareBackup,
} from '../../src/redux';
import { buildMeetDataset, toBackupText } from '../support/buildDataset';
import { createSeededStore, loadStoredDataset } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.5, 8.075] });
const OTHER_DATASET = buildMeetDataset({ 'Tessa Chen': [7] }, { idPrefix: 'b-' });

async function restoreText({ store, services }, content) {
  services.behavior.pickedFile = { content };
  await store.dispatch(restoreBackup(await store.dispatch(pickBackupToRestore())));
}

async function exportBackupText({ store, services }) {
  await store.dispatch(shareBackup());
  return services.calls.sharedFiles.at(-1).text;
}

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSeededStore(DATASET);
});

test('backup then restore gives back the same data', async () => {
  const newDevice = await createSeededStore();
  await restoreText(newDevice, await exportBackupText(device));
  expect(await loadStoredDataset(newDevice.services)).toEqual(DATASET);
});

test('a restore takes the preferences and keeps the device id', async () => {
  device.store.dispatch(changeTheme('arena'));
  const newDevice = await createSeededStore();
  const { deviceId } = selectSettings(newDevice.store.getState());
  await restoreText(newDevice, await exportBackupText(device));
  expect(selectSettings(newDevice.store.getState())).toMatchObject({ themeId: 'arena', deviceId });
});

test('a backup holds no password material', async () => {
  await device.store.dispatch(setPassword(device.services.crypto.createId()));
  const [salt, hash] = device.services.secureStore.values.get('chalkbook.password').split(':');
  expect(await exportBackupText(device)).not.toMatch(new RegExp(`password|${salt}|${hash}`, 'i'));
});

test('a restore does not remove the password', async () => {
  await device.store.dispatch(setPassword(device.services.crypto.createId()));
  await restoreText(device, toBackupText(OTHER_DATASET));
  expect(selectSettings(device.store.getState()).passwordEnabled).toBe(true);
});

test('a restore does not set a password', async () => {
  await restoreText(
    device,
    toBackupText(OTHER_DATASET).replace('"themeId"', '"passwordEnabled":true,"themeId"'),
  );
  expect(selectSettings(device.store.getState()).passwordEnabled).toBe(false);
});

test('a restore adds the built-in rows that the file lacks', async () => {
  await restoreText(device, toBackupText({ ...INITIAL_DATASET, events: [] }));
  expect(selectDataset(device.store.getState())).toEqual(INITIAL_DATASET);
});

test('the original data can be recovered after restoring a wrong file twice', async () => {
  await restoreText(device, toBackupText(OTHER_DATASET));
  await restoreText(device, toBackupText(OTHER_DATASET));
  const firstPoint = (await device.store.dispatch(listRestorePoints()))[1];
  expect((await device.store.dispatch(readRestorePoint(firstPoint))).dataset).toEqual(DATASET);
});

test('a restore changes nothing if the restore point cannot be written', async () => {
  device.services.behavior.isFileSystemFull = true;
  await expect(restoreText(device, toBackupText(OTHER_DATASET))).rejects.toThrow(
    'errors.saveFailed',
  );
  expect(selectDataset(device.store.getState())).toEqual(DATASET);
});

test('a full disk during a restore leaves the old data stored', async () => {
  device.services.storage.faults.diskFull = true;
  await expect(restoreText(device, toBackupText(OTHER_DATASET))).rejects.toThrow(
    'errors.saveFailed',
  );

  expect(await loadStoredDataset(device.services)).toEqual(DATASET);
});

test.each([{ isFileSystemFull: true }, { shareResult: 'unavailable' }])(
  'lastBackupAt is not recorded with %j',
  async (behavior) => {
    Object.assign(device.services.behavior, behavior);
    await device.store.dispatch(shareBackup());
    expect(selectSettings(device.store.getState()).lastBackupAt).toBeNull();
  },
);

test.each([
  [200, pickBackupToRestore],
  [5, () => openSpreadsheet({})],
])('a file over %i MB is refused by its size', async (maxMegabytes, pickFile) => {
  device.services.behavior.pickedFile = { content: '', size: maxMegabytes * 1024 * 1024 + 1 };
  await expect(device.store.dispatch(pickFile())).rejects.toMatchObject({
    messageKey: 'fileErrors.tooLarge',
    params: { maxMegabytes },
  });
});

test('a picker failure is reported as an unreadable file', async () => {
  device.services.behavior.pickedFile = 'unavailable';
  await expect(device.store.dispatch(pickBackupToRestore())).rejects.toThrow(
    'fileErrors.unreadable',
  );
});

test.each([
  ['its size', { content: '', size: 1e9 }],
  ['its content', { content: 'hello' }],
])('a file that is refused for %s does not stay in the cache', async (_cause, pickedFile) => {
  device.services.behavior.pickedFile = pickedFile;

  await expect(device.store.dispatch(pickBackupToRestore())).rejects.toThrow('fileErrors');

  expect(device.services.documentPicker.cachedFiles.size).toBe(0);
});

test.each([
  ['picked', true],
  ['cancelled', false],
])(
  'a backup is recorded as saved only once it is written (directory %s)',
  async (directoryResult, isRecorded) => {
    device.services.behavior.directoryResult = directoryResult;

    await device.store.dispatch(saveBackupToDirectory());

    expect(selectSettings(device.store.getState()).lastBackupSavedAt).toBe(
      isRecorded ? Date.now() : null,
    );
  },
);
