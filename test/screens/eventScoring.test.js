import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  blurInput,
  getFocusedLabel,
  pressButton,
  pressControl,
  pressTwice,
  setAppState,
  typeText,
} from '../support/renderApp';
import { openVault } from '../support/scoringHelpers';
import { loadStoredValues } from '../support/storeHelpers';

const THREE_UNSCORED = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [], 'Zoe Dubois': [] });
const TESSA_SCORED = buildMeetDataset({
  'Maya Alvarez': [null, 9],
  'Tessa Chen': [8.025],
  'Zoe Dubois': [],
});

describe('Next', () => {
  test('skips a gymnast who has a score', async () => {
    await openVault(TESSA_SCORED);
    await pressButton('Next');
    expect(getFocusedLabel()).toBe('Zoe Dubois');
  });

  test.each([
    [300, 'Tessa Chen'],
    [400, 'Zoe Dubois'],
  ])('pressed twice in %i ms leads to %s', async (intervalMs, expectedLabel) => {
    await openVault(THREE_UNSCORED);
    typeText('Maya Alvarez', '925');
    await pressTwice('Next', intervalMs);
    expect(getFocusedLabel()).toBe(expectedLabel);
  });

  test('counts two quick taps if a key came between them', async () => {
    await openVault(THREE_UNSCORED);
    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    typeText('Tessa Chen', '9');
    await pressButton('Next');
    expect(getFocusedLabel()).toBe('Zoe Dubois');
  });
});

describe('Next on the last gymnast', () => {
  beforeEach(async () => {
    await openVault(THREE_UNSCORED);
    typeText('Zoe Dubois', '850');
    jest.spyOn(Keyboard, 'dismiss').mockClear();
    await pressButton('Next');
  });

  test('closes the keyboard and keeps the event', () => {
    expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: 'Vault' })).toBeOnTheScreen();
  });

  test('offers the next event', async () => {
    await pressButton('Next: Bars');
    expect(screen.getByRole('heading', { name: 'Uneven Bars' })).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Maya Alvarez');
  });
});

describe.each([
  ['9', 'Back', 'Tessa Chen: 8.025 changed to 9.000'],
  ['9', 'Next', 'Tessa Chen: 8.025 changed to 9.000'],
  ['', 'Back', 'Tessa Chen: 8.025 cleared'],
])('typing %j over a stored score and pressing %s', (text, buttonName, expectedNotice) => {
  test('says so and offers Undo', async () => {
    const services = await openVault(TESSA_SCORED);
    typeText('Tessa Chen', text);
    await pressButton(buttonName);
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
    await pressButton('Undo');
    expect(await loadStoredValues(services)).toEqual([9000, 8025]);
  });
});

test('a first score shows no notice', async () => {
  await openVault(THREE_UNSCORED);
  typeText('Maya Alvarez', '925');
  await pressButton('Next');
  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});

test('going to the background stores no half-typed score', async () => {
  const services = await openVault(TESSA_SCORED);
  typeText('Tessa Chen', '9');
  await setAppState('background');
  await blurInput('Tessa Chen');
  await setAppState('active');
  typeText('Tessa Chen', '92');
  await pressButton('Back');
  await pressButton('Discard');
  expect(await loadStoredValues(services)).toEqual([9000, 8025]);
});

test('a score that is being typed over shows its old value', async () => {
  await openVault(TESSA_SCORED);
  typeText('Tessa Chen', '9.5');
  expect(screen.getByText('Was 8.025')).toBeOnTheScreen();
});

test('the screen stays awake only while it is open', async () => {
  const services = await openVault(THREE_UNSCORED);
  expect(services.calls.keepAwakeTags.size).toBe(1);
  await pressButton('Back');
  expect(services.calls.keepAwakeTags.size).toBe(0);
});

test.each([
  [false, 1],
  [true, 0],
])('with diskFull %s, Next plays %i haptic ticks', async (diskFull, expectedCount) => {
  const services = await openVault(THREE_UNSCORED);
  services.storage.faults.diskFull = diskFull;
  typeText('Maya Alvarez', '925');
  await pressButton('Next');
  expect(services.calls.tickCount).toBe(expectedCount);
});

test('a full disk warns that closing the app would lose changes', async () => {
  const services = await openVault(THREE_UNSCORED);
  services.storage.faults.diskFull = true;
  typeText('Maya Alvarez', '925');
  await pressButton('Next');
  expect(screen.getByText('Closing the app now would lose your latest changes.')).toBeOnTheScreen();
});

test('a keystroke updates her All Around and the team total', async () => {
  await openVault(TESSA_SCORED);
  typeText('Maya Alvarez', '9.25');
  expect(screen.getByText('AA 18.250 · partial')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /Top 3/ })).toHaveTextContent(/17\.275$/);
});

test.each([
  ['Next is pressed', () => pressButton('Next')],
  [
    'another field is focused',
    () => act(async () => fireEvent(screen.getByLabelText('Zoe Dubois'), 'focus')),
  ],
  ['the keyboard is hidden', () => pressButton('Hide keyboard')],
  ['the screen is left', () => pressButton('Back')],
  ['the event is switched', () => pressControl('tab', 'Beam')],
])('a score is saved when %s', async (_description, performAction) => {
  const services = await openVault(TESSA_SCORED);
  typeText('Maya Alvarez', '925');
  await performAction();
  expect(await loadStoredValues(services)).toEqual([9000, 9250, 8025]);
});

test('the tick appears only once the score is stored', async () => {
  const services = await openVault(THREE_UNSCORED);
  services.storage.faults.diskFull = true;
  typeText('Maya Alvarez', '925');
  await pressButton('Next');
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
  await openVault(TESSA_SCORED);
  typeText('Maya Alvarez', '91');
  await performAction();
  expect(screen.getByText('Score must be 0–20')).toBeOnTheScreen();
  expect(getFocusedLabel()).toBe('Maya Alvarez');
});

test('leaving with an invalid score asks first', async () => {
  await openVault(TESSA_SCORED);
  typeText('Tessa Chen', '91');
  await pressButton('Back');
  expect(screen.getByText('A score needs fixing')).toBeOnTheScreen();
});

test('a long name keeps its surname on a line of its own', async () => {
  await openVault(buildMeetDataset({ 'Alexandria Montgomery-Smith': [], 'Tessa Chen': [] }));
  expect(screen.getByText('Montgomery-Smith')).toBeOnTheScreen();
});

describe('on a small phone with large text', () => {
  beforeEach(() => openVault(buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [] })));

  test('a name of average length breaks before the surname', () => {
    expect(screen.getByText('Alvarez')).toBeOnTheScreen();
  });

  test('the calculator omits the up arrow to fit both of its buttons', async () => {
    await pressButton('Calculator');
    expect(screen.queryByRole('button', { name: 'Previous field' })).toBeNull();
  });
});
