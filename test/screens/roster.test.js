import { screen } from '@testing-library/react-native';
import { buildDataset } from '../support/buildDataset';
import {
  fillGymnastForm,
  launchApp,
  openTab,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const DATASET = buildDataset({
  gymnasts: { 'Maya Alvarez': {}, 'Tessa Chen': {} },
  meets: [
    { scores: { 'Maya Alvarez': [9.5] } },
    { name: 'Opener', date: '2026-10-01', scores: { 'Maya Alvarez': [8] } },
  ],
});

test('a gymnast form with a school but no team offers to add the team', async () => {
  const services = await launchApp();
  await pressButton('Add a school');
  typeText('Name', 'Northgate');
  await pressButton('Save');
  await pressButton('New Gymnast');
  await fillGymnastForm('Maya', 'Alvarez');
  await pressButton('Team, Add team');
  typeText('Name', 'Varsity');
  await pressButton('Save');
  await pressButton('Save');
  const { schools, teams, gymnasts } = await loadStoredDataset(services);
  expect({ teams, gymnasts }).toMatchObject({
    teams: [{ schoolId: schools[0].id }],
    gymnasts: [{ firstName: 'Maya', teamId: teams[0].id }],
  });
});

describe('with a roster', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(DATASET);
    await openTab('Roster');
  });

  test('Save & add another keeps the team, level and gender', async () => {
    await pressButton('Add gymnast');
    await fillGymnastForm('Theo', 'Marsh');
    await pressControl('radio', 'Men');
    await pressButton('Save & add another');
    typeText('First name', 'Ravi');
    typeText('Last name', 'Shah');
    await pressButton('Save');
    expect((await loadStoredDataset(services)).gymnasts[3]).toMatchObject({
      firstName: 'Ravi',
      teamId: 'northgate-varsity',
      levelId: 'level-4',
      gender: 'M',
    });
  });

  test('a duplicate name is explained', async () => {
    await pressButton('Add school');
    typeText('Name', 'northgate');
    await pressButton('Save');
    expect(screen.getByText('There is already a school with this name')).toBeOnTheScreen();
  });

  test('leaving an edited form asks first', async () => {
    await pressButton('Add school');
    typeText('Name', 'Ridge');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('the delete confirmation counts the cascade', async () => {
    await selectMenuItem('Northgate', 'Delete');
    expect(screen.getByText('This also deletes 1 team, 2 gymnasts, 2 scores.')).toBeOnTheScreen();
  });

  test('Undo brings back a deleted school’s scores', async () => {
    await selectMenuItem('Northgate', 'Delete');
    await pressButton('Delete');
    await pressButton('Undo');
    expect(await loadStoredValues(services)).toEqual([9500, 8000]);
  });

  test('a level change can update today’s meet but not a past one', async () => {
    await selectMenuItem('Maya Alvarez', 'Edit');
    await fillGymnastForm('Maya', 'Alvarez');
    await pressButton('Save');
    await pressButton('Update');
    expect((await loadStoredDataset(services)).entries.map((entry) => entry.levelId)).toEqual([
      'level-4',
      'level-7',
    ]);
  });

  test('a gymnast’s detail shows every meet’s scores', async () => {
    await pressButton(/^Maya Alvarez/);
    expect(screen.getByRole('button', { name: /Opener/ })).toHaveTextContent(/Vault8\.000/);
  });

  test('a school’s detail shows its gymnasts’ scores meet by meet', async () => {
    await selectMenuItem('Northgate', 'View scores');
    await pressButton(/Opener/);
    expect(screen.getByRole('button', { name: /Maya Alvarez/ })).toHaveTextContent(/Vault8\.000/);
  });

  test('Progress needs scores from two meets', async () => {
    await openTab('Progress');
    await pressButton(/Choose a gymnast/);
    await pressControl('radio', /Tessa Chen/);
    expect(screen.getByText('Add scores from two meets to see progress.')).toBeOnTheScreen();
  });
});
