import { fireEvent, screen } from '@testing-library/react-native';
import { buildMeetDataset, toBackupText } from '../support/buildDataset';
import { launchApp, openTab, pickFile, pressButton } from '../support/renderApp';
import { loadStoredValues } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.25] });
const OTHER_FILE = toBackupText(buildMeetDataset({ 'Tessa Chen': [7, 8] }, { idPrefix: 'b-' }));

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openTab('Settings');
});

test('Settings does not claim that a shared backup was saved', async () => {
  await pressButton(/^Backup/);

  expect(screen.getByText(/^Share sheet last opened Jan 9, 2027/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Last backup/)).not.toBeOnTheScreen();
});

test('Settings shows when a backup was last saved to a folder', async () => {
  await pressButton(/^Save to a folder/);

  expect(screen.getByText(/^Last backup saved Jan 9, 2027/)).toBeOnTheScreen();
});

test('a backup that cannot be written to the folder shows the error', async () => {
  services.behavior.directoryResult = 'readOnly';

  await pressButton(/^Save to a folder/);

  expect(screen.getByRole('alert')).toHaveTextContent(/Could not save file; free some space\./);
});

test('Restore says when it changes the language or theme', async () => {
  await pressButton(/^Restore/);

  await pickFile(services, OTHER_FILE.replace('"podium"', '"arena"').replace('"system"', '"es"'));

  expect(screen.getByText('Language: Español\nTheme: Arena')).toBeOnTheScreen();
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
    await pressButton(/1 meet, 1 score$/);
    await pressButton('Restore');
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
