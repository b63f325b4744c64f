import { screen } from '@testing-library/react-native';
import { BARS_ID, buildDataset, VAULT_ID } from '../support/buildDataset';
import {
  fillGymnastForm,
  getFocusedLabel,
  pressButton,
  pressControl,
  selectMenuItem,
  typeText,
} from '../support/renderApp';
import { listScoreLabels, openVault, selectRoutineAction } from '../support/scoringHelpers';
import { loadStoredValues } from '../support/storeHelpers';

const GYMNASTS = {
  'Maya Alvarez': {},
  'Tessa Chen': {},
  'Zoe Dubois': {},
  'Ann Lee': { team: 'JV' },
};
const OPENER = {
  name: 'Opener',
  date: '2026-10-01',
  scores: { 'Maya Alvarez': [9], 'Zoe Dubois': [8.5] },
  routines: {
    'Zoe Dubois': { [VAULT_ID]: { order: 1 } },
    'Maya Alvarez': { [VAULT_ID]: { order: 2 } },
  },
};

describe('the Line-up screen', () => {
  beforeEach(async () => {
    await openVault(buildDataset({ gymnasts: GYMNASTS, meets: [{}, OPENER] }));
    typeText('Maya Alvarez', '');
    await pressButton('Line-up');
    await pressButton(/^Add Zoe Dubois/);
    await pressButton(/^Add Tessa Chen/);
  });

  async function expectScoringOrder(expectedLabels) {
    await pressButton('Done');
    expect(listScoreLabels()).toEqual(expectedLabels);
  }

  test('orders the gymnasts as they are tapped', async () => {
    await expectScoringOrder(['Ann Lee', 'Zoe Dubois', 'Tessa Chen']);
  });

  test('Score by event continues on the first gymnast of the new line-up', async () => {
    await pressButton('Done');
    expect(getFocusedLabel()).toBe('Zoe Dubois');
  });

  test('adding an absent gymnast ends her absence', async () => {
    await selectMenuItem('Maya Alvarez', 'Absent');
    await pressButton(/^Add Maya Alvarez/);
    expect(screen.getByRole('heading', { name: /3 up/ })).toBeOnTheScreen();
  });

  test('moves a gymnast up', async () => {
    await selectMenuItem('Tessa Chen', 'Move up');
    await expectScoringOrder(['Ann Lee', 'Tessa Chen', 'Zoe Dubois']);
  });

  test('removes a gymnast', async () => {
    await selectMenuItem('Zoe Dubois', 'Remove from line-up');
    await expectScoringOrder(['Ann Lee', 'Tessa Chen']);
  });

  test('borrows a gymnast from another team', async () => {
    await pressButton('From another team');
    await pressControl('radio', /Ann Lee/);
    await expectScoringOrder(['Zoe Dubois', 'Tessa Chen', 'Ann Lee']);
    expect(screen.getByText('From JV')).toBeOnTheScreen();
  });

  test("reuses the last meet's line-ups", async () => {
    await pressButton('Use the last meet’s line-ups');
    await expectScoringOrder(['Ann Lee', 'Zoe Dubois', 'Maya Alvarez']);
  });

  test('shows each average and their total', async () => {
    await pressButton('Add Maya Alvarez, Average 9.000');
    expect(screen.getByRole('heading', { name: /3 up/ })).toHaveTextContent(/17\.500$/);
  });
});

describe('Score by event with line-ups', () => {
  let services;

  beforeEach(async () => {
    const gymnasts = { ...GYMNASTS, 'Ann Lee': { school: 'Westfield' } };
    const routines = { ...OPENER.routines, 'Ann Lee': { [BARS_ID]: { order: 1 } } };
    services = await openVault(buildDataset({ gymnasts, meets: [{ routines }] }));
  });

  test("one tap stores the score and opens the other team's routine on its event", async () => {
    typeText('Zoe Dubois', '925');
    await pressButton('Switch to Westfield Varsity, Bars · Ann Lee');
    expect(await loadStoredValues(services)).toEqual([9250]);
    expect(screen.getByRole('heading', { name: 'Uneven Bars' })).toBeOnTheScreen();
    expect(getFocusedLabel()).toBe('Ann Lee');
  });

  test("another event opens on the same team's line-up", async () => {
    typeText('Ann Lee', '');
    await pressControl('tab', 'Bars');
    expect(getFocusedLabel()).toBe('Ann Lee');
  });

  test('the header shows the scoreboard', async () => {
    typeText('Zoe Dubois', '925');
    typeText('Ann Lee', '8');
    await pressButton('Next');
    expect(screen.getByText('Northgate 9.250 · Westfield 8.000')).toBeOnTheScreen();
  });

  test('a substitute is added at the end and focused', async () => {
    await pressButton('Add a substitute');
    await pressControl('radio', 'Tessa Chen');
    expect(listScoreLabels()).toEqual(['Zoe Dubois', 'Maya Alvarez', 'Tessa Chen', 'Ann Lee']);
    expect(getFocusedLabel()).toBe('Tessa Chen');
  });

  test('a substitute who is new to the roster joins the line-up', async () => {
    await pressButton('Add a substitute');
    await pressButton('Add gymnast');
    await fillGymnastForm('Nia', 'Young');
    await pressButton('Save');
    expect(listScoreLabels()).toEqual(['Zoe Dubois', 'Maya Alvarez', 'Nia Young', 'Ann Lee']);
  });

  test('a new substitute starts at the level of her team', async () => {
    await pressButton('Add a substitute');
    await pressButton('Add gymnast');
    expect(screen.getByRole('button', { name: 'Level, Level 7' })).toBeOnTheScreen();
  });

  test('a substitute can take the position of the focused gymnast', async () => {
    await selectRoutineAction('Replace with a substitute');
    await pressControl('radio', 'Tessa Chen');
    expect(listScoreLabels()).toEqual(['Tessa Chen', 'Maya Alvarez', 'Ann Lee']);
  });

  test("an exhibition leaves the team's total", async () => {
    typeText('Zoe Dubois', '925');
    await selectRoutineAction('Exhibition');
    typeText('Maya Alvarez', '8');
    await pressButton('Next');
    expect(screen.getByRole('heading', { name: /^Northgate/ })).toHaveTextContent(/Top 38\.000$/);
  });

  test('a scratch is marked', async () => {
    await selectRoutineAction('Scratch');
    expect(screen.getByText('Scratch')).toBeOnTheScreen();
  });

  test.each(['Scratch', 'Absent'])('%s moves the focus to the next gymnast', async (actionName) => {
    await selectRoutineAction(actionName);
    expect(getFocusedLabel()).toBe('Maya Alvarez');
  });

  test('an event opens on a line-up before a team that has none', async () => {
    await pressControl('tab', 'Bars');
    expect(getFocusedLabel()).toBe('Ann Lee');
  });

  test('Move this score lists the line-up first', async () => {
    typeText('Maya Alvarez', '925');
    await selectRoutineAction('Move this score');
    expect(screen.getAllByRole('radio', { name: /Varsity/ })[0]).toHaveTextContent(/Zoe Dubois/);
  });

  test('a move to a field with an error swaps with its stored score', async () => {
    typeText('Maya Alvarez', '8');
    await pressButton('Next');
    typeText('Maya Alvarez', '95');
    typeText('Zoe Dubois', '925');
    await selectRoutineAction('Move this score');
    await pressControl('radio', /Maya Alvarez/);
    expect(screen.getByLabelText('Zoe Dubois')).toHaveDisplayValue('8.000');
  });

  test('a routine that counts for another team is listed with that team', async () => {
    await selectRoutineAction('Counts for…');
    await pressControl('radio', 'Westfield Varsity');
    expect(listScoreLabels()).toEqual(['Maya Alvarez', 'Zoe Dubois', 'Ann Lee']);
  });
});

describe('the team buttons of a varsity and JV dual', () => {
  beforeEach(async () => {
    const juniorVarsity = { team: 'JV', levelId: 'level-4' };
    const gymnasts = {
      ...GYMNASTS,
      'Ann Lee': juniorVarsity,
      'Mia Frost': { ...juniorVarsity, school: 'Westfield' },
      'Ivy Adams': { school: 'Westfield' },
    };
    const routines = { ...OPENER.routines, 'Ivy Adams': { 'event-f-floor': { order: 1 } } };
    await openVault(buildDataset({ gymnasts, meets: [{ routines }] }));
  });

  test('start with the opponent', () => {
    expect(screen.getAllByRole('button', { name: /^Switch to/ })[0]).toHaveTextContent(/Ivy Adams/);
  });

  test('suggest the event on which a team has a line-up', () => {
    expect(screen.getByRole('button', { name: /^Switch to Westfield Varsity/ })).toHaveTextContent(
      /Floor/,
    );
  });
});
