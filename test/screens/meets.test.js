import { screen } from '@testing-library/react-native';
import { buildDataset, buildMeetDataset, MEET_ID, patchDataset } from '../support/buildDataset';
import {
  fillGymnastForm,
  launchApp,
  openMeet,
  openTab,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { loadStoredDataset, loadStoredValues } from '../support/storeHelpers';

const DATASET = buildMeetDataset(
  { 'Maya Alvarez': [9, 9, 9, 9], 'Tessa Chen': [8], 'Ann Lee': [] },
  { gymnasts: { 'Ann Lee': { team: 'JV', levelId: 'level-4' } } },
);

const listTexts = (pattern) => screen.getAllByText(pattern).map((text) => text.props.children);
const listGymnastNames = () => listTexts(/Alvarez|Chen|Lee/);

test('Home lists the last five meets, newest first', async () => {
  await launchApp(
    buildDataset({
      meets: [3, 1, 6, 2, 5, 4].map((day) => ({ name: `Cup ${day}`, date: `2026-12-0${day}` })),
    }),
  );
  expect(listTexts(/^Cup/)).toEqual(['Cup 6', 'Cup 5', 'Cup 4', 'Cup 3', 'Cup 2']);
});

test('a new meet opens with the picked date', async () => {
  const services = await launchApp(DATASET);
  services.behavior.pickedDate = new Date(2027, 2, 14, 23, 30);
  await pressButton('New Meet');
  typeText('Name', 'Spring Cup');
  await pressButton(/^Date/);
  await pressControl('checkbox', /Varsity/);
  await pressButton('Save');
  expect(screen.getByText('Mar 14, 2027')).toBeOnTheScreen();
});

test('a missing team is reported beside the field and in the snackbar', async () => {
  await launchApp(DATASET);
  await pressButton('New Meet');
  typeText('Name', 'Spring Cup');
  await pressButton('Save');
  expect(screen.getAllByText('Pick at least one team')).toHaveLength(2);
});

test('a team with scores cannot be taken out of a meet', async () => {
  await launchApp(DATASET);
  await openTab('Meets');
  await selectMenuItem('Winter Classic', 'Edit');
  expect(
    screen.getByRole('checkbox', { name: /Has scores in this meet/, checked: true }),
  ).toBeDisabled();
});

test('deleting a meet deletes its scores', async () => {
  const services = await launchApp(DATASET);
  await openMeet();
  await selectMenuItem('Winter Classic', 'Delete');
  await pressButton('Delete');
  expect(await loadStoredValues(services)).toEqual([]);
});

test('renaming a meet to another’s name can merge their scores', async () => {
  const meets = [
    { scores: { 'Maya Alvarez': [9] } },
    { name: 'Dual', scores: { 'Maya Alvarez': [null, 8] } },
  ];
  await launchApp(buildDataset({ gymnasts: { 'Tessa Chen': {} }, meets }));
  await openMeet(/Dual/);
  await selectMenuItem('Dual', 'Edit');
  typeText('Name', 'Winter Classic');
  await pressButton('Save');
  await pressButton('Merge');
  expect(listTexts(/routines scored/)).toEqual(['2 of 8 routines scored']);
});

test('a late entry from the roster scores for the chosen team and keeps her own', async () => {
  const services = await launchApp(
    patchDataset(DATASET, 'meets', MEET_ID, { teamIds: ['northgate-varsity'] }),
  );
  await openMeet();
  await pressButton('Add a late entry');
  await pressControl('radio', 'Northgate Varsity');
  await pressControl('radio', /Ann Lee/);
  typeText('Vault', '7');
  await pressButton('Save');
  const { entries, gymnasts } = await loadStoredDataset(services);
  expect([entries.at(-1), gymnasts[0]]).toMatchObject([
    { gymnastId: 'ann-lee', teamId: 'northgate-varsity' },
    { id: 'ann-lee', teamId: 'northgate-jv' },
  ]);
});

test('a late entry stays in the meet without a score', async () => {
  await launchApp(patchDataset(DATASET, 'meets', MEET_ID, { teamIds: ['northgate-varsity'] }));
  await openMeet();
  await pressButton('Add a late entry');
  await pressControl('radio', 'Northgate Varsity');
  await pressControl('radio', /Ann Lee/);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: /Ann Lee/ })).toHaveTextContent(/Northgate Varsity/);
});

test('a meet does not count the teams of a deleted school', async () => {
  await launchApp(
    buildMeetDataset(
      {},
      { gymnasts: { 'A A': {}, 'B B': { team: 'JV' }, 'C C': { school: 'Elm' } } },
    ),
  );
  await openTab('Roster');
  await selectMenuItem('Northgate', 'Delete');
  await pressButton('Delete');

  await openTab('Meets');

  expect(screen.getByText(/1 team$/)).toBeOnTheScreen();
});

describe('Meet detail', () => {
  beforeEach(async () => {
    await launchApp(DATASET);
    await openMeet();
  });

  test('opens on the gymnasts who are not scored', () => {
    expect(listGymnastNames()).toEqual(['Ann Lee']);
  });

  test('lists the partial gymnasts', async () => {
    await pressControl('radio', 'Partial 1');
    expect(listGymnastNames()).toEqual(['Tessa Chen']);
  });

  test('filters by level', async () => {
    await pressControl('radio', 'All 3');
    await pressButton('Filters');
    await pressButton(/^All levels/);
    await pressControl('radio', 'Level 7');
    expect(listGymnastNames()).toEqual(['Maya Alvarez', 'Tessa Chen']);
  });

  test('clears the filters when they are folded away', async () => {
    await pressControl('radio', 'All 3');
    await pressButton('Filters');
    await pressButton(/^All teams/);
    await pressControl('radio', 'Northgate JV');
    await pressButton('Clear filters');
    expect(listGymnastNames()).toHaveLength(3);
  });

  test('adds a late entry to a team', async () => {
    await pressButton('Add a late entry');
    await pressControl('radio', 'Northgate JV');
    await fillGymnastForm('Bo', 'Lee');
    await pressButton('Save');
    expect(listGymnastNames()).toEqual(['Ann Lee', 'Bo Lee']);
  });
});

test('the Dual preset adds a meet type that the meet form offers', async () => {
  await launchApp(DATASET);
  await openTab('Settings');
  await pressButton('Meet types');
  await pressButton('Add Dual');
  await pressButton('Back');
  await openTab('Home');
  await pressButton('New Meet');
  await pressButton(/^Meet type/);
  expect(screen.getByRole('radio', { name: 'Dual' })).toBeOnTheScreen();
});
