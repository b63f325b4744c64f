import { buildDataset, MAYA_ID } from '../support/buildDataset';
import { openText, planImport } from '../support/spreadsheetHelpers';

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
