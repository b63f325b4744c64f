import { loadStore } from '../../dev/loadStore';
import { SAMPLE_PIN } from '../../dev/sample/samplePins';
import { formatGymnastName, readBackup } from '../../src/domain';
import {
  listRestorePoints,
  pickSyncFile,
  readRestorePoint,
  restoreBackup,
  selectDataset,
  selectMeets,
  selectMeetSheet,
  selectSettings,
  verifyPassword,
} from '../../src/redux';
import backupV1 from '../fixtures/backup-v1.json';
import deviceV1 from '../fixtures/device-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { createFakeServices } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';
import { createFixtureServices, createSeededStore, waitForWrites } from '../support/storeHelpers';

// The fixtures are what release 1.0.0 wrote. Never edit them: add a set for each new version.

const EXPECTED_ROWS = {
  schools: [{ name: 'Northgate' }],
  teams: [{ name: 'Varsity', gender: 'Mixed' }],
  gymnasts: [
    { firstName: 'Zoë', birthYear: 2013, levelId: 'level-8' },
    { firstName: 'Theo', birthYear: null },
  ],
  meets: [{ name: 'Winter Classic', date: '2027-01-09', location: 'Fieldhouse', topN: 4 }],
  events: expect.arrayContaining([
    expect.objectContaining({ name: 'Tumbling', builtIn: false, inAllAround: false }),
    expect.objectContaining({ id: 'event-m-rings', hidden: true }),
  ]),
  scores: [
    { eventId: 'event-f-vault', value: 8075, deleted: false },
    { eventId: 'tumbling', value: 0, deleted: false },
    { eventId: 'event-m-floor', value: 14566, deleted: true },
  ],
  entries: [{ teamId: 'northgate-varsity', levelId: 'level-7', deleted: false }, { deleted: true }],
};
const EXPECTED_PREFERENCES = { themeId: 'arena', language: 'es', randomIntervalMin: 90 };

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});

test('version 1 of the stored state opens', async () => {
  const store = await loadStore(createFakeServices(createFakeStorage(Object.entries(storageV1))));

  expect(selectDataset(store.getState())).toMatchObject(EXPECTED_ROWS);
  expect(selectSettings(store.getState())).toMatchObject(EXPECTED_PREFERENCES);
});

test('version 1 of the backup file opens', () => {
  expect(readBackup(JSON.stringify(backupV1))).toMatchObject({
    dataset: EXPECTED_ROWS,
    preferences: EXPECTED_PREFERENCES,
  });
});

test('a file with only the specified fields takes each team and level from the roster', () => {
  const scores = backupV1.scores.map(({ teamId, levelId, ...score }) => score);
  const meets = backupV1.meets.map(({ topN, ...meet }) => meet);

  expect(readBackup(JSON.stringify({ ...backupV1, scores, meets })).dataset).toMatchObject({
    meets: [{ topN: 3 }],
    entries: [{ teamId: 'northgate-varsity', levelId: 'level-8' }, { deleted: true }],
  });
});

test.each([
  ['a null score', { scores: [null] }, 'fileErrors.invalidField'],
  ['no gymnasts', { gymnasts: undefined }, 'fileErrors.invalidSection'],
  ['a score of an unknown gymnast', { gymnasts: [] }, 'fileErrors.brokenReference'],
])('a version 1 file with %s is refused', (_description, sections, expectedKey) => {
  expect(() => readBackup(JSON.stringify({ ...backupV1, ...sections }))).toThrow(expectedKey);
});

describe('a device that ran 1.0.0, with a late entry, a sync, a password and a restore point', () => {
  const createDevice = () => createFixtureServices(deviceV1);

  /** In the form of `deviceV1.results`, which is what 1.0.0 showed. */
  const listResults = (store) =>
    selectMeets(store.getState()).flatMap((meet) =>
      selectMeetSheet(store.getState(), meet.id).scoredEntries.map(
        ({ gymnast, teamId, levelId, allAround }) =>
          [
            meet.name,
            formatGymnastName(gymnast),
            teamId,
            levelId,
            allAround.total,
            allAround.isPartial,
          ].join(),
      ),
    );

  async function upgradeAndRelaunch() {
    const services = createDevice();
    await waitForWrites(await loadStore(services));
    return { services, store: await loadStore(services) };
  }

  test('shows the same results', async () => {
    expect(listResults((await upgradeAndRelaunch()).store)).toEqual(deviceV1.results);
  });

  test('keeps its password', async () => {
    const { store } = await upgradeAndRelaunch();

    await store.dispatch(verifyPassword(SAMPLE_PIN));

    expect(selectSettings(store.getState()).passwordEnabled).toBe(true);
  });

  test('keeps no document of version 1', async () => {
    const { services } = await upgradeAndRelaunch();

    expect((await services.storage.getAllKeys()).filter((key) => key in deviceV1.storage)).toEqual([
      'chalkbook/main/index',
    ]);
  });

  test('can go back to its restore point', async () => {
    const { store } = await upgradeAndRelaunch();
    const [point] = await store.dispatch(listRestorePoints());

    await store.dispatch(restoreBackup(await store.dispatch(readRestorePoint(point))));

    expect(listResults(store)).toContain('Opener,Nora Brandt,ridgeview-varsity,level-7,27000,true');
  });

  test('has a backup that restores to the same results', async () => {
    const { store } = await createSeededStore(readBackup(deviceV1.backup).dataset);

    expect(listResults(store)).toEqual(deviceV1.results);
  });

  test('sees no change in a sync with its own backup, which is migrated separately', async () => {
    const { store, services } = await upgradeAndRelaunch();
    services.behavior.pickedFile = { content: deviceV1.backup };

    expect(await store.dispatch(pickSyncFile())).toMatchObject({
      added: [],
      changed: [],
      removals: [],
      conflicts: [],
    });
  });

  test('opens on a full disk, and leaves the old documents as they are', async () => {
    const services = createDevice();
    services.storage.faults.diskFull = true;
    const store = await loadStore(services);

    expect([await waitForWrites(store), listResults(store)]).toEqual([false, deviceV1.results]);
    expect(Object.fromEntries(services.storage.listEntries())).toEqual(deviceV1.storage);
  });

  test('opens after a kill between any two writes of the migration', async () => {
    const outcomes = new Set();
    for (let writeCount = 0; writeCount <= 40; writeCount += 1) {
      const services = createDevice();
      services.storage.faults.writesUntilKill = writeCount;
      outcomes.add(await waitForWrites(await loadStore(services)));

      const store = await loadStore(
        createFakeServices(createFakeStorage(services.storage.listEntries())),
      );
      expect(listResults(store)).toEqual(deviceV1.results);
    }
    expect([...outcomes]).toEqual([false, true]);
  });
});
