import { screen } from '@testing-library/react-native';
import { deleteRow, editEntry, saveForm, shareMeetFile, updateFields } from '../../src/redux';
import {
  BARS_ID,
  buildMeetDataset,
  MAYA_ID,
  MEET_ID,
  patchDataset,
  toBackupText,
  VAULT_ID,
} from '../support/buildDataset';
import {
  launchApp,
  openMeet,
  openTab,
  pickFile,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { createSeededStore, loadStoredDataset, loadStoredValues } from '../support/storeHelpers';
import { exportFile } from '../support/syncDevices';

const DATASET = patchDataset(buildMeetDataset({ 'Maya Alvarez': [9.25] }), 'gymnasts', MAYA_ID, {
  birthYear: 2012,
});

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
});

/** The file of another device that started with the same data and then dispatched `actions`. */
async function buildOtherFile(actions, shareThunk) {
  const device = await createSeededStore(DATASET);
  actions.forEach(device.store.dispatch);
  return exportFile(device, shareThunk);
}

async function previewText(text) {
  await openTab('Settings');
  await pressButton(/^Sync/);
  await pickFile(services, text);
}

const previewActions = async (actions) => previewText(await buildOtherFile(actions));

describe('a corrected score', () => {
  beforeEach(() => previewActions([editEntry(MEET_ID, MAYA_ID, { values: { [VAULT_ID]: 9300 } })]));

  test('is shown with its old and new value', () => {
    expect(screen.getByText('Score: 9.250 → 9.300')).toBeOnTheScreen();
  });

  test('can be undone through Restore once applied', async () => {
    await pressButton('Sync');
    await pressButton(/^Restore/);
    await pressButton(/^Before a sync/);
    await pressButton('Restore');

    expect(await loadStoredValues(services)).toEqual([9250]);
  });

  test('is not stored when cancelled', async () => {
    await pressButton('Cancel');

    expect(await loadStoredValues(services)).toEqual([9250]);
  });

  test('is refused on a full disk', async () => {
    services.storage.faults.diskFull = true;

    await pressButton('Sync');

    expect(
      screen.getByRole('heading', { name: 'Could not save file; free some space.' }),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['gymnasts', MAYA_ID, { levelId: 'level-8' }, 'Level: Level 7 → Level 8'],
  ['gymnasts', MAYA_ID, { birthYear: null }, 'Birth year: 2012 → –'],
  ['meets', MEET_ID, { teamIds: [] }, 'Teams: − Northgate Varsity'],
  ['meets', MEET_ID, { isHosted: true }, 'Hosted: No → Yes'],
])('an edit in %s of %s to %j is shown as "%s"', async (tableName, id, fields, expectedText) => {
  await previewActions([updateFields(tableName, id, fields)]);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('a score that the other device entered later', () => {
  beforeEach(() =>
    previewText(
      toBackupText(
        buildMeetDataset({ 'Maya Alvarez': [8.5] }, { idPrefix: 'x-', timestamp: 2000 }),
      ),
    ),
  );

  test('is chosen', () => {
    expect(screen.getByRole('radio', { name: 'Theirs 8.500' })).toBeChecked();
  });

  test('can be overruled', async () => {
    await pressControl('radio', 'Mine 9.250');
    await pressButton('Sync');

    expect(await loadStoredValues(services)).toEqual([9250]);
  });
});

describe('a gymnast that the other device deleted', () => {
  beforeEach(() => previewActions([deleteRow('gymnasts', MAYA_ID)]));

  test('is listed with her scores', () => {
    expect(screen.getByText('With 1 score')).toBeOnTheScreen();
  });

  test('can be kept', async () => {
    await pressButton('Keep, Maya Alvarez');
    await pressButton('Sync');

    expect(await loadStoredValues(services)).toEqual([9250]);
  });
});

test('a namesake born in another year can be renamed', async () => {
  const namesake = {
    firstName: 'Maya',
    lastName: 'Alvarez',
    teamId: 'northgate-varsity',
    gender: 'F',
    levelId: 'level-2',
    birthYear: '2018',
  };
  await previewActions([saveForm('gymnasts', namesake)]);

  await pressButton(/^Change name, Born 2018/);
  typeText('First name', 'Maya Jo');
  await pressButton('Save');
  await pressButton('Sync');

  expect((await loadStoredDataset(services)).gymnasts).toMatchObject([
    { firstName: 'Maya' },
    { firstName: 'Maya Jo' },
  ]);
});

describe('the meet’s menu', () => {
  beforeEach(() => openMeet());

  test('sends the meet', async () => {
    await selectMenuItem('Winter Classic', 'Send this meet');

    expect(services.calls.sharedFiles).toMatchObject([
      {
        name: 'Winter-Classic-2027-01-09-1200.json',
        text: expect.stringContaining('"format":"gsk-meet"'),
      },
    ]);
  });

  test('merges a file in three taps and returns to the meet', async () => {
    const content = await buildOtherFile(
      [editEntry(MEET_ID, MAYA_ID, { values: { [BARS_ID]: 9000 } })],
      shareMeetFile(MEET_ID),
    );
    services.behavior.pickedFile = { content };

    await selectMenuItem('Winter Classic', 'Merge scores from a file');
    await pressButton('Sync');

    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/18\.250/);
  });
});

test('a file that is large enough to report its progress reaches the preview', async () => {
  const text = await buildOtherFile([deleteRow('gymnasts', MAYA_ID)]);

  await previewText(text.padEnd(2 * 1024 * 1024));

  expect(await screen.findByText('Will be removed')).toBeOnTheScreen();
});
