import { generateDataset } from '../../bench/generateDataset';
import { loadStore } from '../../dev/loadStore';
import { indexDataset } from '../../src/domain';
import {
  deleteRow,
  editEntry,
  restoreBackup,
  saveForm,
  selectDataset,
  selectHasWriteFailed,
  selectLoadStatus,
  selectSettings,
} from '../../src/redux';
import { createDocumentStore } from '../../src/redux/persistence/documentStore';
import {
  buildDataset,
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  VAULT_ID,
} from '../support/buildDataset';
import { createFakeServices } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import {
  copyStoredServices,
  createSeededStore,
  loadStoredDataset,
  loadStoredValues,
  waitForWrites,
} from '../support/storeHelpers';

const DATASET = buildDataset({
  meets: [
    { scores: { 'Maya Alvarez': [9.5] } },
    { name: 'Opener', scores: { 'Maya Alvarez': [8] } },
  ],
});
const OTHER_DATASET = buildMeetDataset({ 'Tessa Chen': [7] }, { idPrefix: 'b-' });

const saveVault = (value) => editEntry(MEET_ID, MAYA_ID, { values: { [VAULT_ID]: value } });
const findKey = async (storage, text) =>
  (await storage.getAllKeys()).find((key) => key.includes(text));

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('the device id of a fresh install survives a relaunch', async () => {
  const { store, services } = await createSeededStore();
  const { deviceId } = selectSettings(store.getState());
  expect(deviceId).toHaveLength(36);
  expect(selectSettings((await loadStore(services)).getState()).deviceId).toBe(deviceId);
});

test('20,000 scores survive a relaunch within Android’s limits', async () => {
  const dataset = generateDataset(20000);
  const { services } = await createSeededStore(dataset);
  expect(indexDataset(await loadStoredDataset(services))).toEqual(indexDataset(dataset));
});

test('a document over 2 MiB is split without corrupting a surrogate pair', async () => {
  const storage = createFakeStorage();
  const text = `x${'🤸'.repeat(600000)}`;
  await createDocumentStore(storage).commitDocuments([{ name: 'large', text }]);
  expect((await createDocumentStore(storage).loadDocuments()).get('large') === text).toBe(true);
});

test('an overwritten value stays above the size that iOS inlines in two steps', async () => {
  const {
    store,
    services: { storage },
  } = await createSeededStore(DATASET);
  store.dispatch(saveVault(9000));
  await waitForWrites(store);
  expect((await storage.getItem(storage.writtenKeys.at(-1))).length).toBeGreaterThan(1024);
});

test('a launch writes nothing', async () => {
  const { services } = await createSeededStore(DATASET);
  services.storage.writtenKeys.length = 0;
  await waitForWrites(await loadStore(services));
  expect(services.storage.writtenKeys).toEqual([]);
});

test('a read that takes a minute still loads', async () => {
  const { services } = await createSeededStore(DATASET);
  services.storage.faults.readDelayMs = 20000;
  const datasetPromise = loadStoredDataset(services);
  await jest.advanceTimersByTimeAsync(60000);
  expect(await datasetPromise).toEqual(DATASET);
});

describe.each([
  ['a read error', (storage) => Object.assign(storage.faults, { readError: true })],
  ['corrupt scores', async (storage) => storage.setItem(await findKey(storage, 'meet/'), '[["cut')],
  [
    'a table of the wrong shape',
    async (storage) => storage.setItem(await findKey(storage, 'teams'), 'null'),
  ],
  ['a corrupt index', async (storage) => storage.setItem(await findKey(storage, 'index'), '{')],
  ['a missing meet', async (storage) => storage.multiRemove([await findKey(storage, 'meet/')])],
  ['a missing index', async (storage) => storage.multiRemove([await findKey(storage, 'index')])],
  [
    'state from a newer release',
    async (storage) =>
      storage.setItem(
        await findKey(storage, 'teams'),
        '{"version":99,"revision":"a","content":[]}',
      ),
  ],
])('after %s', (_description, damageStorage) => {
  async function loadDamagedStore() {
    const { services } = await createSeededStore(DATASET);
    await damageStorage(services.storage);
    return { services, entries: services.storage.listEntries(), store: await loadStore(services) };
  }

  test('the load fails and nothing is written', async () => {
    const { store, services, entries } = await loadDamagedStore();
    store.dispatch(saveForm('schools', { name: 'New' }));
    await jest.advanceTimersByTimeAsync(10000);
    expect(selectLoadStatus(store.getState())).toBe('failed');
    expect(services.storage.listEntries()).toEqual(entries);
  });

  test('a restore takes effect and leaves the unreadable keys as they are', async () => {
    const { store, services, entries } = await loadDamagedStore();
    await store.dispatch(restoreBackup({ dataset: OTHER_DATASET }));
    services.storage.faults.readError = false;
    expect(await loadStoredDataset(services)).toEqual(OTHER_DATASET);
    expect(services.storage.listEntries()).toEqual(expect.arrayContaining(entries));
  });
});

test('a write to a full disk is reported, and retried until it succeeds', async () => {
  const { store, services } = await createSeededStore(DATASET);
  services.storage.faults.diskFull = true;
  store.dispatch(saveVault(9000));
  await jest.advanceTimersByTimeAsync(10000);
  expect(selectHasWriteFailed(store.getState())).toBe(true);

  services.storage.faults.diskFull = false;
  await jest.advanceTimersByTimeAsync(3000);
  expect(selectHasWriteFailed(store.getState())).toBe(false);
  expect(await loadStoredValues(services)).toEqual([9000, 8000]);
});

test.each([
  ['a cascading delete', deleteRow('schools', 'northgate', 'Northgate')],
  ['a restore', restoreBackup({ dataset: OTHER_DATASET })],
])(
  'a kill between any two writes of %s leaves the old or the new data',
  async (_description, thunk) => {
    const outcomes = new Set();
    for (let writeCount = 0; writeCount <= 25; writeCount += 1) {
      const { store, services } = await createSeededStore(DATASET);
      services.storage.faults.writesUntilKill = writeCount;
      const isCommitted = await Promise.resolve(store.dispatch(thunk)).then(
        () => waitForWrites(store),
        () => false,
      );
      outcomes.add(isCommitted);
      expect(await loadStoredDataset(copyStoredServices(services))).toEqual(
        isCommitted ? selectDataset(store.getState()) : DATASET,
      );
    }
    expect([...outcomes]).toEqual([false, true]);
  },
);

test('a kill between any two writes of the first launch leaves loadable storage', async () => {
  for (let writeCount = 0; writeCount <= 14; writeCount += 1) {
    const services = createFakeServices();
    services.storage.faults.writesUntilKill = writeCount;
    await createSeededStore(undefined, services);
    expect(selectLoadStatus((await loadStore(copyStoredServices(services))).getState())).toBe(
      'ready',
    );
  }
});
