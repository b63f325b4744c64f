import { loadStore } from '../../dev/loadStore';
import { readBackup } from '../../src/domain';
import { selectDataset, selectSettings } from '../../src/redux';
import backupV1 from '../fixtures/backup-v1.json';
import storageV1 from '../fixtures/storage-v1.json';
import { createFakeServices } from '../support/fakeServices';
import { createFakeStorage } from '../support/fakeStorage';

// The fixtures are what release 1.0.0 wrote. Never edit them: add a pair for each new version.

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
    { eventId: 'event-f-vault', value: 8075, levelId: 'level-7', deleted: false },
    { eventId: 'tumbling', value: 0, deleted: false },
    { eventId: 'event-m-floor', value: 14566, deleted: true },
  ],
};
const EXPECTED_PREFERENCES = { themeId: 'arena', language: 'es', randomIntervalMin: 90 };

test('version 1 of the stored state opens', async () => {
  const store = await loadStore(createFakeServices(createFakeStorage(Object.entries(storageV1))));
  expect(selectDataset(store.getState())).toMatchObject(EXPECTED_ROWS);
  expect(selectSettings(store.getState())).toMatchObject(EXPECTED_PREFERENCES);
});

test('version 1 of the backup file opens', () => {
  expect(readBackup(Buffer.from(JSON.stringify(backupV1)))).toMatchObject({
    dataset: EXPECTED_ROWS,
    preferences: EXPECTED_PREFERENCES,
  });
});
