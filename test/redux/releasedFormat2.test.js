import { loadStore } from '../../dev/loadStore';
import { OTHER_PIN, SAMPLE_PIN } from '../../dev/sample/samplePins';
import { readBackup, TABLE_NAMES } from '../../src/domain';
import { selectEntry, selectSettings, selectTeamStandings, verifyPassword } from '../../src/redux';
import backupV2 from '../fixtures/backup-v2.json';
import journalDeviceV2 from '../fixtures/device-v2-journal.json';
import deviceV2 from '../fixtures/device-v2.json';
import meetV2 from '../fixtures/meet-v2.json';
import { MAYA_ID, MEET_ID, VAULT_ID } from '../support/buildDataset';
import { createFixtureServices, createSeededStore } from '../support/storeHelpers';
import { exportFile, mergeFile, restoreLatestPoint } from '../support/syncDevices';

// Never edit the fixtures: add a set for each new version.

async function openFixture(fixture) {
  const services = createFixtureServices(fixture);
  return { services, store: await loadStore(services) };
}

const openStoredState = () => openFixture(deviceV2);

const openBackup = () => createSeededStore(readBackup(JSON.stringify(backupV2)).dataset);

async function openMeetFile() {
  const device = await createSeededStore();
  await mergeFile(device, JSON.stringify(meetV2));
  return device;
}

test('the backup fixture has a row in every table', () => {
  expect(TABLE_NAMES.filter((tableName) => backupV2[tableName].length === 0)).toEqual([]);
});

describe.each([
  ['stored state', openStoredState, backupV2],
  // Maya's current vault score is only in the journal.
  ['stored state with a journal', () => openFixture(journalDeviceV2), backupV2],
  ['backup file', openBackup, backupV2],
  ['meet file', openMeetFile, meetV2],
])('version 2 of the %s', (_description, openDevice, expectedFile) => {
  test('gives the same entry', async () => {
    const { store } = await openDevice();

    expect(selectEntry(store.getState(), MEET_ID, MAYA_ID)).toMatchObject({
      levelId: 'level-7',
      division: 'Junior A',
      allAround: { total: 36250, isPartial: false },
    });
  });

  test('gives the same team totals', async () => {
    const { store } = await openDevice();

    const teams = selectTeamStandings(store.getState(), MEET_ID).flatMap(
      (standings) => standings.teams,
    );

    expect(Object.fromEntries(teams.map((team) => [team.teamId, team.total]))).toEqual({
      'northgate-varsity': 44250,
      'ridgeview-varsity': 36000,
    });
  });

  test('keeps every field of every row', async () => {
    const backup = JSON.parse(await exportFile(await openDevice()));

    for (const tableName of TABLE_NAMES) {
      expect(backup[tableName]).toEqual(expect.arrayContaining(expectedFile[tableName]));
    }
  });
});

describe('a device that ran 1.1.0', () => {
  test('keeps its preferences', async () => {
    const { store } = await openStoredState();

    expect(selectSettings(store.getState())).toMatchObject({
      language: 'es',
      themeId: 'arena',
      seasonStartMonth: 9,
    });
  });

  test('accepts only its password', async () => {
    const { store } = await openStoredState();

    await expect(store.dispatch(verifyPassword(OTHER_PIN))).rejects.toThrow('password.incorrect');
    await expect(store.dispatch(verifyPassword(SAMPLE_PIN))).resolves.toBeUndefined();
  });

  test('can go back to its restore point', async () => {
    const device = await openStoredState();

    await restoreLatestPoint(device);

    expect(selectEntry(device.store.getState(), MEET_ID, MAYA_ID).values[VAULT_ID]).toBe(9100);
  });
});
