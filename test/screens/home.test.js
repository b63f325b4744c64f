import { screen } from '@testing-library/react-native';
import { buildDataset, buildMeetDataset, MEET_ID, patchDataset } from '../support/buildDataset';
import { DUAL_DATASET } from '../support/dualDataset';
import {
  advanceTime,
  fillGymnastForm,
  launchApp,
  openTab,
  pressButton,
  setAppState,
  typeText,
} from '../support/renderApp';
import { loadStoredValues } from '../support/storeHelpers';

const HOUR_MS = 60 * 60 * 1000;

const getMeetRow = () => screen.getByRole('button', { name: 'Winter Classic' });

test('six future meets leave the past ones on Home, below the next', async () => {
  const futureMeets = [1, 2, 3, 4, 5, 6].map((day) => ({
    name: `Cup ${day}`,
    date: `2027-02-0${day}`,
  }));
  await launchApp(buildDataset({ meets: [...futureMeets, { name: 'Cup 0', date: '2026-12-01' }] }));
  expect(screen.getAllByText(/^Cup/).map((text) => text.props.children)).toEqual([
    'Cup 1',
    'Cup 0',
  ]);
});

test.each([
  ['2027-01-10', /Tomorrow/],
  ['2027-01-22', /In 13 days/],
  ['2027-01-23', /In 2 weeks/],
])('a meet on %s is described as %s', async (date, expectedText) => {
  await launchApp(buildDataset({ meets: [{ date }] }));
  expect(getMeetRow()).toHaveTextContent(expectedText);
});

test.each(['Home', 'Meets'])('%s shows who won a past meet', async (tabName) => {
  await launchApp(patchDataset(DUAL_DATASET, 'meets', MEET_ID, { date: '2027-01-02' }));
  await openTab(tabName);
  expect(getMeetRow()).toHaveTextContent(/Northgate by 0\.100 · Level 769\.800/);
});

describe('during today’s meet', () => {
  beforeEach(() => launchApp(DUAL_DATASET));

  test('the Today card has the scoreboard', () => {
    expect(screen.getByLabelText('Scoreboard')).toHaveTextContent(
      /^Northgate69\.800Westfield69\.700Level 7 · Northgate leads by 0\.100/,
    );
  });

  test('its row names no winner', () => {
    expect(getMeetRow()).toHaveTextContent(/Winter ClassicIn progress/);
  });

  test('the Today card stays until midnight', async () => {
    await advanceTime(11.9 * HOUR_MS);
    expect(screen.getByText('Today')).toBeOnTheScreen();
  });

  test('the Today card goes at midnight while the app is open', async () => {
    await advanceTime(12 * HOUR_MS);
    expect(screen.queryByText('Today')).not.toBeOnTheScreen();
  });

  test('the Today card is gone after a night in the background', async () => {
    await setAppState('background');
    jest.setSystemTime(Date.now() + 20 * HOUR_MS);
    await setAppState('active');
    expect(screen.queryByText('Today')).not.toBeOnTheScreen();
  });
});

test('a meet that finished today without some of its gymnasts shows its result, not a count', async () => {
  const scores = { 'Maya Alvarez': [9, 9, 9, 9], 'Tessa Chen': [8, 8, 8, 8], 'Ann Lee': [] };
  await launchApp(buildDataset({ meets: [{ topN: 2, scores }] }));
  expect(screen.queryByText(/routines scored/)).not.toBeOnTheScreen();
  expect(screen.getAllByText('68.000')).toHaveLength(2);
});

test('a followed gymnast’s card replaces the Today card once her meet is finished', async () => {
  await launchApp(buildMeetDataset({ 'Maya Alvarez': [9, 9, 9, 9] }));
  expect(screen.getByRole('link', { name: /Maya Alvarez/ })).toHaveTextContent(/36\.000/);
  expect(screen.queryByText('Today')).not.toBeOnTheScreen();
});

describe('a meet with one gymnast', () => {
  const getSheetHeading = () => screen.getByRole('heading', { name: 'Maya Alvarez' });

  beforeEach(() => launchApp(buildMeetDataset({ 'Maya Alvarez': [] })));

  test.each([
    ['Home', 'Start scoring'],
    ['Home', 'Winter Classic'],
    ['Meets', 'Winter Classic'],
  ])('opens on her sheet from %s by %s', async (tabName, buttonName) => {
    await openTab(tabName);
    await pressButton(buttonName);
    expect(getSheetHeading()).toBeOnTheScreen();
  });

  test('opens on her sheet when it is created', async () => {
    await pressButton('New Meet');
    typeText('Name', 'Spring Cup');
    await pressButton('Save');
    expect(getSheetHeading()).toBeOnTheScreen();
  });

  test('has its page behind her sheet, without line-ups or filters', async () => {
    await pressButton('Start scoring');
    await pressButton('Back');
    expect(screen.getByRole('button', { name: 'Meet Report' })).toBeOnTheScreen();
    expect(screen.queryByText(/Line-ups|Not scored/)).not.toBeOnTheScreen();
  });
});

test('a fresh install stores its first score in eight taps', async () => {
  const services = await launchApp();
  await pressButton('New Gymnast');
  typeText('School, club or gym', 'Summit');
  // Picking the level takes two taps.
  await fillGymnastForm('Emma', 'Reyes');
  await pressButton('Save');
  await pressButton('Create a meet');
  typeText('Name', 'Fall Fling');
  await pressButton('Save');
  // Focusing the score takes one.
  typeText('Vault', '915');
  await pressButton('Save');
  expect(await loadStoredValues(services)).toEqual([9150]);
});
