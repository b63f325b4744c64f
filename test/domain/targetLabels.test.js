import { computeChartLayout } from '../../src/components/season/chart/chartScales';
import { positionTargetLabels } from '../../src/components/season/chart/targetLabels';

const TARGET = { id: 'move-up', name: 'Move up', value: 36000 };
const LAYOUT = computeChartLayout({
  pointCount: 4,
  width: 300,
  top: 24,
  minValue: 30000,
  maxValue: 40000,
});

function positionLabels(values, targets = [TARGET]) {
  const points = values.map((value) => ({ value, segmentKey: 'level-4' }));
  return positionTargetLabels(targets, points, LAYOUT);
}

test('a label is above its line if the curve is below', () => {
  const [label] = positionLabels([35500, 35500, 35500, 35500]);
  expect(label.y).toBeLessThan(LAYOUT.getY(TARGET.value));
});

test('a label is below its line if the curve is just above', () => {
  const [label] = positionLabels([36500, 36500, 36500, 36500]);
  expect(label.y).toBeGreaterThan(LAYOUT.getY(TARGET.value));
});

test('a label omits a name that is wider than its segment', () => {
  const targets = [{ ...TARGET, name: 'Clasificación al campeonato del estado' }];
  expect(positionLabels([31000, 31000, 31000, 31000], targets)).toMatchObject([{ text: '36.000' }]);
});

test('a target between two close ones has no label', () => {
  const targets = [35800, 36000, 36200].map((value) => ({ ...TARGET, id: value, value }));
  const labels = positionLabels([31000, 31000, 31000, 31000], targets);
  expect(labels.map(({ id }) => id)).toEqual([35800, 36200]);
});
