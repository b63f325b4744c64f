import {
  buildMeetReport,
  buildReportEmail,
  createSort,
  indexTables,
  parseCsv,
} from '../../src/domain';
import { buildDataset, buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { buildDisplay, buildSheet } from '../support/domainHelpers';

function buildEmail(dataset, formats, locale) {
  const reports = dataset.meets.map((meet) =>
    buildMeetReport(buildSheet(dataset, meet), indexTables(dataset)),
  );
  return buildReportEmail(reports, formats, buildDisplay(dataset, locale));
}

const buildFileText = (dataset, format, locale) =>
  buildEmail(dataset, [format], locale).files[0].text;
const buildCsvRows = (dataset) =>
  parseCsv(buildFileText(dataset, 'csv'), ',').map((record) => record.fields);

const TWO_GYMNASTS = buildMeetDataset({
  'Maya Alvarez': [9.5, 9.2, 9, 9.3],
  'Tessa Chen': [8.075],
});

test('the CSV is one table with numeric scores and a partial column', () => {
  expect(buildFileText(TWO_GYMNASTS, 'csv').split('\r\n')).toEqual([
    '\uFEFFPlace,First name,Last name,School,Team,Level,Vault,Uneven Bars,Balance Beam,Floor,All Around,Partial,Vault place,Uneven Bars place,Balance Beam place,Floor place',
    '1,Maya,Alvarez,Northgate,Varsity,Level 7,9.500,9.200,9.000,9.300,37.000,,1,1,1,1',
    ',Tessa,Chen,Northgate,Varsity,Level 7,8.075,,,,8.075,partial,2,,,',
    '',
  ]);
});

test('the CSV of a meet with both genders names the gender of rows and events', () => {
  const [header, ...rows] = buildCsvRows(
    buildMeetDataset({ 'Al A': [14], 'Bea B': [9] }, { gymnasts: { 'Al A': { gender: 'M' } } }),
  );
  const readColumn = (name) => rows.map((row) => row[header.indexOf(name)]);
  expect(['Gender', 'Vault (Women)', 'Floor (Men)'].map(readColumn)).toEqual([
    ['Women', 'Men'],
    ['9.000', ''],
    ['', '14.000'],
  ]);
});

test('the CSV of several meets names the meet on each row', () => {
  const scores = { 'Maya Alvarez': [9] };
  const rows = buildCsvRows(
    buildDataset({ meets: [{ scores }, { name: 'Opener', date: '2026-10-01', scores }] }),
  );
  expect(rows.map((row) => row.slice(0, 2))).toEqual([
    ['Meet', 'Date'],
    ['Winter Classic', '2027-01-09'],
    ['Opener', '2026-10-01'],
  ]);
});

test('every format states that several levels are ranked together', () => {
  const dataset = buildDataset({
    gymnasts: { 'Ann A': { levelId: 'level-4' } },
    meets: [{ ranksLevelsTogether: true, scores: { 'Ann A': [8], 'Bea B': [9] } }],
  });
  expect(buildEmail(dataset, ['txt']).body).toContain('All levels ranked together');
  expect(buildFileText(dataset, 'html')).toContain('All levels ranked together');
  expect(buildFileText(dataset, 'csv')).toContain('Place (all levels together)');
});

test('every format marks an event outside the All Around', () => {
  const dataset = buildMeetDataset(
    { 'Ann A': [9, 9, 9, 9, 7] },
    { events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }] },
  );
  expect(buildEmail(dataset, ['txt']).body).toContain('Tumbling 7.000 (Not in All Around)');
  expect(buildFileText(dataset, 'html')).toContain('Not in totals: Tumbling');
  expect(buildFileText(dataset, 'csv')).toContain('Tumbling · Not in All Around');
});

test('the HTML has no script or external resource', () => {
  expect(buildFileText(TWO_GYMNASTS, 'html')).not.toMatch(/<script|<link|src=|url\(|@import/);
});

test('the HTML has a place under each event score', () => {
  expect(buildFileText(TWO_GYMNASTS, 'html')).toContain('8.075<small>2</small>');
});

test('the CSV’s Place is the All Around place whatever the sort', () => {
  const dataset = buildMeetDataset({ 'Ann A': [9.9, 8, 8, 8], 'Bea B': [9, 9, 9, 9] });
  const report = buildMeetReport(buildSheet(dataset), indexTables(dataset), {
    sort: createSort(VAULT_ID),
  });

  expect(buildReportEmail([report], ['csv'], buildDisplay(dataset)).files[0].text).toMatch(
    /\n2,Ann.*\n1,Bea/s,
  );
});

test('the HTML follows the language', () => {
  expect(buildFileText(TWO_GYMNASTS, 'html', 'es')).toMatch(
    /lang="es".*9 de enero de 2027.*Barras asimétricas/s,
  );
});

test('text over 20,000 characters is attached, and the body says so', () => {
  const scores = Object.fromEntries(
    Array.from({ length: 250 }, (_, index) => [`Gymnast ${index}`, [9, 9, 9, 9]]),
  );
  expect(buildEmail(buildMeetDataset(scores), ['txt'])).toMatchObject({
    body: expect.stringContaining('attached as a text file'),
    files: [
      { name: 'Winter-Classic-2027-01-09.txt', text: expect.stringContaining('Gymnast 249') },
    ],
  });
});

describe('names with special characters', () => {
  const dataset = buildDataset({
    gymnasts: {
      'Zoë Núñez': { school: 'Flip & <Twist>' },
      '=1+1 Smith, Jr.': { school: 'Flip & <Twist>' },
    },
    meets: [
      {
        name: 'State [L5] 1/2',
        location: '<b>Hall</b>',
        scores: { 'Zoë Núñez': [9.5, 9, 9, 9], '=1+1 Smith, Jr.': [9, 9, 9, 9] },
      },
    ],
  });

  test('are escaped in HTML', () => {
    const html = buildFileText(dataset, 'html');
    expect(html).toContain('Zoë Núñez<small>Flip &amp; &lt;Twist&gt; Varsity');
    expect(html).not.toMatch(/<Twist>|<b>/);
  });

  test('are quoted and cannot run as formulas in CSV', () => {
    expect(buildFileText(dataset, 'csv')).toContain(`2,'=1+1,"Smith, Jr.",Flip & <Twist>,`);
  });

  test('are unchanged in text', () => {
    expect(buildEmail(dataset, ['txt'])).toMatchObject({
      subject: 'Results: State [L5] 1/2 · Jan 9, 2027',
      body: expect.stringContaining('2. =1+1 Smith, Jr. (Flip & <Twist> Varsity · Level 7)'),
    });
  });

  test('are removed from file names', () => {
    expect(buildEmail(dataset, ['html', 'csv']).files.map((file) => file.name)).toEqual([
      'State-L5-1-2-2027-01-09.html',
      'State-L5-1-2-2027-01-09.csv',
    ]);
  });
});

test('a name in translation syntax is not interpolated', () => {
  const dataset = buildDataset({
    meets: [{ name: '$t(common.save) {{topic}}', scores: { 'A A': [9], 'B B': [8] } }],
  });
  expect(buildEmail(dataset, ['txt']).subject).toBe(
    'Results: $t(common.save) {{topic}} · Jan 9, 2027',
  );
});
