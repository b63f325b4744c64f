import { screen, within } from '@testing-library/react-native';
import { createRow } from '../../src/domain';
import { buildDataset, MEET_ID, patchDataset } from '../support/buildDataset';
import { launchApp, openMeet, pressButton, pressControl, typeText } from '../support/renderApp';

const SCORES = { 'Maya Alvarez': [9.25], 'Tessa Chen': [8], 'Ann Lee': [] };
const ENTRIES = {
  'Maya Alvarez': { number: '12', division: 'Junior A' },
  'Ann Lee': { number: '120', isAbsent: true },
};
const PAST_DATE = '2027-01-02';

const buildMeet = (fields) => buildDataset({ meets: [{ scores: SCORES, ...fields }] });
const getButton = (name) => screen.getByRole('button', { name });

async function launchMeet(dataset) {
  await launchApp(dataset);
  await openMeet();
}

test('a past meet’s event tiles show the best score in place of a count', async () => {
  await launchMeet(buildMeet({ date: PAST_DATE }));
  expect(getButton(/^Vault/)).toHaveTextContent('VaultBest9.250');
  expect(screen.queryByText(/\d of \d/)).not.toBeOnTheScreen();
});

test.each([
  ['only the school if that tells the teams apart', { school: 'Ridgeview' }, 'Ridgeview'],
  ['the team if its school has two', { team: 'JV' }, 'Northgate JV'],
  ['the level if levels differ', { levelId: 'level-5' }, 'Northgate Varsity · Level 5'],
])('a gymnast’s row names %s', async (_description, fields, expectedCaption) => {
  await launchMeet(buildDataset({ gymnasts: { 'Ann Lee': fields }, meets: [{ scores: SCORES }] }));
  expect(within(getButton(/Ann Lee/)).getByText(expectedCaption)).toBeOnTheScreen();
});

test('a meet lists everyone if its only unscored gymnast has scratched every event', async () => {
  const dataset = buildMeet();
  const routines = dataset.events
    .filter(({ gender }) => gender === 'F')
    .map(({ id: eventId }) =>
      createRow(
        'routines',
        { meetId: MEET_ID, gymnastId: 'ann-lee', eventId, isScratched: true },
        { now: 1 },
      ),
    );
  await launchMeet({ ...dataset, routines });
  expect(screen.getByRole('radio', { name: 'All 3' })).toBeChecked();
});

describe('an ordinary meet', () => {
  beforeEach(async () => {
    await launchMeet(buildMeet({ entries: ENTRIES }));
    await pressControl('radio', 'All 3');
  });

  test('shows nothing about hosting', () => {
    expect(screen.queryByText(/Entries|Awards|Junior A|12/)).not.toBeOnTheScreen();
  });

  test('marks an absent gymnast', () => {
    expect(getButton('Ann Lee')).toHaveTextContent(/Absent$/);
  });

  test('calls an event done without its absent gymnasts', () => {
    expect(getButton(/^Vault/)).toHaveTextContent('VaultDone');
  });
});

describe('a hosted meet', () => {
  beforeEach(() => launchMeet(buildMeet({ entries: ENTRIES, isHosted: true })));

  test('finds a gymnast by her number, and shows her division', () => {
    typeText('Name or number', '12');
    expect(getButton(/Northgate · Junior A/)).toHaveTextContent(/12.*Maya Alvarez.*Junior A/);
  });
});

test.each([
  ['2027-01-09', 0],
  [PAST_DATE, 1],
])('a late entry on %s offers a gymnast who has left %i times', async (date, expectedCount) => {
  await launchMeet(patchDataset(buildMeet({ date }), 'gymnasts', 'ann-lee', { hasLeft: true }));
  await pressButton('Add a late entry');
  await pressControl('radio', 'Northgate Varsity');
  expect(screen.queryAllByRole('radio', { name: /Ann Lee/ })).toHaveLength(expectedCount);
});
