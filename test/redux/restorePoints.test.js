import { generateDataset } from '../../bench/generateDataset';
import {
  editEntry,
  listRestorePoints,
  readRestorePoint,
  refreshAutomaticPoint,
  restoreBackup,
} from '../../src/redux';
import { buildDataset, MAYA_ID, MEET_ID, toBackupText, VAULT_ID } from '../support/buildDataset';
import { createFakeServices } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import { createSeededStore, loadStoredValues, waitForWrites } from '../support/storeHelpers';
import { getDataset, mergeFile } from '../support/syncDevices';

const HOUR_MS = 3600000;
const DATASET = buildDataset({
  meets: [
    { scores: { 'Maya Alvarez': [9.5] } },
    { name: 'Opener', scores: { 'Maya Alvarez': [8] } },
  ],
});

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  const storage = createFakeStorage([], { capacityBytes: 100000, maxReadableBytes: Infinity });
  device = await createSeededStore(DATASET, createFakeServices(storage));
});

const listPoints = async (reason) =>
  (await device.store.dispatch(listRestorePoints())).filter((point) => point.reason === reason);

const listFileNames = () => [...device.services.files.documents.keys()];

const setVault = (value) =>
  device.store.dispatch(editEntry(MEET_ID, MAYA_ID, { values: { [VAULT_ID]: value } }));

async function refreshAfter(hours) {
  jest.setSystemTime(Date.now() + hours * HOUR_MS);
  await device.store.dispatch(refreshAutomaticPoint());
}

test('many small syncs do not push out the point made before a restore', async () => {
  await device.store.dispatch(restoreBackup({ dataset: buildDataset({}) }));
  for (let index = 0; index < 12; index += 1) {
    await mergeFile(device, toBackupText(buildDataset({ gymnasts: { [`Gymnast ${index}`]: {} } })));
  }

  const [point] = await listPoints('restore');

  expect((await device.store.dispatch(readRestorePoint(point))).dataset).toEqual(DATASET);
});

test('only the points of the last three restores are kept', async () => {
  for (let index = 0; index < 5; index += 1) {
    await device.store.dispatch(restoreBackup({ dataset: DATASET }));
  }

  expect(await listPoints('restore')).toHaveLength(3);
});

test.each([
  [23, 9500],
  [24, 9000],
])('%i hours after the automatic point, it holds the value %i', async (hours, expectedValue) => {
  await refreshAfter(0);
  setVault(9000);
  await refreshAfter(hours);

  const points = await listPoints('automatic');

  expect(points).toHaveLength(1);
  expect((await device.store.dispatch(readRestorePoint(points[0]))).dataset.scores[0].value).toBe(
    expectedValue,
  );
});

test('a refresh writes and deletes only the changed meet and the manifest', async () => {
  await refreshAfter(0);
  const previousNames = listFileNames();
  setVault(9000);

  await refreshAfter(24);

  expect(listFileNames()).toHaveLength(previousNames.length);
  expect(listFileNames().filter((name) => !previousNames.includes(name))).toHaveLength(2);
});

describe.each([
  ['restore', (dataset) => device.store.dispatch(restoreBackup({ dataset }))],
  ['sync', (dataset) => mergeFile(device, toBackupText(dataset))],
])('a %s that does not fit on the disk', (_name, applyDataset) => {
  let entries;
  let fileNames;

  beforeEach(async () => {
    entries = device.services.storage.listEntries();
    fileNames = listFileNames();
    await expect(applyDataset(generateDataset(100))).rejects.toThrow('errors.saveFailed');
  });

  test('changes nothing in the app', () => {
    expect(getDataset(device)).toEqual(DATASET);
  });

  test('leaves no key or file behind', () => {
    expect([device.services.storage.listEntries(), listFileNames()]).toEqual([entries, fileNames]);
  });

  test('does not block a later save', async () => {
    setVault(9000);
    await waitForWrites(device.store);

    expect(await loadStoredValues(device.services)).toEqual([9000, 8000]);
  });
});

test('a point whose manifest cannot be read for a moment is not deleted', async () => {
  await refreshAfter(25);
  const readDocument = jest.spyOn(device.services.files, 'readDocument');
  readDocument.mockRejectedValue(new Error('EIO'));

  await mergeFile(device, toBackupText(buildDataset({ gymnasts: { 'Tessa Chen': {} } })));
  readDocument.mockRestore();

  expect(await listPoints('automatic')).toHaveLength(1);
});

test('a new point copies again the documents that an earlier one has lost', async () => {
  await refreshAfter(25);
  for (const name of listFileNames().filter((fileName) => fileName.startsWith('document-'))) {
    device.services.files.documents.delete(name);
  }

  await refreshAfter(25);

  const [point] = await listPoints('automatic');
  expect((await device.store.dispatch(readRestorePoint(point))).dataset.scores).toHaveLength(2);
});
