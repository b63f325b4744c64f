import { screen } from '@testing-library/react-native';
import { buildMeetDataset } from '../support/buildDataset';
import { getFocusedLabel, pressButton, pressControl, typeText } from '../support/renderApp';
import { openMaya, openVault } from '../support/scoringHelpers';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const DATASET = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [] });

async function calculateAverage() {
  await pressButton('Calculator');
  typeText('Judge 1', '875');
  typeText('Judge 2', '8.8');
  typeText('Deduction', '.1');
}

test('in Score Entry the result is a draft until Save', async () => {
  const services = await openMaya(DATASET);
  await calculateAverage();
  await pressButton('Use 8.675');
  expect(await loadStoredValues(services)).toEqual([]);
  await pressButton('Save');
  expect((await loadStoredDataset(services)).scores).toMatchObject([
    { value: 8675, calculation: { mode: 'average', inputs: [8750, 8800], deduction: 100 } },
  ]);
});

test('Score Entry follows Use & next to the last event', async () => {
  await openMaya(DATASET);
  await calculateAverage();
  await pressButton('Use & next');
  await pressButton('Back');
  await pressButton('Next field');
  expect(getFocusedLabel()).toBe('Balance Beam');
});

describe('in Score by event', () => {
  let services;

  beforeEach(async () => {
    services = await openVault(DATASET);
    await calculateAverage();
  });

  test('Use & next stores the score and opens the next gymnast', async () => {
    await pressButton('Use & next');
    expect(await loadStoredValues(services)).toEqual([8675]);
    expect(screen.getByRole('heading', { name: 'Tessa Chen' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Judge 1')).toHaveDisplayValue('');
  });

  test('the list follows Use & next to the last gymnast', async () => {
    await pressButton('Use & next');
    await pressButton('Back');
    await pressButton('Calculator');
    expect(screen.getByRole('heading', { name: 'Tessa Chen' })).toBeOnTheScreen();
  });

  test("the row shows the judges' scores", async () => {
    await pressButton('Use 8.675');
    expect(screen.getByText('Judges 8.750, 8.800 − 0.100')).toBeOnTheScreen();
  });

  test('reopening shows the stored inputs', async () => {
    await pressButton('Use 8.675');
    await pressButton('Calculator');
    expect(screen.getByLabelText('Judge 2')).toHaveDisplayValue('8.800');
  });

  test('typing over the score drops the inputs, even if its value stays', async () => {
    await pressButton('Use 8.675');
    typeText('Maya Alvarez', '8675');
    await pressButton('Next');
    expect((await loadStoredDataset(services)).scores[0]).not.toHaveProperty('calculation');
  });

  test('a blank judge gives no result, and Next focuses her field', async () => {
    typeText('Judge 2', '');
    await pressButton('Next');
    expect(getFocusedLabel()).toBe('Judge 2');
  });

  test('leaving asks before it discards the inputs', async () => {
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the next gymnast gets the same number of judges', async () => {
    await pressButton('Add a judge');
    typeText('Judge 3', '8.85');
    await pressButton('Use & next');
    expect(screen.getByLabelText('Judge 3')).toHaveDisplayValue('');
  });

  test('the next gymnast gets the same mode', async () => {
    await pressControl('radio', 'D + E');
    typeText('Difficulty', '5.4');
    typeText('Execution', '8166');
    await pressButton('Use & next');
    expect(screen.getByLabelText('Difficulty')).toHaveDisplayValue('');
  });
});
