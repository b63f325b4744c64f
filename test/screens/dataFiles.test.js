import { fireEvent, screen } from '@testing-library/react-native';
import { buildMeetDataset, patchDataset, toBackupText } from '../support/buildDataset';
import { launchApp, openTab, pickFile, pressButton, relaunchApp } from '../support/renderApp';
import { loadStoredValues } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.25] });
const OTHER_FILE = toBackupText(buildMeetDataset({ 'Tessa Chen': [7, 8] }, { idPrefix: 'b-' }));

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openTab('Settings');
});

test('Settings shows when the last backup was made', async () => {
  await pressButton(/^Backup/);
  expect(screen.getByText(/^Last backup Jan 9, 2027/)).toBeOnTheScreen();
});

describe.each([/^Restore/, /^Sync/, /^Import from the free edition/])('%s', (rowName) => {
  beforeEach(() => pressButton(rowName));

  test('rejects a file that is not a backup', async () => {
    await pickFile(services, 'school,team');
    expect(screen.getByRole('alert')).toHaveTextContent(/This file is not a recognised backup\.$/);
  });

  test('is silent when the picker is cancelled', async () => {
    await pressButton('Choose file');
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

test('a double tap opens one picker', async () => {
  await pressButton(/^Restore/);
  fireEvent.press(screen.getByRole('button', { name: 'Choose file' }));
  await pressButton('Choose file');
  expect(services.calls.pickCount).toBe(1);
});

describe('Restore', () => {
  beforeEach(async () => {
    await pressButton(/^Restore/);
    await pickFile(services, OTHER_FILE);
  });

  test('says what the file holds and what it replaces', () => {
    expect(screen.getByText('1 school, 1 team, 1 gymnast, 1 meet, 2 scores')).toBeOnTheScreen();
    expect(screen.getByText(/1 meet, 1 score\. A copy is kept/)).toBeOnTheScreen();
  });

  test('can go back to the data that it replaced', async () => {
    await pressButton('Restore');
    expect(await loadStoredValues(services)).toEqual([7000, 8000]);
    await pressButton(/^Restore/);
    await pressButton(/^Replaced Jan 9/);
    await pressButton('Restore');
    expect(await loadStoredValues(services)).toEqual([9250]);
  });
});

describe('the Sync preview', () => {
  beforeEach(async () => {
    await pressButton(/^Sync/);
    await pickFile(
      services,
      toBackupText(
        patchDataset(DATASET, 'scores', DATASET.scores[0].id, { value: 9300, updatedAt: 2000 }),
      ),
    );
  });

  test('shows a score’s old and new value', () => {
    expect(screen.getAllByText(/^9\./).map((text) => text.props.children)).toEqual([
      '9.250',
      '9.300',
    ]);
  });

  test('can be undone through Restore once applied', async () => {
    await pressButton('Sync');
    await pressButton(/^Restore/);
    await pressButton(/^Replaced Jan 9/);
    await pressButton('Restore');
    expect(await loadStoredValues(services)).toEqual([9250]);
  });

  test('changes nothing when cancelled', async () => {
    await pressButton('Cancel');
    expect(await loadStoredValues(services)).toEqual([9250]);
  });
});

test('the free edition’s scores are added to the existing ones', async () => {
  const file = {
    format: 'gsk-free-backup',
    version: 1,
    gymnasts: [{ id: 1, firstName: 'Ann', lastName: 'Lee', gender: 'F', level: 'Level 3' }],
    meets: [{ id: 1, name: 'Opener', date: '2025-10-01' }],
    scores: [{ meetId: 1, gymnastId: 1, event: 'Floor', value: 8.5 }],
  };
  await pressButton(/^Import from the free edition/);
  await pickFile(services, JSON.stringify(file));
  await pressButton('Import');
  expect(await loadStoredValues(services)).toEqual([9250, 8500]);
});

describe('the recovery screen', () => {
  beforeEach(async () => {
    services.storage.faults.readError = true;
    await relaunchApp(services);
    services.storage.faults.readError = false;
  });

  test('Retry loads the untouched data', async () => {
    await pressButton('Retry');
    expect(screen.getByText('1 of 4 routines scored')).toBeOnTheScreen();
  });

  test('Restore opens the app with the backup’s data', async () => {
    services.behavior.pickedFile = { content: OTHER_FILE };
    await pressButton('Restore a backup');
    await pressButton('Restore');
    expect(screen.getByText('2 of 4 routines scored')).toBeOnTheScreen();
  });
});
