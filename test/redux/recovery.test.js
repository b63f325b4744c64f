import { loadStore } from '../../dev/loadStore';
import { SAMPLE_PIN } from '../../dev/sample/samplePins';
import { countUserRows, formatGymnastName } from '../../src/domain';
import {
  continueWithReadableData,
  listRestorePoints,
  refreshAutomaticPoint,
  selectDamage,
  selectLoadStatus,
  selectSettings,
  setPassword,
} from '../../src/redux';
import { buildMeetDataset, toBackupText } from '../support/buildDataset';
import { createSeededStore, damageDocument, loadStoredValues } from '../support/storeHelpers';
import {
  exportFile,
  getDataset,
  listLiveDeviceRows,
  mergeFile,
  previewFile,
} from '../support/syncDevices';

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

test('the automatic restore point from before the damage outlasts the next refresh', async () => {
  const { store, services } = await createSeededStore(DATASET);
  await store.dispatch(refreshAutomaticPoint());
  await damageDocument(services, 'meet/');
  const recoveredStore = await loadStore(services);
  await recoveredStore.dispatch(continueWithReadableData());

  await recoveredStore.dispatch(refreshAutomaticPoint());

  expect(await recoveredStore.dispatch(listRestorePoints())).toContainEqual(
    expect.objectContaining({
      reason: 'recovery',
      rowCounts: expect.objectContaining({ scores: 3 }),
    }),
  );
});
