import { screen } from '@testing-library/react-native';
import { buildDataset, patchDataset } from '../support/buildDataset';
import { launchApp, openMeet, pressButton, pressControl, typeText } from '../support/renderApp';
import { loadStoredDataset } from '../support/storeHelpers';

const BIRTH_YEARS = { 'ann-a': 2017, 'bea-b': 2016, 'cat-c': 2015 };

const DATASET = Object.entries(BIRTH_YEARS).reduce(
  (dataset, [gymnastId, birthYear]) => patchDataset(dataset, 'gymnasts', gymnastId, { birthYear }),
  buildDataset({
    gymnasts: { 'Ann A': {}, 'Bea B': {}, 'Cat C': {} },
    meets: [
      {
        isHosted: true,
        scores: { 'Dee D': [9] },
        entries: { 'Dee D': { division: 'Senior', number: '2' } },
      },
    ],
  }),
);

let services;

/** The stored values of an entry field, by gymnast id. */
async function loadField(fieldName) {
  const { entries } = await loadStoredDataset(services);
  return Object.fromEntries(entries.map((entry) => [entry.gymnastId, entry[fieldName]]));
}

async function saveText(label, text) {
  typeText(label, text);
  await pressButton('Save');
}

async function assignNewDivision(name) {
  await pressControl('checkbox', /Ann A/);
  await pressControl('checkbox', /Bea B/);
  await pressButton('Division');
  await pressButton('New division');
  await saveText('Name', name);
}

beforeEach(async () => {
  services = await launchApp(DATASET);
  await openMeet();
  await pressButton('Entries');
});

test('gives the selected gymnasts a new division', async () => {
  await assignNewDivision(' Junior  A ');
  expect(await loadField('division')).toEqual({
    'ann-a': 'Junior A',
    'bea-b': 'Junior A',
    'dee-d': 'Senior',
  });
});

test('a division typed in another case is the existing one', async () => {
  await assignNewDivision('senior');
  expect(await loadField('division')).toMatchObject({ 'ann-a': 'Senior' });
});

test('refuses a division name that a backup could not hold', async () => {
  await assignNewDivision('x'.repeat(61));
  expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen();
  expect(await loadField('division')).toEqual({ 'dee-d': 'Senior' });
});

test('removes a division', async () => {
  await pressControl('checkbox', /Dee D/);
  await pressButton('Division');
  await pressControl('radio', 'No division');
  expect(await loadField('division')).toEqual({});
});

test('Undo reverts an assignment', async () => {
  await assignNewDivision('Junior');
  await pressButton('Undo');
  expect(await loadField('division')).toEqual({ 'dee-d': 'Senior' });
});

test('marks a whole group absent, and one of them present again', async () => {
  await pressControl('checkbox', /3 gymnasts/);
  await pressButton('Absent');
  await pressControl('checkbox', /Bea B/);
  await pressButton('Present');
  expect(await loadField('isAbsent')).toEqual({ 'ann-a': true, 'cat-c': true });
});

test('refuses to mark a scored gymnast absent', async () => {
  await pressControl('checkbox', /Dee D/);
  await pressButton('Absent');
  expect(screen.getByText(/there are scores for Dee D/)).toBeOnTheScreen();
  expect(await loadField('isAbsent')).toEqual({});
});

test('splits a level by birth year, and leaves a gymnast without one as she is', async () => {
  await pressButton('Split by birth year');
  await pressControl('radio', '2');
  await pressButton('Split');
  expect(await loadField('division')).toEqual({
    'ann-a': 'Born 2016–2017',
    'bea-b': 'Born 2016–2017',
    'cat-c': 'Born 2015',
    'dee-d': 'Senior',
  });
});

test('numbering everyone keeps and skips the numbers in use', async () => {
  await pressButton('Number everyone');
  await saveText('First number', '1');
  expect(await loadField('number')).toEqual({
    'ann-a': '1',
    'bea-b': '3',
    'cat-c': '4',
    'dee-d': '2',
  });
});

test('numbering a fully numbered meet replaces every number', async () => {
  await pressButton('Number everyone');
  await pressButton('Save');
  await pressButton('Number everyone');
  await pressButton('Save');
  expect(await loadField('number')).toEqual({
    'ann-a': '101',
    'bea-b': '102',
    'cat-c': '103',
    'dee-d': '104',
  });
});

test('stores a typed number', async () => {
  await pressButton(/Number for Ann A/);
  await saveText('Number', '17');
  expect(await loadField('number')).toEqual({ 'ann-a': '17', 'dee-d': '2' });
});

test('refuses a number that another gymnast has', async () => {
  await pressButton(/Number for Ann A/);
  await saveText('Number', '02');
  expect(screen.getByText('Dee D already has this number')).toBeOnTheScreen();
});

test('finds a gymnast by her number', () => {
  typeText('Name or number', '2');
  expect(screen.getByRole('button', { name: /Number for/ })).toHaveAccessibleName(/Dee D/);
});

test('Split by birth year opens on the first level without divisions', async () => {
  screen.unmount();
  await launchApp(patchDataset(DATASET, 'gymnasts', 'ann-a', { levelId: 'level-8' }));
  await openMeet();
  await pressButton('Entries');
  await pressButton('Split by birth year');
  expect(screen.getByRole('tab', { name: 'Level 8' })).toBeSelected();
});

test('a row ends with the team, since shortening keeps the end of a text', () => {
  expect(screen.getByText('2017 · Northgate Varsity')).toBeOnTheScreen();
});
