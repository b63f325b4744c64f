import { screen } from '@testing-library/react-native';
import { Bar, Point } from 'victory-native';
import { OTHER_PIN, SAMPLE_PIN } from '../../dev/sample/samplePins';
import { countUserRows, formatGymnastName, isLive } from '../../src/domain';
import { buildDataset, buildMeetDataset } from '../support/buildDataset';
import {
  advanceTime,
  enablePassword,
  fillGymnastForm,
  launchApp,
  openMeet,
  openTab,
  pickFile,
  pressButton,
  pressControl,
  relaunchApp,
  selectMenuItem,
  submitPassword,
  toggleSwitch,
  typeText,
} from '../support/renderApp';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const UNSCORED_MEET = buildMeetDataset({ 'Maya Alvarez': [] });
const WOMENS_EVENTS = ['Vault', 'Uneven Bars', 'Balance Beam', 'Floor'];

async function openScoreEntry() {
  const services = await launchApp(UNSCORED_MEET);
  await openMeet();
  await pressButton(/Maya Alvarez/);
  return services;
}

test('acceptance check 1: a fresh install shows the empty prompt, no lock and no schools', async () => {
  await launchApp();
  expect(screen.getByText('Add a school, team and gymnast to begin.')).toBeOnTheScreen();
  await openTab('Roster');
  expect(screen.getByText('No schools yet')).toBeOnTheScreen();
});

test('acceptance check 2: Score Entry for a woman shows only the women’s events', async () => {
  await openScoreEntry();
  expect(screen.getAllByDisplayValue('').map((input) => input.props['aria-label'])).toEqual(
    WOMENS_EVENTS,
  );
});

test('acceptance check 3: four scores total 37.000, and removing one marks it partial', async () => {
  await openScoreEntry();
  ['9.5', '9.2', '9.0', '9.3'].forEach((text, index) => typeText(WOMENS_EVENTS[index], text));
  expect(screen.getByRole('status')).toHaveTextContent('All Around37.0004 of 4 events');
  typeText('Floor', '');
  expect(screen.getByRole('status')).toHaveTextContent('All Around27.700partial3 of 4 events');
});

test('acceptance check 4: a score of 21 blocks Save', async () => {
  const services = await openScoreEntry();
  typeText('Vault', '21');
  typeText('Floor', '9');
  await pressButton('Save');
  expect(screen.getByText('Score must be 0–20')).toBeOnTheScreen();
  expect(await loadStoredValues(services)).toEqual([]);
});

test('acceptance check 5: each event total is the sum of the three highest of five scores', async () => {
  await launchApp(
    buildMeetDataset({
      'Ann A': [9.1, 8.5, 7.3, 6.2],
      'Bea B': [9.2, 8.4, 7.5, 6.4],
      'Cat C': [9.3, 8.3, 7.1, 6.5],
      'Dee D': [9.4, 8.2, 7.4, 6.1],
      'Eva E': [9.5, 8.1, 7.2, 6.3],
    }),
  );
  await openMeet();
  await pressButton('Team Results');
  expect(screen.getByRole('button', { name: /Team total/ })).toHaveTextContent(
    /Vault28\.200Bars25\.200Beam22\.200Floor19\.200/,
  );
});

test('acceptance check 6: a password locks the app, and five wrong entries pause input for 30 s', async () => {
  const services = await launchApp();
  await enablePassword(SAMPLE_PIN);
  await relaunchApp(services);
  for (let attempt = 0; attempt < 5; attempt += 1) await submitPassword(OTHER_PIN);
  await advanceTime(28000);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
  await advanceTime(2000);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeEnabled();
});

test('acceptance check 7: with the password disabled, a relaunch opens Home', async () => {
  const services = await launchApp();
  await enablePassword(SAMPLE_PIN);
  await toggleSwitch('Password');
  typeText('Current password', SAMPLE_PIN);
  await pressButton('Turn off');
  await relaunchApp(services);
  expect(screen.getByText('Add a school, team and gymnast to begin.')).toBeOnTheScreen();
});

test('acceptance check 8: the composer opens with HTML and CSV attachments in report order', async () => {
  const services = await launchApp(
    buildMeetDataset({ 'Ann A': [8], 'Bea B': [9.5], 'Cat C': [9] }),
  );
  await openMeet();
  await pressButton('Meet Report');
  await pressButton('Email');
  await pressButton('Open email');
  expect(
    services.calls.emails[0].attachments.map(({ name, text }) => [
      name,
      ...text.match(/\b(Ann|Bea|Cat)\b/g),
    ]),
  ).toEqual([
    ['Winter-Classic-2027-01-09.html', 'Bea', 'Cat', 'Ann'],
    ['Winter-Classic-2027-01-09.csv', 'Bea', 'Cat', 'Ann'],
  ]);
});

test('acceptance check 9: three meets give three points or bars in date order', async () => {
  const createMeet = (name, date, vault) => ({
    name,
    date,
    scores: { 'Maya Alvarez': [vault, 8] },
  });
  await launchApp(
    buildDataset({
      meets: [
        createMeet('A', '2026-12-01', 9.3),
        createMeet('B', '2026-10-01', 9.1),
        createMeet('C', '2026-11-01', 9.4),
      ],
    }),
  );
  const listDrawnValues = (shape) =>
    screen
      .UNSAFE_getAllByType(shape)
      .sort((left, right) => left.props.x - right.props.x)
      .map(({ props }) => props.datum.y);

  await openTab('Progress');
  await pressControl('tab', 'Vault');
  expect(listDrawnValues(Point)).toEqual([9100, 9400, 9300]);
  await pressControl('radio', 'Bar');
  expect(listDrawnValues(Bar)).toEqual([9100, 9400, 9300]);
});

test('acceptance check 10: a sync brings both changes, no duplicates, and nothing the second time', async () => {
  const deviceB = await launchApp(UNSCORED_MEET);
  await openTab('Roster');
  await selectMenuItem('Maya Alvarez', 'Edit');
  typeText('Last name', 'Ortiz');
  await pressButton('Save');
  await openTab('Settings');
  await pressButton(/^Backup/);
  const file = deviceB.calls.sharedFiles[0].text;
  screen.unmount();

  const deviceA = await launchApp(UNSCORED_MEET);
  await pressButton('New Gymnast');
  await fillGymnastForm('Tessa', 'Chen');
  await pressButton('Save');
  await openTab('Settings');
  await pressButton(/^Sync/);
  await pickFile(deviceA, file);
  await pressButton('Sync');
  expect((await loadStoredDataset(deviceA)).gymnasts.map(formatGymnastName)).toEqual([
    'Maya Ortiz',
    'Tessa Chen',
  ]);

  await pressButton(/^Sync/);
  await pickFile(deviceA, file);
  expect(screen.getByText(/There is nothing to do/)).toBeOnTheScreen();
});

test('acceptance check 11: importing a school’s CSV after deleting it restores it', async () => {
  const services = await launchApp(
    buildDataset({
      gymnasts: {
        'Maya Alvarez': {},
        'Ann Lee': { team: 'JV' },
        'Nora Brandt': { school: 'Ridgeview' },
      },
    }),
  );
  await openTab('Roster');
  await selectMenuItem('Roster', 'Export CSV');
  await pressControl('checkbox', /Northgate/);
  await pressButton('Export');
  await pressButton('Back');
  await selectMenuItem('Northgate', 'Delete');
  await pressButton('Delete');
  expect(countUserRows(await loadStoredDataset(services))).toMatchObject({
    schools: 1,
    teams: 1,
    gymnasts: 1,
  });

  await selectMenuItem('Roster', 'Import CSV');
  await pickFile(services, services.calls.sharedFiles[0].text);
  await pressButton('Import');
  const dataset = await loadStoredDataset(services);
  expect(countUserRows(dataset)).toMatchObject({ schools: 2, teams: 3 });
  expect(dataset.gymnasts.filter(isLive).map(formatGymnastName)).toEqual([
    'Nora Brandt',
    'Ann Lee',
    'Maya Alvarez',
  ]);
});

test('acceptance check 12: searching "ann" groups gymnasts, teams, meets and schools', async () => {
  await launchApp(
    buildDataset({
      gymnasts: { 'Anna Okafor': { school: 'Savannah' }, 'Bo Lee': {} },
      meets: [{ name: 'Annual Cup' }],
    }),
  );
  await pressButton('Search');
  typeText('Search by name', 'ann');
  await advanceTime(200);
  expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
    'Search',
    'Gymnasts',
    'Teams',
    'Meets',
    'Schools',
  ]);
  expect(screen.getAllByRole('button', { name: /Anna Okafor|Savannah|Annual Cup/ })).toHaveLength(
    4,
  );
  expect(screen.queryByText('Bo Lee')).not.toBeOnTheScreen();
});
