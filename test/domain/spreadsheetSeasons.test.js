import { buildDataset, buildMeetDataset, MAYA_ID } from '../support/buildDataset';
import { describeGymnasts, openText, planImport } from '../support/spreadsheetHelpers';

const dataset = buildDataset({ gymnasts: { 'Maya Alvarez': {} } });
const listLines = (dates) => [
  'Meet,Date,Level,VT',
  ...dates.map((date, index) => `Cup ${index},"${date}",${index + 3},9`),
];
const importDates = (dates, answers) =>
  planImport(listLines(dates), { dataset, gymnastId: MAYA_ID, ...answers }).dataset.meets.map(
    (meet) => meet.date,
  );

test('a file without names asks whose scores they are', () => {
  expect(openText(listLines(['2026-10-03']), { dataset }).questions.fields).toEqual(['gymnast']);
});

test.each([
  '2026-10-03',
  '2026/10/03 00:00',
  'Oct 3, 2026',
  '3 de octubre de 2026',
  '3-Oct-26',
  '46298',
])('reads the date %j', (text) => {
  expect(importDates([text])).toEqual(['2026-10-03']);
});

test('one unambiguous date settles the others', () => {
  expect(importDates(['3/10/2026', '25/10/2026'])).toEqual(['2026-10-03', '2026-10-25']);
});

test('asks about a date that reads two ways', () => {
  expect(openText(listLines(['3/10/2026', '4/11/2026'])).questions.ambiguousDate).toEqual({
    text: '3/10/2026',
    monthFirst: '2026-03-10',
    dayFirst: '2026-10-03',
  });
});

test('one answer applies to every date', () => {
  expect(importDates(['3/10/2026', '4/11/2026'], { dateOrder: 'dayFirst' })).toEqual([
    '2026-10-03',
    '2026-11-04',
  ]);
});

test('a new gymnast gets her latest level, and each entry its own', () => {
  const lines = listLines(['2026-01-10', '2027-01-10', '2026-06-10']);
  expect(planImport(lines, { gymnastName: 'Ivy Stone', school: 'Elm' }).dataset).toMatchObject({
    gymnasts: [{ levelId: 'level-4' }],
    entries: [{ levelId: 'level-3' }, { levelId: 'level-4' }, { levelId: 'level-5' }],
  });
});

describe('a second row for one meet', () => {
  const LINES = ['Meet,Date,Level,VT', 'State,2025-03-15,3,9.4', 'Cup,2026-12-19,5,9'];

  test.each([',,,9.2', 'Cup,2026-12-19,4,9.2'])(
    'such as %j is skipped in a file without names',
    (line) => {
      const plan = planImport([...LINES, line], { gymnastName: 'Ivy Stone', school: 'Elm' });
      expect(plan).toMatchObject({
        dataset: { gymnasts: [{ levelId: 'level-5' }] },
        skippedRows: [{ line: 4, reasonKey: 'skipReasons.duplicate' }],
      });
    },
  );

  test('with a blank level is not a namesake', () => {
    const lines = [...LINES, ',,,9.2'].map(
      (line, index) => `${line},${index ? 'Ivy Stone' : 'Name'}`,
    );
    expect(planImport(lines, { school: 'Elm' }).dataset.gymnasts).toHaveLength(1);
  });
});

test('the new gymnast of a file without names joins a team named for her gender', () => {
  const plan = planImport(listLines(['2026-01-10']), { gymnastName: 'Ivy Stone', school: 'Elm' });
  expect(describeGymnasts(plan.dataset)).toEqual(['Ivy / Stone, Elm, Girls, F, Level 3']);
});

describe('a row without a date', () => {
  const importMeetNames = (name) =>
    planImport(['Meet,VT', 'Pumpkin,9', `${name},9.3`], {
      dataset,
      gymnastId: MAYA_ID,
    }).dataset.meets.map((meet) => meet.name);

  test.each(['Average', 'Best', 'Season High', 'PB', 'Avg.', 'Mejor nota'])(
    'named %j is no meet',
    (name) => {
      expect(importMeetNames(name)).toEqual(['Pumpkin']);
    },
  );

  test.each(['Varsity 1', 'Best of the West'])('named %j is a meet', (name) => {
    expect(importMeetNames(name)).toEqual(['Pumpkin', name]);
  });
});

describe('results without a level', () => {
  const importResults = (date, answers) =>
    planImport(['Meet,Date,VT', `Cup,${date},9`], {
      dataset,
      gymnastId: MAYA_ID,
      now: new Date(2027, 1, 1, 12).getTime(),
      ...answers,
    });

  test('name the level assumed for a past meet', () => {
    expect(importResults('2026-01-10').assumedLevels).toMatchObject([{ id: 'level-7' }]);
  });

  test('assume no level for today’s meet', () => {
    expect(importResults('2027-02-01').assumedLevels).toEqual([]);
  });

  test('take the chosen level, which leaves the roster as it is', () => {
    expect(importResults('2026-01-10', { resultLevelId: 'level-6' }).dataset).toMatchObject({
      gymnasts: [{ levelId: 'level-7' }],
      entries: [{ levelId: 'level-6' }],
    });
  });
});

test.each([
  ['2027-01-20', ['Maya Alvarez (Level 7 → Level 3)']],
  ['2026-01-20', []],
])('results of %s, beside a meet of 2027-01-09, offer the level changes %j', (date, expected) => {
  const options = { dataset: buildMeetDataset({ 'Maya Alvarez': [9] }), gymnastId: MAYA_ID };
  expect(planImport(listLines([date]), options).levelChanges).toEqual(expected);
});
