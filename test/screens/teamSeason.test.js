import { screen } from '@testing-library/react-native';
import { parseCsv } from '../../src/domain';
import { buildMeetDataset, MAYA_ID, patchDataset } from '../support/buildDataset';
import {
  launchApp,
  mountMoreRows,
  openTab,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { TEAM_SEASON_DATASET } from '../support/seasonDatasets';
import { loadStoredDataset } from '../support/storeHelpers';

async function openTeamPage(dataset = TEAM_SEASON_DATASET) {
  const services = await launchApp(dataset);
  await openTab('Roster');
  await pressButton(/^Northgate/);
  await selectMenuItem('Northgate Varsity', 'View scores');
  return services;
}

/** The name and All Around of each row of the season table. */
const listTableRows = () =>
  screen
    .getAllByLabelText(/, Level 7, Vault/)
    .map(({ props }) => props.accessibilityLabel.replace(/, Level.*All Around/, ''));

describe('a team’s season', () => {
  let services;

  beforeEach(async () => {
    services = await openTeamPage();
  });

  test('opens on this season’s averages, best first', () => {
    expect(listTableRows()).toEqual(['Tessa Chen 35.000', 'Maya Alvarez 34.500']);
  });

  test('shows bests on request', async () => {
    await pressControl('radio', 'Best');
    expect(listTableRows()).toEqual(['Maya Alvarez 37.000', 'Tessa Chen 35.000']);
  });

  test('sorts by a column, lowest first on the second tap', async () => {
    await pressButton(/^VT/);
    await pressButton(/^VT/);
    expect(listTableRows()).toEqual(['Maya Alvarez 34.500', 'Tessa Chen 35.000']);
  });

  test('shows an earlier season', async () => {
    await pressButton(/Choose a season/);
    await pressControl('radio', '2025–26');
    expect(listTableRows()).toEqual(['Tessa Chen 31.000', 'Maya Alvarez 30.000']);
  });

  test('names who has reached a target', () => {
    expect(screen.getByRole('button', { name: /^Move up/ })).toHaveTextContent(
      /Maya Alvarez1 of 2/,
    );
  });

  test('lists the outcome and total of a meet', async () => {
    await mountMoreRows();
    expect(screen.getByRole('button', { name: /Lost by 0\.500/ })).toHaveTextContent(
      /Autumn Dual.*35\.000/,
    );
  });

  test('charts the team totals', () => {
    expect(
      screen.getByLabelText(/^Chart of Team total at 2 meets.*Best 37\.000, Average 36\.000/),
    ).toBeOnTheScreen();
  });

  test('states the trend of the team totals', () => {
    expect(screen.getByText('Up 2.000 over 2 meets')).toBeOnTheScreen();
  });

  test('names the button that emails single scores instead of the season', async () => {
    await pressButton('Email scores');
    expect(screen.getByRole('heading', { name: 'Email scores' })).toBeOnTheScreen();
  });

  test('takes the team’s official place', async () => {
    await mountMoreRows();
    await selectMenuItem('Winter Dual', 'Official place');
    typeText('Place', '3');
    await pressButton('Save');
    expect(screen.getByText('3rd place')).toBeOnTheScreen();
  });

  test('Next season moves the whole team to a level', async () => {
    await selectMenuItem('Northgate Varsity', 'Next season');
    await pressControl('checkbox', /^Varsity/);
    await pressButton('To level…');
    await pressControl('radio', 'Level 8');
    expect((await loadStoredDataset(services)).gymnasts).toMatchObject([
      { firstName: 'Nora', levelId: 'level-7' },
      { firstName: 'Maya', levelId: 'level-8' },
      { firstName: 'Tessa', levelId: 'level-8' },
    ]);
  });
});

describe('the emailed season', () => {
  let attachments;

  beforeEach(async () => {
    const services = await openTeamPage(
      patchDataset(TEAM_SEASON_DATASET, 'gymnasts', MAYA_ID, { lastName: '<b>' }),
    );
    await pressButton('Send the season');
    await pressButton('Open email');
    ({ attachments } = services.calls.emails[0]);
  });

  test('has every statistic and target in its CSV, in the screen’s order', () => {
    const rows = parseCsv(attachments[1].text, ',').map(({ fields }) =>
      [0, 7, 12, 17, 18].map((index) => fields[index]),
    );
    expect(rows).toEqual([
      [
        'First name',
        'All Around (Average)',
        'All Around (Best)',
        'All Around (Last 3)',
        'Level 7 · Move up · 36.000',
      ],
      ['Tessa', '35.000', '35.000', '35.000', ''],
      ['Maya', '34.500', '37.000', '34.500', 'Reached'],
    ]);
  });

  test('has the table and the meets in its HTML, with names escaped', () => {
    expect(attachments[0].text).toMatch(
      /Tessa Chen.*Maya &lt;b&gt;.*34\.500.*Winter Dual.*Won by 1\.000/s,
    );
    expect(attachments[0].text).not.toContain('<b>');
  });
});

describe('with a gymnast who has left', () => {
  const dataset = patchDataset(TEAM_SEASON_DATASET, 'gymnasts', MAYA_ID, {
    hasLeft: true,
    levelId: 'level-9',
  });

  test('her school and team do not count her', async () => {
    await launchApp(dataset);
    await openTab('Roster');
    await pressButton(/^Northgate/);
    expect(screen.getByRole('button', { name: /^Northgate/ })).toHaveTextContent(/1 gymnast$/);
    expect(screen.getByRole('button', { name: /^Varsity/ })).toHaveTextContent(/1 gymnast$/);
  });

  test('a new team target ignores her level', async () => {
    await openTeamPage(dataset);
    await selectMenuItem('Northgate Varsity', 'Add target');
    expect(screen.getByRole('button', { name: /^Level/ })).toHaveTextContent(/Level 7/);
  });
});

describe('moving a gymnast who is entered in today’s meet', () => {
  let services;

  async function loadLevelIds() {
    const { gymnasts, entries } = await loadStoredDataset(services);
    return { gymnast: gymnasts[0].levelId, entry: entries[0].levelId };
  }

  beforeEach(async () => {
    services = await launchApp(buildMeetDataset({ 'Maya Alvarez': [9] }));
    await openTab('Roster');
    await selectMenuItem('Roster', 'Next season');
    await pressControl('checkbox', /^Maya/);
    await pressButton('To level…');
    await pressControl('radio', 'Level 8');
  });

  test.each([
    ['Update', 'level-8'],
    ['Leave as is', 'level-7'],
  ])('%s puts her entry at %s', async (buttonName, expectedLevelId) => {
    await pressButton(buttonName);
    expect(await loadLevelIds()).toEqual({ gymnast: 'level-8', entry: expectedLevelId });
  });

  test('Undo reverts both her level and her entry', async () => {
    await pressButton('Update');
    await pressButton('Undo');
    expect(await loadLevelIds()).toEqual({ gymnast: 'level-7', entry: 'level-7' });
  });
});
