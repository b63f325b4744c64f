import { screen, within } from '@testing-library/react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { TEXT_VARIANTS } from '../../src/theme';
import {
  launchApp,
  mountMoreRows,
  openTab,
  pressButton,
  selectMenuItem,
} from '../support/renderApp';
import { buildWeeklyDataset, splitAllAround, TEAM_SEASON_DATASET } from '../support/seasonDatasets';

const getFontStyle = (variant) => ({ fontSize: TEXT_VARIANTS[variant].fontSize });

async function openTeamPage() {
  await launchApp(TEAM_SEASON_DATASET);
  await openTab('Roster');
  await pressButton(/^Northgate/);
  await selectMenuItem('Northgate Varsity', 'View scores');
}

describe.each([
  { width: 320, eventVariant: 'scoreSmall', statVariant: 'scoreMedium', headerTotalCount: 0 },
  { width: 820, eventVariant: 'scoreMedium', statVariant: 'scoreLarge', headerTotalCount: 1 },
])('at a width of $width', ({ width, eventVariant, statVariant, headerTotalCount }) => {
  beforeEach(() => {
    useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width, height: 800 });
  });

  test(`Home shows event scores in ${eventVariant}`, async () => {
    await launchApp(buildWeeklyDataset([{ points: [9.15, 9, 9, 9] }]));
    const card = screen.getByRole('link', { name: /Maya Alvarez/ });
    expect(within(card).getByText('9.150')).toHaveStyle(getFontStyle(eventVariant));
  });

  test(`Progress shows its statistics in ${statVariant}`, async () => {
    await launchApp(buildWeeklyDataset([splitAllAround(35), splitAllAround(36)]));
    await openTab('Progress');
    expect(screen.getByText('35.500')).toHaveStyle(getFontStyle(statVariant));
  });

  test(`a team’s header shows ${headerTotalCount} best total`, async () => {
    await openTeamPage();
    expect(screen.queryAllByText('Best team total')).toHaveLength(headerTotalCount);
  });

  test('a team’s meet row has its outcome and total', async () => {
    await openTeamPage();
    await mountMoreRows();
    expect(screen.getByRole('button', { name: /Lost by/ })).toHaveTextContent(
      /Autumn DualLost by 0\.50035\.000/,
    );
  });
});
