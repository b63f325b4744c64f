import { wrapNameAndCaption } from '../../src/screens/MeetReportScreen/nameLines';
import { computeTableLayout } from '../../src/screens/MeetReportScreen/tableLayout';

function buildLayout({ eventCount = 4, value = 9500, width = 390, fontScale = 1 }) {
  const events = Array.from({ length: eventCount }, (_, id) => ({ id }));
  return computeTableLayout(
    { events, rows: [{ values: events.map(() => value) }] },
    width,
    fontScale,
  );
}

test.each([
  [{ width: 360 }, false, [4]],
  [{ width: 320 }, true, [4]],
  [{ fontScale: 1.3 }, true, [4]],
  [{ eventCount: 6, value: 14566, width: 320 }, true, [6]],
  [{ eventCount: 6, value: 14566, width: 320, fontScale: 1.3 }, true, [3, 3]],
  [{ eventCount: 6, value: 14566, width: 720 }, false, [6]],
])('a table of %j is stacked: %s, with event lines of %j', (options, isStacked, expectedCounts) => {
  const layout = buildLayout(options);
  expect([layout.isStacked, layout.eventLines.map((events) => events.length)]).toEqual([
    isStacked,
    expectedCounts,
  ]);
});

test('a short name and caption take one line each', () => {
  expect(wrapNameAndCaption('Maya Alvarez', 'Northgate JV · L5', buildLayout({}))).toEqual({
    nameLines: ['Maya Alvarez'],
    captionLines: ['Northgate JV · L5'],
  });
});

test('a double surname wraps after its hyphen', () => {
  const { nameLines } = wrapNameAndCaption(
    'Alexandra Montgomery-Jones',
    'Northgate',
    buildLayout({}),
  );
  expect(nameLines).toEqual(['Alexandra', 'Montgomery-', 'Jones']);
});

test('a caption wraps before its group', () => {
  const { captionLines } = wrapNameAndCaption(
    'Ann Lee',
    'Harbor Academy · L3 Child B',
    buildLayout({}),
  );
  expect(captionLines).toEqual(['Harbor Academy', 'L3 Child B']);
});

test('large text wraps sooner', () => {
  const layout = buildLayout({ width: 320, fontScale: 1.3 });
  expect(wrapNameAndCaption('Alexandra Montgomery-Jones', '', layout).nameLines).toHaveLength(2);
});

test('a long school below a long name keeps its end', () => {
  const { captionLines } = wrapNameAndCaption(
    'Alexandra Montgomery-Jones',
    '#101 Summit Gymnastics Academy South',
    buildLayout({ width: 320, fontScale: 1.3 }),
  );
  expect(captionLines).toEqual(['#101 Summit Gymnastics', 'Academy South']);
});
