import { screen, within } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { buildMeetDataset } from '../support/buildDataset';
import { DUAL_DATASET } from '../support/dualDataset';
import { launchApp, openMeet } from '../support/renderApp';
import { openMaya } from '../support/scoringHelpers';

// React Native's Jest preset has large text.
describe.each([
  { width: 320, eventName: 'Bars', scrollingScoreboardCount: 1 },
  { width: 820, eventName: 'Uneven Bars', scrollingScoreboardCount: 0 },
])('at a width of $width', ({ width, eventName, scrollingScoreboardCount }) => {
  beforeEach(() => {
    useSafeAreaFrame.mockReturnValue({ x: 0, y: 0, width, height: 800 });
  });

  test(`Score Entry names an event "${eventName}"`, async () => {
    await openMaya(buildMeetDataset({ 'Maya Alvarez': [] }));
    expect(screen.getByText(eventName)).toBeOnTheScreen();
  });

  test(`${scrollingScoreboardCount} scoreboards scroll with a meet’s list`, async () => {
    await launchApp(DUAL_DATASET);
    await openMeet();
    const list = within(screen.UNSAFE_getAllByType(FlatList).at(-1));
    expect(screen.getByLabelText('Scoreboard')).toBeOnTheScreen();
    expect(list.queryAllByLabelText('Scoreboard')).toHaveLength(scrollingScoreboardCount);
  });
});
