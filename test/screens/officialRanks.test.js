import { screen } from '@testing-library/react-native';
import { buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  pressButton,
  relaunchApp,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { openMaya, openMayaFromHome } from '../support/scoringHelpers';
import { loadStoredDataset } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [9.5] });

test('a sheet has no rank field until one is asked for', async () => {
  await openMaya(DATASET);
  expect(screen.queryByLabelText('Vault place')).not.toBeOnTheScreen();
});

describe('after Add places', () => {
  let services;

  beforeEach(async () => {
    services = await openMaya(DATASET);
    await pressButton('Add places');
  });

  test('Save stores the ranks of an event and the All Around', async () => {
    typeText('Vault place', '4');
    typeText('All Around place', '2');
    await pressButton('Save');
    expect(await loadStoredDataset(services)).toMatchObject({
      scores: [{ value: 9500, officialRank: { position: 4, isTied: false } }],
      entries: [{ officialRank: { position: 2, isTied: false } }],
    });
  });

  test('Tie toggles the mark', async () => {
    typeText('Vault place', '7');
    await pressButton('Tie');
    expect(screen.getByLabelText('Vault place')).toHaveDisplayValue('7T');
    await pressButton('Tie');
    expect(screen.getByLabelText('Vault place')).toHaveDisplayValue('7');
  });

  test('a rank without a score blocks Save', async () => {
    typeText('Floor place', '3');
    await pressButton('Save');
    expect(screen.getByText('A place needs a score')).toBeOnTheScreen();
  });

  test('a typed rank survives a kill', async () => {
    typeText('Vault place', '3');
    await advanceTime(0);
    await relaunchApp(services);
    await pressButton('Continue typing');
    expect(screen.getByLabelText('Vault place')).toHaveDisplayValue('3');
  });

  test('the fields still show after a relaunch', async () => {
    await relaunchApp(services);
    await openMayaFromHome();
    expect(screen.getByLabelText('Vault place')).toBeOnTheScreen();
  });

  test('Hide places removes the fields', async () => {
    await selectMenuItem('Maya Alvarez', 'Hide places');
    expect(screen.queryByLabelText('Vault place')).not.toBeOnTheScreen();
  });
});
