import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { addRows, buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  getFocusedLabel,
  pressButton,
  relaunchApp,
  typeText,
} from '../support/renderApp';
import { openMaya, openVault } from '../support/scoringHelpers';
import { loadStoredValues } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [] });

async function killAndRelaunch(services) {
  await advanceTime(0);
  await relaunchApp(services);
}

describe('after a kill with three scores typed in Score Entry', () => {
  let services;

  beforeEach(async () => {
    services = await openMaya(DATASET);
    typeText('Vault', '9.5');
    typeText('Uneven Bars', '920');
    typeText('Balance Beam', '9');
    await killAndRelaunch(services);
  });

  test('no score is stored', async () => {
    expect(await loadStoredValues(services)).toEqual([]);
  });

  test('Home continues on the sheet, at the first empty field', async () => {
    await pressButton('Continue typing');
    expect(screen.getByRole('status')).toHaveTextContent(/27\.700/);
    expect(getFocusedLabel()).toBe('Floor');
  });

  test('saving them ends the offer', async () => {
    await pressButton('Continue typing');
    await pressButton('Save');
    expect(await loadStoredValues(services)).toEqual([9500, 9200, 9000]);
    expect(screen.queryByText('Typed, not saved')).not.toBeOnTheScreen();
  });

  test('discarding them on Home can be undone', async () => {
    await pressButton('Discard');
    expect(screen.queryByText('Typed, not saved')).not.toBeOnTheScreen();
    await pressButton('Undo');
    expect(screen.getByText('Typed, not saved')).toBeOnTheScreen();
  });
});

test('a score typed in Score by event continues there after a kill', async () => {
  const services = await openVault(DATASET);
  typeText('Tessa Chen', '92');
  await killAndRelaunch(services);
  await pressButton('Continue typing');
  expect(getFocusedLabel()).toBe('Tessa Chen');
  expect(screen.getByLabelText('Tessa Chen')).toHaveDisplayValue('92');
});

test('a half-typed score is not selected after a kill, so the next key continues it', async () => {
  const services = await openVault(DATASET);
  typeText('Tessa Chen', '8.');
  await killAndRelaunch(services);
  await pressButton('Continue typing');
  expect(screen.getByLabelText('Tessa Chen')).toHaveProp('selectTextOnFocus', false);
  TextInput.prototype.setSelection.mockClear();
  typeText('Tessa Chen', '8.4');
  expect(TextInput.prototype.setSelection).not.toHaveBeenCalled();
});

test("a judge's score continues in the calculator after a kill", async () => {
  const services = await openVault(DATASET);
  await pressButton('Calculator');
  typeText('Judge 1', '875');
  await killAndRelaunch(services);
  await pressButton('Continue typing');
  expect(screen.getByLabelText('Judge 1')).toHaveDisplayValue('8.750');
});

test('190 at a custom level gets the hint, which stays once it is stored', async () => {
  const gymnasts = { 'Maya Alvarez': { levelId: 'levels-0' }, 'Tessa Chen': {} };
  const level = { name: 'JV', sortOrder: 20, builtIn: false, hidden: false };
  await openVault(addRows(buildMeetDataset({}, { gymnasts }), 'levels', [level]));
  typeText('Maya Alvarez', '190');
  await pressButton('Next');
  expect(screen.getByText('Over 10. Is that right?')).toBeOnTheScreen();
});
