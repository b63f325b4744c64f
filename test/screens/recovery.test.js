import { screen } from '@testing-library/react-native';
import { SAMPLE_PIN } from '../../dev/sample/samplePins';
import { buildDataset, buildMeetDataset, toBackupText } from '../support/buildDataset';
import {
  enablePassword,
  launchApp,
  pressButton,
  relaunchApp,
  submitPassword,
} from '../support/renderApp';
import { damageDocument, loadStoredValues } from '../support/storeHelpers';

const DATASET = buildDataset({
  meets: [
    { scores: { 'Maya Alvarez': [9.25] } },
    { name: 'Opener', date: '2026-10-01', scores: { 'Maya Alvarez': [8] } },
  ],
});

let services;

beforeEach(async () => {
  services = await launchApp(DATASET);
});

describe('when nothing can be read', () => {
  async function relaunchWithReadError() {
    services.storage.faults.readError = true;
    await relaunchApp(services);
    services.storage.faults.readError = false;
  }

  async function restoreOtherFile() {
    services.behavior.pickedFile = {
      content: toBackupText(buildMeetDataset({ 'Tessa Chen': [7] })),
    };
    await pressButton('Restore a backup');
    await pressButton('Restore');
  }

  test('Retry loads the untouched data', async () => {
    await relaunchWithReadError();

    await pressButton('Retry');

    expect(screen.getByText('Opener')).toBeOnTheScreen();
  });

  test('there is no offer to continue', async () => {
    await relaunchWithReadError();

    expect(screen.queryByText('Continue with the rest')).not.toBeOnTheScreen();
  });

  test('Restore opens the app with the backup’s data', async () => {
    await relaunchWithReadError();

    await restoreOtherFile();

    expect([await loadStoredValues(services), screen.queryByText('Retry')]).toEqual([[7000], null]);
  });

  test('the password is asked for first, and is still on after a restore', async () => {
    await enablePassword(SAMPLE_PIN);
    await relaunchWithReadError();
    expect(screen.queryByText('Restore a backup')).not.toBeOnTheScreen();
    await submitPassword(SAMPLE_PIN);
    await restoreOtherFile();

    await relaunchApp(services);

    expect(screen.getByText('Enter your password')).toBeOnTheScreen();
  });
});

describe('when one meet’s scores are damaged', () => {
  beforeEach(async () => {
    await damageDocument(services, 'meet/opener');
    await relaunchApp(services);
  });

  test('it is named', () => {
    expect(screen.getByText(/^Unreadable: Scores of Opener\./)).toBeOnTheScreen();
  });

  test('the user can continue with the rest', async () => {
    await pressButton('Continue with the rest');
    await pressButton('Continue');

    expect(await loadStoredValues(services)).toEqual([9250]);
  });

  test('the user can go back to the automatic restore point', async () => {
    await pressButton(/^Daily copy/);
    await pressButton('Restore');

    expect(await loadStoredValues(services)).toEqual([9250, 8000]);
  });
});
