import { screen } from '@testing-library/react-native';
import { buildDataset, patchDataset } from '../support/buildDataset';
import { DUAL_DATASET } from '../support/dualDataset';
import { launchApp, openMeet, pressButton, selectMenuItem, typeText } from '../support/renderApp';
import { loadStoredDataset } from '../support/storeHelpers';

const getTeamCard = (teamName) => screen.getByRole('button', { name: teamName });

describe('in a dual', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(DUAL_DATASET);
    await openMeet();
    await pressButton('Team Results');
  });

  async function addDeduction(amount, reason = '') {
    await selectMenuItem('Northgate Varsity', 'Add deduction');
    typeText('Points off', amount);
    typeText('Reason (optional)', reason);
    await pressButton('Save');
  }

  async function setOfficialRank(text) {
    await selectMenuItem('Northgate Varsity', 'Official place');
    typeText('Place', text);
    await pressButton('Save');
  }

  test('top N is stored with the meet', async () => {
    await pressButton('Count more scores');
    expect((await loadStoredDataset(services)).meets[0].topN).toBe(3);
  });

  test('top N stops at 1', async () => {
    await pressButton('Count fewer scores');
    expect(screen.getByRole('button', { name: 'Count fewer scores' })).toBeDisabled();
  });

  test('a team opens to show which scores counted', async () => {
    await pressButton(/^Northgate Varsity/);
    expect(
      screen.getByLabelText(/^Tessa Chen · Vault 8.600, dropped · Uneven Bars 7.900, counted/),
    ).toBeOnTheScreen();
  });

  test('the leader has no medal or margin while a routine is open', () => {
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(
      /^Northgate Varsity8 counting scores69\.800/,
    );
  });

  test('finishing the meet gives the medal and the margin', async () => {
    await pressButton('Back');
    await selectMenuItem('Winter Classic', 'Finish meet');
    await pressButton('Finish meet');
    await pressButton('Team Results');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/^1Northgate VarsityWon by 0\.100/);
  });

  test('Undo reopens a finished meet', async () => {
    await pressButton('Back');
    await selectMenuItem('Winter Classic', 'Finish meet');
    await pressButton('Finish meet');
    await pressButton('Undo');
    expect(screen.getByRole('radio', { name: 'Partial 1' })).toBeOnTheScreen();
  });

  test('the large total says when it is incomplete', async () => {
    await pressButton('Count more scores');
    expect(getTeamCard('Westfield Varsity')).toHaveTextContent(/69\.700Team totalincomplete/);
  });

  test('a team All Around that holds a partial one is flagged', async () => {
    await pressButton('Count more scores');
    expect(screen.getAllByText('includes a partial All Around')).toHaveLength(1);
  });

  test('a deduction can be edited', async () => {
    await addDeduction('.3', 'Out of order');
    await pressButton('Deduction · Out of order');
    typeText('Points off', '0,05');
    await pressButton('Save');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/69\.750Team total/);
  });

  test('a deduction can be removed', async () => {
    await addDeduction('.3');
    await pressButton('Deduction');
    await pressButton('Remove deduction');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/69\.800Team total/);
  });

  test('Undo restores a removed deduction', async () => {
    await addDeduction('.3');
    await pressButton('Deduction');
    await pressButton('Remove deduction');
    await pressButton('Undo');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/69\.500Team total/);
  });

  test.each([
    ['300', '', /^Enter points/],
    ['.3', 'x'.repeat(61), /60/],
  ])('the deduction "%s" with the reason "%s" is refused', async (amount, reason, message) => {
    await addDeduction(amount, reason);
    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect((await loadStoredDataset(services)).deductions).toEqual([]);
  });

  test('leaving a typed deduction asks first', async () => {
    await selectMenuItem('Northgate Varsity', 'Add deduction');
    typeText('Points off', '.3');
    await pressButton('Back');
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('an official place is shown', async () => {
    await setOfficialRank('3t');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/^3TNorthgate VarsityTied for 3rd/);
  });

  test('blank text clears an official place', async () => {
    await setOfficialRank('3');
    await setOfficialRank('');
    expect(getTeamCard('Northgate Varsity')).toHaveTextContent(/^Northgate Varsity8 counting/);
  });
});

describe('an opponent added by name', () => {
  let services;

  beforeEach(async () => {
    const scores = { 'Maya Alvarez': [9, 9, 9, 9], 'Tessa Chen': [8, 8, 8, 8] };
    services = await launchApp(buildDataset({ meets: [{ topN: 2, scores }] }));
    await openMeet();
    await selectMenuItem('Winter Classic', 'Edit');
    await pressButton('Add opponent');
    typeText('School or club', 'Elm Park');
    await pressButton('Save');
    await pressButton('Save');
  });

  async function enterTotals(floorTotal) {
    await pressButton('Enter totals only');
    for (const label of ['Vault', 'Uneven Bars', 'Balance Beam']) typeText(label, '17');
    typeText('Floor', floorTotal);
    await pressButton('Save');
  }

  test('wins on its totals alone', async () => {
    await enterTotals('17.35');
    expect(screen.getByText('Elm Park won by 0.350')).toBeOnTheScreen();
  });

  test('is not behind while one of its totals is missing', async () => {
    await enterTotals('');
    expect(screen.getByLabelText('Scoreboard')).toHaveTextContent(
      'Elm Park6 scores51.000Northgate8 scores68.000',
    );
  });

  test('stores no total if one lacks its decimal point', async () => {
    await enterTotals('1735');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Total must be 0–40/);
    expect((await loadStoredDataset(services)).teamTotals).toEqual([]);
  });

  test('can have its totals removed', async () => {
    await enterTotals('17');
    await pressButton('Edit totals');
    await pressButton('Remove totals');
    expect(screen.getByLabelText('Scoreboard')).toHaveTextContent(/^Elm Park0 scores–/);
  });
});

describe('finishing a meet that awaits only a team without gymnasts', () => {
  let services;
  const loadTeamIds = async () => (await loadStoredDataset(services)).meets[0].teamIds;

  beforeEach(async () => {
    const dataset = buildDataset({
      gymnasts: { 'Tessa Chen': { school: 'Westfield' } },
      meets: [{ scores: { 'Maya Alvarez': [9, 9, 9, 9] } }],
    });
    services = await launchApp(patchDataset(dataset, 'gymnasts', 'tessa-chen', { deleted: true }));
    await openMeet();
    await selectMenuItem('Winter Classic', 'Finish meet');
  });

  test('names the team', () => {
    expect(screen.getByText(/^Westfield Varsity has no gymnasts or totals/)).toBeOnTheScreen();
  });

  test('removes the team', async () => {
    await pressButton('Finish meet');
    expect(await loadTeamIds()).toEqual(['northgate-varsity']);
  });

  test('can be undone', async () => {
    await pressButton('Finish meet');
    await pressButton('Undo');
    expect(await loadTeamIds()).toEqual(['northgate-varsity', 'westfield-varsity']);
  });
});
