import { fireEvent, screen } from '@testing-library/react-native';
import { buildDataset, buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  blurInput,
  getFocusedLabel,
  launchApp,
  openMeet,
  pressButton,
  pressControl,
  relaunchApp,
  typeText,
} from '../support/renderApp';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const THREE_GYMNASTS = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [], 'Zoe Dubois': [] });
const TWO_SCORES = buildMeetDataset({ 'Maya Alvarez': [9.5, 9.2] });

async function openMaya(dataset) {
  const services = await launchApp(dataset);
  await openMeet();
  await pressButton(/Maya Alvarez/);
  return services;
}

async function pressTwice(name) {
  const button = screen.getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(1000);
}

test('opens with the first empty field focused', async () => {
  await openMaya(TWO_SCORES);
  expect(getFocusedLabel()).toBe('Balance Beam');
});

test('shows no All Around before the first score', async () => {
  await openMaya(THREE_GYMNASTS);
  expect(screen.getByRole('status')).toHaveTextContent('All Around–0 of 4 events');
});

test('says how a shorthand is read', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Vault', '925');
  expect(screen.getByText('Reads as 9.250')).toBeOnTheScreen();
});

test('shows three decimals once the field is left', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Vault', '9,5');
  await blurInput('Vault');
  expect(screen.getByLabelText('Vault')).toHaveDisplayValue('9.500');
});

test('a blocked Save focuses the invalid field and keeps the other text', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Uneven Bars', '91');
  typeText('Floor', '9.3');
  await pressButton('Save');
  expect(getFocusedLabel()).toBe('Uneven Bars');
  expect(screen.getByLabelText('Floor')).toHaveDisplayValue('9.3');
});

test('a score over 10 gets a hint that does not block Save', async () => {
  const services = await openMaya(THREE_GYMNASTS);
  typeText('Vault', '10.5');
  expect(screen.getByText('Over 10. Is that right?')).toBeOnTheScreen();
  await pressButton('Save');
  expect(await loadStoredValues(services)).toEqual([10500]);
});

test('marks a new best only above her earlier best', async () => {
  await openMaya(
    buildDataset({
      meets: [{}, { name: 'Opener', date: '2026-10-01', scores: { 'Maya Alvarez': [9.425] } }],
    }),
  );
  typeText('Vault', '9.425');
  expect(screen.queryByText('New best')).not.toBeOnTheScreen();
  typeText('Vault', '9.45');
  expect(screen.getByText('Best 9.425')).toBeOnTheScreen();
  expect(screen.getByText('New best')).toBeOnTheScreen();
});

test('marks a custom event that is outside the All Around', async () => {
  await openMaya(
    buildMeetDataset(
      { 'Maya Alvarez': [] },
      { events: [{ name: 'Tumbling', gender: 'Both', inAllAround: false }] },
    ),
  );
  expect(screen.getByText('Not in All Around')).toBeOnTheScreen();
});

test('a double tap on Save saves once and returns to the meet', async () => {
  const services = await openMaya(THREE_GYMNASTS);
  typeText('Vault', '8.075');
  await pressTwice('Save');
  expect(await loadStoredValues(services)).toEqual([8075]);
  expect(screen.getByRole('button', { name: 'Meet Report' })).toBeOnTheScreen();
});

test('a double tap on Save & next saves and advances by one gymnast', async () => {
  const services = await openMaya(THREE_GYMNASTS);
  typeText('Vault', '0');
  await pressTwice('Save & next');
  expect(await loadStoredValues(services)).toEqual([0]);
  expect(screen.getByRole('heading', { name: 'Tessa Chen' })).toBeOnTheScreen();
});

test('a cleared score stays cleared after a relaunch', async () => {
  const services = await openMaya(TWO_SCORES);
  typeText('Vault', '');
  await pressButton('Save');
  await relaunchApp(services);
  expect(screen.getByText('1 of 4 routines scored')).toBeOnTheScreen();
});

test('Keep editing keeps unsaved scores', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Vault', '9.5');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Vault')).toHaveDisplayValue('9.5');
});

test('discarded scores are gone on reopening', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Vault', '9.5');
  await pressButton('Back');
  await pressButton('Discard');
  await pressButton(/Maya Alvarez/);
  expect(screen.getByLabelText('Vault')).toHaveDisplayValue('');
});

test('corrects her level for this meet only', async () => {
  const services = await openMaya(TWO_SCORES);
  await pressButton('Change team or level');
  await pressButton(/^Level at this meet/);
  await pressControl('radio', 'Level 4');
  await pressButton('Save');
  expect(await loadStoredDataset(services)).toMatchObject({
    gymnasts: [{ levelId: 'level-7' }],
    entries: [{ levelId: 'level-4' }],
  });
});

test('shares the scores as a short text', async () => {
  const services = await openMaya(TWO_SCORES);
  await pressButton('Share score');
  expect(services.calls.sharedTexts).toEqual([
    'Maya Alvarez\nWinter Classic · Jan 9, 2027\nVault 9.500\nUneven Bars 9.200\nAll Around 18.700 (partial)',
  ]);
});
