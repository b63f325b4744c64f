import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import { getFocusedLabel, pressButton, typeText } from '../support/renderApp';
import { listScoreLabels, openVault } from '../support/scoringHelpers';

const ENTRIES = {
  'Maya Alvarez': { number: '101', division: 'Junior A' },
  'Tessa Chen': {},
  'Zoe Dubois': { number: '20' },
};
const GYMNASTS = { 'Zoe Dubois': { school: 'Westfield' } };

describe('Score by event in a hosted meet', () => {
  beforeEach(() =>
    openVault(buildDataset({ gymnasts: GYMNASTS, meets: [{ isHosted: true, entries: ENTRIES }] })),
  );

  test('lists gymnasts by number across teams', () => {
    expect(listScoreLabels()).toEqual(['#20 Zoe Dubois', '#101 Maya Alvarez', 'Tessa Chen']);
  });

  test('shows her division and team', () => {
    expect(screen.getByText('Junior A · Northgate Varsity')).toBeOnTheScreen();
  });

  test('finds a gymnast by her number', async () => {
    typeText('Find by number', '101');
    await pressButton('Next');
    expect(getFocusedLabel()).toBe('#101 Maya Alvarez');
  });

  test('returns to the number field after a gymnast who was found by it', async () => {
    typeText('Find by number', '101');
    await pressButton('Next');
    typeText('#101 Maya Alvarez', '925');
    await pressButton('Next');
    expect(getFocusedLabel()).toBe('Find by number');
  });

  test('stays on an unknown number', async () => {
    typeText('Find by number', '10');
    await pressButton('Next');
    expect(screen.getByText('No number 10 on this list')).toBeOnTheScreen();
  });
});

test('an ordinary meet shows no numbers', async () => {
  await openVault(buildDataset({ gymnasts: GYMNASTS, meets: [{ entries: ENTRIES }] }));
  expect(listScoreLabels()).toEqual(['Maya Alvarez', 'Tessa Chen', 'Zoe Dubois']);
  expect(screen.queryByLabelText('Find by number')).not.toBeOnTheScreen();
});
