import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { buildDataset, buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  blurInput,
  getFocusedLabel,
  pressButton,
  pressControl,
  pressTwice,
  relaunchApp,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { openMaya } from '../support/scoringHelpers';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const THREE_GYMNASTS = buildMeetDataset({ 'Maya Alvarez': [], 'Tessa Chen': [], 'Zoe Dubois': [] });
const TWO_SCORES = buildMeetDataset({ 'Maya Alvarez': [9.5, 9.2] });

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
  expect(screen.getByText('Best 9.425')).toBeOnTheScreen();
  typeText('Vault', '9.45');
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
  expect(await loadStoredValues(services)).toEqual([9200]);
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

test('the first field takes the focus through autoFocus, which waits for Android to attach it', async () => {
  await openMaya(THREE_GYMNASTS);
  expect(screen.getByLabelText('Vault')).toHaveProp('autoFocus', true);
  expect(screen.getByLabelText('Floor')).toHaveProp('autoFocus', false);
});

test('a tap selects a stored score explicitly on iOS only', async () => {
  await openMaya(TWO_SCORES);
  TextInput.prototype.setSelection.mockClear();
  typeText('Vault', '9');
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(
    Platform.select({ ios: [[0, 5]], android: [] }),
  );
});

test('VoiceOver hears the All Around, which on Android is a live region', async () => {
  const { announceForAccessibilityWithOptions } = AccessibilityInfo;
  await openMaya(TWO_SCORES);
  announceForAccessibilityWithOptions.mockClear();
  typeText('Floor', '9');
  await advanceTime(1000);
  expect(announceForAccessibilityWithOptions.mock.calls.map(([message]) => message)).toEqual(
    Platform.select({ ios: ['All Around 27.700 · partial'], android: [] }),
  );
});

test('the All Around is a new best only above her earlier best', async () => {
  await openMaya(
    buildDataset({
      meets: [
        { scores: { 'Maya Alvarez': [9, 9, 9] } },
        { name: 'Opener', date: '2026-10-01', scores: { 'Maya Alvarez': [9, 9, 9, 9] } },
      ],
    }),
  );
  typeText('Floor', '9');
  expect(screen.getByRole('status')).not.toHaveTextContent(/New best/);
  typeText('Floor', '9.025');
  expect(screen.getByRole('status')).toHaveTextContent(/36\.025New best/);
});

test.each([
  [true, '#214 Maya Alvarez', 'Northgate Varsity · Level 7 · Junior A'],
  [false, 'Maya Alvarez', 'Northgate Varsity · Level 7'],
])('with isHosted %s, the header reads %j and %j', async (isHosted, title, subtitle) => {
  const entries = { 'Maya Alvarez': { number: '214', division: 'Junior A' } };
  await openMaya(buildDataset({ meets: [{ entries, ...(isHosted && { isHosted }) }] }));
  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  expect(screen.getByText(subtitle)).toBeOnTheScreen();
});

test('an exhibition is marked and leaves the All Around', async () => {
  await openMaya(TWO_SCORES);
  await selectMenuItem('Vault', 'Exhibition');
  expect(screen.getByText('Exhibition')).toBeOnTheScreen();
  expect(screen.getByRole('status')).toHaveTextContent(/All Around9\.200/);
});

test('a typed score can be moved to another event', async () => {
  await openMaya(THREE_GYMNASTS);
  typeText('Vault', '925');
  await selectMenuItem('Vault', 'Move this score');
  await pressControl('radio', 'Event');
  await pressControl('radio', 'Floor');
  expect(screen.getByLabelText('Vault')).toHaveDisplayValue('');
  expect(screen.getByLabelText('Floor')).toHaveDisplayValue('9.250');
});

test("Absent is on the gymnast's menu", async () => {
  const services = await openMaya(THREE_GYMNASTS);
  await selectMenuItem('Maya Alvarez', 'Absent');
  expect((await loadStoredDataset(services)).entries).toMatchObject([{ isAbsent: true }]);
});

test("the menu leads to the meet's page", async () => {
  await openMaya(TWO_SCORES);
  await selectMenuItem('Maya Alvarez', 'Open meet');
  expect(screen.getByRole('button', { name: 'Meet Report' })).toBeOnTheScreen();
});

test('Share as picture first saves what was typed', async () => {
  const services = await openMaya(TWO_SCORES);
  typeText('Floor', '9');
  await selectMenuItem('Maya Alvarez', 'Share as picture');
  await pressButton('Save');
  expect(await loadStoredValues(services)).toEqual([9500, 9200, 9000]);
  expect(screen.getByRole('heading', { name: 'Share as picture' })).toBeOnTheScreen();
});

test("the shared text has a hosted meet's ranks only while nothing is unsaved", async () => {
  const scores = { 'Maya Alvarez': [9.5], 'Tessa Chen': [] };
  const services = await openMaya(
    buildDataset({ meets: [{ isHosted: true, date: '2027-01-02', scores }] }),
  );
  await pressButton('Share score');
  typeText('Vault', '8');
  await pressButton('Share score');
  expect(services.calls.sharedTexts).toEqual([
    expect.stringMatching(/Vault 9\.500 .*1/),
    expect.stringMatching(/Vault 8\.000\n/),
  ]);
});
