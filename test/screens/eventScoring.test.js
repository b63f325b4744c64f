import { screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  blurInput,
  getFocusedLabel,
  launchApp,
  openMeet,
  pressButton,
  pressControl,
  setAppState,
  typeText,
} from '../support/renderApp';
import { loadStoredValues } from '../support/storeHelpers';

async function openVault(scores = { 'Maya Alvarez': [null, 9], 'Tessa Chen': [8] }) {
  const services = await launchApp(buildMeetDataset(scores));
  await openMeet();
  await pressButton(/^Vault/);
  return services;
}

test('Next moves to the following gymnast', async () => {
  await openVault();
  await pressButton('Next');
  expect(getFocusedLabel()).toBe('Tessa Chen');
});

test('Next on the last gymnast moves to the next event', async () => {
  await openVault();
  typeText('Tessa Chen', '850');
  await pressButton('Next event');
  expect(screen.getByRole('heading', { name: 'Uneven Bars' })).toBeOnTheScreen();
});

test('an overwritten score shows its old value', async () => {
  await openVault();
  typeText('Tessa Chen', '955');
  await blurInput('Tessa Chen');
  expect(screen.getByText('Was 8.000')).toBeOnTheScreen();
});

test('a keystroke updates her All Around and the team total', async () => {
  await openVault();
  typeText('Maya Alvarez', '925');
  expect(screen.getByText('All Around 18.250 · partial')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /Top 3/ })).toHaveTextContent(/17\.250$/);
});

test.each([
  ['the field is left', () => blurInput('Maya Alvarez')],
  ['the screen is left', () => pressButton('Back')],
  ['the event is switched', () => pressControl('tab', 'Beam')],
  ['the app goes to the background', () => setAppState('background')],
])('a score is saved when %s', async (_description, performAction) => {
  const services = await openVault();
  typeText('Maya Alvarez', '925');
  await performAction();
  expect(await loadStoredValues(services)).toEqual([9000, 9250, 8000]);
});

test('the tick appears only once the score is stored', async () => {
  const services = await openVault({ 'Maya Alvarez': [] });
  services.storage.faults.diskFull = true;
  typeText('Maya Alvarez', '925');
  await blurInput('Maya Alvarez');
  expect(screen.queryByLabelText('Saved')).not.toBeOnTheScreen();
  expect(screen.getByText('Could not save file; free some space.')).toBeOnTheScreen();

  services.storage.faults.diskFull = false;
  await advanceTime(3000);
  expect(screen.getByLabelText('Saved')).toBeOnTheScreen();
});

test.each([
  ['Next', () => pressButton('Next')],
  ['switching the event', () => pressControl('tab', 'Beam')],
])('an invalid score blocks %s', async (_description, performAction) => {
  await openVault();
  typeText('Maya Alvarez', '91');
  await performAction();
  expect(screen.getByText('Score must be 0–20')).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Maya Alvarez');
});

test('leaving with an invalid score asks first', async () => {
  await openVault();
  typeText('Tessa Chen', '91');
  await pressButton('Back');
  expect(screen.getByText('A score needs fixing')).toBeOnTheScreen();
});

test.each([10, 1000])(
  'a keystroke re-renders only its own row among %i gymnasts',
  async (gymnastCount) => {
    await openVault(
      Object.fromEntries(
        Array.from({ length: gymnastCount }, (_, index) => [`Gymnast ${index}`, []]),
      ),
    );
    // React creates a new props object for every element that re-renders.
    const listProps = () =>
      [screen.UNSAFE_getAllByType(FlatList).at(-1), ...screen.getAllByLabelText(/^Gymnast/)].map(
        ({ props }) => props,
      );
    typeText('Gymnast 2', '9');
    const previousProps = listProps();
    typeText('Gymnast 2', '9.5');
    expect(
      listProps()
        .filter((props) => !previousProps.includes(props))
        .map((props) => props['aria-label']),
    ).toEqual(['Gymnast 2']);
  },
);
