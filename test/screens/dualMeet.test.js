import { screen } from '@testing-library/react-native';
import { DUAL_DATASET } from '../support/dualDataset';
import {
  launchApp,
  mountMoreRows,
  openMeet,
  openTab,
  pickFile,
  pressButton,
  pressControl,
  relaunchApp,
  selectMenuItem,
  typeText,
} from '../support/renderApp';

/*
 * The top two scores on each event:
 *
 *                    Vault      Bars       Beam       Floor      Deduction
 * Westfield Varsity  8.9 + 8.7  8.6 + 8.5  8.7 + 8.5  9.0 + 8.8
 * Northgate Varsity  9.0 + 8.6  8.8 + 8.5  8.8 + 8.4  9.1 + 8.7  0.3
 * Westfield JV       7.9 + 7.7  6.8 + 6.4  7.4 + 7.3  7.8 + 7.6
 * Northgate JV       8.0 + 7.8  6.5 + 6.0  7.6 + 7.2  7.9 + 7.7
 *
 * Ruby's 9.4 on vault is an exhibition, and Anna's 8.8 on bars counts for varsity instead of JV.
 */
const EXPECTED_CARDS = [
  /^1Westfield VarsityWon by 0.10069.700Team totalVault17.600Bars17.100Beam17.200Floor17.800$/,
  /^2Northgate Varsity4 gymnasts69.600Team totalVault17.600Bars17.300Beam17.200Floor17.800$/,
  /^1Westfield JVWon by 0.20058.900Team totalVault15.600Bars13.200Beam14.700Floor15.400$/,
  /^2Northgate JV3 gymnasts58.700Team totalVault15.800Bars12.500Beam14.800Floor15.600$/,
];

function expectFinalStandings() {
  const cards = screen.getAllByRole('button', { name: 'Team total' });
  expect(cards).toHaveLength(EXPECTED_CARDS.length);
  cards.forEach((card, index) => expect(card).toHaveTextContent(EXPECTED_CARDS[index]));
}

async function openTeamResults() {
  await openMeet();
  await pressButton('Team Results');
  await mountMoreRows();
}

describe('a varsity and JV dual with an exhibition, a borrowed gymnast, a scratch and a deduction', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(DUAL_DATASET);
    await openMeet();
    await pressControl('radio', 'All 10');
    await pressButton('Filters');
    await pressButton(/Filter by team$/);
    await pressControl('radio', 'Northgate Varsity');
    await pressButton('Ruby Walsh');
    await selectMenuItem('Vault', 'Exhibition');
    await selectMenuItem('Balance Beam', 'Scratch');
    await pressButton('Save');

    await pressButton(/Filter by team$/);
    await pressControl('radio', 'Northgate JV');
    await pressButton('Anna Okafor');
    await selectMenuItem('Uneven Bars', 'Counts for…');
    await pressControl('radio', 'Northgate Varsity');
    await pressButton('Save');

    await pressButton('Team Results');
    await mountMoreRows();
    await selectMenuItem('Northgate Varsity', 'Add deduction');
    typeText('Points off', '0.3');
    await pressButton('Save');
  });

  test('has the expected totals and winners', () => {
    expectFinalStandings();
  });

  test('shows the marks among a team’s scores', async () => {
    await pressButton('4 gymnasts');
    expect(screen.getByText('Vault: Exhibition · Beam: Scratch')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(
        'Anna Okafor · Uneven Bars 8.800, counted · Bars: Counts for Northgate Varsity',
      ),
    ).toBeOnTheScreen();
  });

  test('has the same standings after a relaunch', async () => {
    await relaunchApp(services);
    await openTeamResults();
    expectFinalStandings();
  });

  test('has the same standings on a second phone after a sync', async () => {
    await pressButton('Back');
    await selectMenuItem('Winter Classic', 'Send this meet');
    screen.unmount();

    const otherServices = await launchApp(DUAL_DATASET);
    await openTab('Settings');
    await pressButton(/^Sync/);
    await pickFile(otherServices, services.calls.sharedFiles.at(-1).text);
    await pressButton('Sync');
    await relaunchApp(otherServices);
    await openTeamResults();
    expectFinalStandings();
  });
});
