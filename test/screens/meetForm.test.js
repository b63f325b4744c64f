import { screen } from '@testing-library/react-native';
import { buildMeetDataset } from '../support/buildDataset';
import {
  launchApp,
  openMeet,
  pressButton,
  pressControl,
  selectMenuItem,
  toggleSwitch,
} from '../support/renderApp';

const DATASET = buildMeetDataset(
  { 'Maya Alvarez': [9, 9, 9], 'Ann Lee': [8, 8, 8] },
  { gymnasts: { 'Ann Lee': { levelId: 'level-4' } } },
);

beforeEach(async () => {
  await launchApp(DATASET);
  await openMeet();
  await selectMenuItem('Winter Classic', 'Edit');
});

test('the rarer options are folded away', () => {
  expect(screen.queryByText(/Rank all levels together|I’m hosting/)).not.toBeOnTheScreen();
});

test('a top N chosen on the form is the next meet’s default', async () => {
  await pressButton('Count more scores');
  await pressButton('Save');
  await pressButton('Back');

  await pressButton('New Meet');

  expect(screen.getByRole('status')).toHaveTextContent('4');
});

describe('unfolded', () => {
  beforeEach(() => pressButton('Hosting, places and events'));

  test('hosting adds the Awards tile to the meet', async () => {
    await toggleSwitch('I’m hosting this meet');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Awards' })).toBeOnTheScreen();
  });

  test('an event with scores cannot be unticked', () => {
    expect(screen.getByRole('checkbox', { name: /^Vault/ })).toBeDisabled();
  });

  test('unticking an event that was not contested makes the All Arounds full', async () => {
    await pressControl('checkbox', 'Floor');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/27\.000$/);
  });

  test('"Rank all levels together" changes the report', async () => {
    await toggleSwitch('Rank all levels together');
    await pressButton('Save');
    await pressButton('Meet Report');

    expect(screen.getByText('Women · All levels ranked together')).toBeOnTheScreen();
  });
});
