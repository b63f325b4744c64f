import { screen } from '@testing-library/react-native';
import { Line, Text } from 'react-native-svg';
import { Bar, Curve, Point } from 'victory-native';
import { buildDataset } from '../support/buildDataset';
import { launchApp, openTab, pressButton, pressControl, typeText } from '../support/renderApp';
import { addMoveUpTarget, buildWeeklyDataset, splitAllAround } from '../support/seasonDatasets';

const listProps = (type) => screen.UNSAFE_getAllByType(type).map(({ props }) => props);
const findChartLabel = (text) => listProps(Text).find(({ children }) => children === text);
const listDrawnValues = (shape) =>
  listProps(shape)
    .sort((left, right) => left.x - right.x)
    .map(({ datum }) => datum.y);

async function openProgress(dataset) {
  await launchApp(dataset);
  await openTab('Progress');
}

describe('with 14 rising meets at Level 4 and 10 at Level 5', () => {
  const buildRisingResults = (meetCount, firstTotal, levelId) =>
    Array.from({ length: meetCount }, (_, index) =>
      splitAllAround(firstTotal + index / 5, levelId),
    );

  beforeEach(() =>
    openProgress(
      buildWeeklyDataset([
        ...buildRisingResults(14, 35, 'level-4'),
        ...buildRisingResults(10, 32, 'level-5'),
      ]),
    ),
  );

  test('the trend and statistics are those of Level 5', () => {
    expect(
      screen.getByLabelText(/Up 1\.800 at Level 5\. Best 33\.800, Average 32\.900, Latest 33\.800/),
    ).toBeOnTheScreen();
  });

  test('the line is broken and labelled at the change of level', () => {
    expect(listProps(Curve).map(({ data }) => data.length)).toEqual([14, 10]);
    expect(findChartLabel('Level 5').x).toBeGreaterThan(listProps(Point)[13].x);
  });
});

test('a partial All Around is drawn at its own value', async () => {
  await openProgress(
    buildWeeklyDataset([splitAllAround(34.5), splitAllAround(34.6), { points: [8.7, 8.7, 8.7] }]),
  );
  const [first, second, partial] = listProps(Point);
  const pixelsPerPoint = (first.y - second.y) / 0.1;
  expect(34.6 - (partial.y - second.y) / pixelsPerPoint).toBeCloseTo(26.1);
});

test('an axis label with three decimals starts inside the chart', async () => {
  // The widest digit of Barlow Medium at 12 points is under 7 points wide.
  const maxLabelWidth = '36.150'.length * 7;
  await openProgress(buildWeeklyDataset([{ points: [9, 9, 9, 9.125] }, splitAllAround(36.3)]));
  expect(findChartLabel('36.150').x).toBeGreaterThanOrEqual(maxLabelWidth);
});

test('the level filter does not carry over to the next gymnast', async () => {
  const createMeet = (name, date, levelId) => ({
    name,
    date,
    scores: { 'Maya Alvarez': [9, 9, 9, 9], 'Tessa Chen': [8, 8, 8, 8] },
    entries: { 'Maya Alvarez': { levelId }, 'Tessa Chen': { levelId } },
  });
  await openProgress(
    buildDataset({
      meets: [createMeet('A', '2026-10-01', 'level-6'), createMeet('B', '2026-11-01', 'level-7')],
    }),
  );
  await pressButton(/Filter by level/);
  await pressControl('radio', 'Level 6');
  await pressButton(/Choose a gymnast/);
  await pressControl('radio', /Tessa Chen/);
  expect(listDrawnValues(Point)).toEqual([32000, 32000]);
});

describe('with three meets across a change of level and season', () => {
  beforeEach(async () => {
    await openProgress(
      buildWeeklyDataset([
        { date: '2026-12-01', points: [9.3] },
        { date: '2026-03-01', points: [9.1], levelId: 'level-6' },
        { date: '2026-11-01', points: [9.4] },
      ]),
    );
    await pressControl('tab', 'Vault');
  });

  test('acceptance check 9: three points or bars appear in date order', async () => {
    expect(listDrawnValues(Point)).toEqual([9100, 9400, 9300]);
    await pressControl('radio', 'Bar');
    expect(listDrawnValues(Bar)).toEqual([9100, 9400, 9300]);
  });

  test('the season filter follows the month in Settings', async () => {
    await openTab('Settings');
    await pressButton(/^Season starts in/);
    await pressControl('radio', 'December');
    await openTab('Progress');
    await pressButton(/Choose a season/);
    await pressControl('radio', '2025–26');
    expect(listDrawnValues(Point)).toEqual([9100, 9400]);
  });
});

describe('a target', () => {
  const dataset = buildWeeklyDataset([splitAllAround(35), splitAllAround(36)]);

  test('is added for her level, and shows what is left', async () => {
    await openProgress(dataset);
    await pressButton('Add target');
    typeText('Name', 'Move up');
    typeText('Score to reach', '36');
    await pressButton(/^How many times/);
    await pressControl('radio', 'twice');
    await pressButton('Save');
    expect(screen.getByRole('button', { name: /^Move up · 36\.000 twice/ })).toHaveTextContent(
      /Jun 13 · 1 more time to go/,
    );
  });

  test('is listed for a level at which she has no score yet', async () => {
    await openProgress(addMoveUpTarget(buildWeeklyDataset([splitAllAround(35, 'level-6')])));
    expect(screen.getByRole('button', { name: /^Move up/ })).toHaveTextContent(
      /Level 7 · No score to compare yet/,
    );
  });

  test('is a line on the chart at its score', async () => {
    await openProgress(addMoveUpTarget(dataset));
    const targetLine = listProps(Line).find(({ strokeDasharray }) => strokeDasharray);
    expect(targetLine.y1).toBeCloseTo(listProps(Point)[1].y);
  });

  test('can be edited', async () => {
    await openProgress(addMoveUpTarget(dataset));
    await pressButton(/^Move up/);
    expect(screen.getByLabelText('Score to reach')).toHaveDisplayValue('36.000');
    typeText('Score to reach', '36.225');
    await pressButton('Save');
    expect(screen.getByText('0.225 to go')).toBeOnTheScreen();
  });

  test('can be deleted from the list in Settings', async () => {
    await launchApp(addMoveUpTarget(dataset));
    await openTab('Settings');
    await pressButton(/^Targets/);
    await pressButton(/^Move up/);
    await pressButton('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No targets yet')).toBeOnTheScreen();
  });
});
