import {
  array,
  assert,
  asyncProperty,
  boolean,
  integer,
  nat,
  option,
  readConfigureGlobal,
  record,
} from 'fast-check';
import { loadStore } from '../../dev/loadStore';
import { buildObject, readBackup } from '../../src/domain';
import {
  continueWithReadableData,
  editEntries,
  restoreBackup,
  selectDamage,
  selectData,
} from '../../src/redux';
import { MAX_RECORD_OWNER_COUNT } from '../../src/redux/persistence/journal';
import { buildDataset, MEET_ID, VAULT_ID } from '../support/buildDataset';
import {
  copyStoredServices,
  createSeededStore,
  damageDocument,
  loadStoredDataset,
  loadStoredValues,
  waitForWrites,
} from '../support/storeHelpers';
import { exportFile, getDataset, restoreLatestPoint } from '../support/syncDevices';

const NAMES = Array.from({ length: MAX_RECORD_OWNER_COUNT + 5 }, (_, index) => `Ann Lee${index}`);
const DATASET = buildDataset({
  meets: [
    { scores: buildObject(NAMES, () => [8]) },
    { name: 'Opener', scores: { [NAMES[0]]: [7] } },
    { name: 'Final' },
  ],
});
const GYMNAST_IDS = DATASET.gymnasts.map((gymnast) => gymnast.id);

let device;

beforeEach(async () => {
  jest.useFakeTimers();
  device = await createSeededStore(DATASET);
});

afterEach(() => {
  jest.clearAllTimers();
});

/** Gives `count` gymnasts, from `startIndex` on, the vault `value` in one write. */
function saveVaults({ startIndex = 0, count = 1, value = 9000, meetId = MEET_ID } = {}) {
  const ids = GYMNAST_IDS.slice(startIndex, startIndex + count);
  const edits = buildObject(ids, () => ({ values: { [VAULT_ID]: value } }));
  device.store.dispatch(editEntries(meetId, edits));
  return waitForWrites(device.store);
}

const saveEveryVault = () => saveVaults({ count: NAMES.length, value: 9500 });

async function relaunchApp() {
  device.store = await loadStore(device.services);
}

/** Resolves to the names of the documents that `operation` writes, in order. */
async function listWrittenNames(operation) {
  const { writtenKeys } = device.services.storage;
  writtenKeys.length = 0;
  await operation();
  return writtenKeys.map((key) => key.replace(/^chalkbook\/main\/|\/\d+\/\d+$/g, ''));
}

test('a save writes only the journal', async () => {
  expect(await listWrittenNames(saveVaults)).toEqual(['journal']);
});

test('a large change writes its meet, and the index last', async () => {
  expect(await listWrittenNames(saveEveryVault)).toEqual([`meet/${MEET_ID}`, 'journal', 'index']);
});

test('a checkpoint also stores the journal’s rows of other meets', async () => {
  await saveVaults({ meetId: 'opener' });

  await saveEveryVault();

  expect((await loadStoredValues(device.services)).at(-1)).toBe(9000);
});

test('the save after a checkpoint writes only the journal again', async () => {
  await saveEveryVault();

  expect(await listWrittenNames(saveVaults)).toEqual(['journal']);
});

test('many saves lead to a checkpoint', async () => {
  const names = await listWrittenNames(async () => {
    for (let value = 0; value < 100; value += 1) await saveVaults({ value });
  });

  expect(names).toContain(`meet/${MEET_ID}`);
});

test('a save after a relaunch keeps the earlier rows of the journal', async () => {
  await saveVaults();
  await relaunchApp();

  await saveVaults({ startIndex: 1, value: 9100 });

  expect((await loadStoredValues(device.services)).slice(0, 3)).toEqual([9000, 9100, 8000]);
});

test('a restore that only removes the rows of one gymnast is stored', async () => {
  const isKept = (row) => row.gymnastId !== GYMNAST_IDS[1];
  const dataset = {
    ...DATASET,
    scores: DATASET.scores.filter(isKept),
    entries: DATASET.entries.filter(isKept),
  };

  await device.store.dispatch(restoreBackup({ dataset }));

  expect(await loadStoredDataset(device.services)).toEqual(dataset);
});

test('a meet that a restore removes does not come back from the journal', async () => {
  await saveVaults();

  await device.store.dispatch(restoreBackup({ dataset: buildDataset({}) }));

  expect(await loadStoredValues(device.services)).toEqual([]);
});

test('a restore point includes the journal', async () => {
  await saveVaults();
  await device.store.dispatch(restoreBackup({ dataset: DATASET }));

  await restoreLatestPoint(device);

  expect((await loadStoredValues(device.services))[0]).toBe(9000);
});

test('a kill between any two writes of a checkpoint leaves the old or the new data', async () => {
  const outcomes = new Set();
  for (let writeCount = 0; writeCount <= 5; writeCount += 1) {
    device = await createSeededStore(DATASET);
    await saveVaults();
    const previousDataset = getDataset(device);
    device.services.storage.faults.writesUntilKill = writeCount;

    const isCommitted = await saveEveryVault();

    outcomes.add(isCommitted);
    expect(await loadStoredDataset(copyStoredServices(device.services))).toEqual(
      isCommitted ? getDataset(device) : previousDataset,
    );
  }
  expect([...outcomes]).toEqual([false, true]);
});

test('the save after a failed checkpoint stores both changes', async () => {
  const { faults } = device.services.storage;
  await saveVaults();
  faults.diskFull = true;
  await saveEveryVault();
  faults.diskFull = false;

  await saveVaults({ value: 9100 });

  expect(await loadStoredDataset(device.services)).toEqual(getDataset(device));
});

test('a damaged journal is reported', async () => {
  await saveVaults();
  await damageDocument(device.services, 'journal');

  await relaunchApp();

  expect(selectDamage(device.store.getState()).parts).toEqual([{ name: 'journal' }]);
});

test('continuing without a damaged meet keeps its journal rows, in a valid backup', async () => {
  await saveVaults();
  await damageDocument(device.services, `meet/${MEET_ID}`);
  await relaunchApp();

  await device.store.dispatch(continueWithReadableData());

  expect(readBackup(await exportFile(device)).dataset.scores).toMatchObject([
    { meetId: 'opener', value: 7000 },
    { meetId: MEET_ID, value: 9000 },
  ]);
});

const stepArbitrary = record({
  meetId: nat(DATASET.meets.length - 1).map((index) => DATASET.meets[index].id),
  startIndex: nat(NAMES.length - 1),
  count: integer({ min: 1, max: NAMES.length }),
  value: option(nat(10000)),
  relaunches: boolean(),
});

test('storage equals the store after any saves and relaunches', () =>
  assert(
    asyncProperty(array(stepArbitrary, { maxLength: 8 }), async (steps) => {
      device = await createSeededStore(DATASET);
      for (const { relaunches, ...save } of steps) {
        if (relaunches) await relaunchApp();
        await saveVaults(save);

        const storedState = (await loadStore(device.services)).getState();
        expect(selectData(storedState)).toEqual(selectData(device.store.getState()));
      }
    }),
    { numRuns: Math.ceil(readConfigureGlobal().numRuns / 10) },
  ));
