import { formatRosterCsv } from '../../src/domain';
import { captureErrorMessage } from '../support/domainHelpers';
import { openText, planImport } from '../support/spreadsheetHelpers';

const HEADER = 'school,team,team_gender,first_name,last_name,gender,level';
const ROW = 'Northgate,Varsity,F,Zoë,Núñez,F,Level 4';

const readLines = (...lines) => planImport(lines);

const importText = (text, dataset) => planImport(text, { dataset }).dataset;

const CLEAN_RESULT = importText(`${HEADER}\n${ROW}`);

test('creates the school, team and gymnast', () => {
  expect(CLEAN_RESULT).toMatchObject({
    schools: [{ id: 'new-1', name: 'Northgate' }],
    teams: [{ id: 'new-2', schoolId: 'new-1', name: 'Varsity', gender: 'F' }],
    gymnasts: [
      { teamId: 'new-2', firstName: 'Zoë', lastName: 'Núñez', gender: 'F', levelId: 'level-4' },
    ],
  });
});

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
  ['CR line ends', `${HEADER}\r${ROW}\r`],
  ['semicolons and a sep line', `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';')],
  ['a title and blank rows', `Roster, fall 2026\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
  ['quotes and stray spaces', `${HEADER}\n "Northgate" , Varsity ,"F", Zoë,Núñez ,F,"Level  4"`],
  [
    'reordered, respelled and extra columns',
    'Level,Notes,Last Name,FIRST NAME,Gender,Team,School,Team Gender\n4,x,Núñez,Zoë,F,Varsity,Northgate,F',
  ],
  ['a quoted word in an extra column', `${HEADER},notes\n${ROW},"best" vaulter`],
  ['gender words', `${HEADER}\nNorthgate,Varsity,Girls,Zoë,Núñez,female,4`],
  ['a blank team gender', `${HEADER}\nNorthgate,Varsity,,Zoë,Núñez,F,4`],
  ['a conflicting team gender', `${HEADER}\nNorthgate,Varsity,M,Zoë,Núñez,F,4`],
  ['full-width characters', `${HEADER}\nNorthgate,Varsity,Ｆ,Zoë,Núñez,Ｆ,４`],
  ['decomposed accents', `${HEADER}\n${ROW}`.normalize('NFD')],
  ['the level "DP 4"', `${HEADER}\nNorthgate,Varsity,F,Zoë,Núñez,F,DP 4`],
  ['the level "L4"', `${HEADER}\nNorthgate,Varsity,F,Zoë,Núñez,F,L4`],
  ['the level " level 4"', `${HEADER}\nNorthgate,Varsity,F,Zoë,Núñez,F, level 4`],
])('a file with %s equals the clean file', (_description, text) => {
  expect(importText(text)).toEqual(CLEAN_RESULT);
});

test('a second import adds nothing', () => {
  expect(importText(`${HEADER}\n${ROW.toUpperCase()}`, CLEAN_RESULT)).toEqual(CLEAN_RESULT);
});

test('an unknown level is created once', () => {
  const { levels } = importText(`${HEADER}\nN,V,F,A,A,F,Xcel Gold\nN,V,F,B,B,F,xcel gold`);
  expect(levels.filter((level) => !level.builtIn)).toMatchObject([
    { name: 'Xcel Gold', sortOrder: 11 },
  ]);
});

test('a team with women and men is Mixed', () => {
  expect(importText(`${HEADER}\nN,V,F,A,A,F,4\nN,V,F,B,B,boys,4`).teams[0].gender).toBe('Mixed');
});

test.each([
  ['N,V,F,,Lee,F,4', 'skipReasons.blank'],
  [',V,F,Ann,Lee,F,4', 'skipReasons.blank'],
  ['N,V,F,Ann,Lee,X,4', 'skipReasons.gender'],
  ['N,V,X,Ann,Lee,F,4', 'skipReasons.teamGender'],
  [`N,V,F,${'x'.repeat(41)},Lee,F,4`, 'skipReasons.tooLong'],
  ['N,V,F,Ann,Smith, Jr.,F,4', 'skipReasons.extraFields'],
  ['N,V,F,"Ann,Lee,F,4', 'skipReasons.unmatchedQuote'],
  ['N,V,F,Ann,Lee,F,#N/A', 'skipReasons.spreadsheetError'],
  ['Printed on Friday', 'skipReasons.noColumns'],
  [ROW, 'skipReasons.duplicate'],
])('skips the row %j with %s', (row, reasonKey) => {
  expect(readLines(HEADER, ROW, row).skippedRows).toMatchObject([{ line: 3, reasonKey }]);
});

test('reports the rows that two ditto marks enclose', () => {
  const { skippedRows } = readLines(`${HEADER},notes`, 'N,V,F,A,A,F,4,"', 'N,V,F,B,B,F,4,"', ROW);
  expect(skippedRows).toEqual([
    { line: 2, name: 'A A', reasonKey: 'skipReasons.enclosedRows', params: { lastLine: 3 } },
  ]);
});

test('line numbers count quoted line breaks and blank lines', () => {
  expect(
    readLines('Title', HEADER, '"North\r\ngate",V,F,A,A,F,4', '', 'N,V,F,B,B,X,4').skippedRows,
  ).toMatchObject([{ line: 6 }]);
});

test.each([
  [
    'more than 50,000 lines',
    Buffer.from(`${HEADER}${'\nx'.repeat(50000)}`),
    'more than 50000 lines',
  ],
  ['more than 5 MB', Buffer.alloc(5 * 1024 * 1024 + 1, 'x'), 'The limit is 5 MB'],
  [
    'more than 200 columns',
    Buffer.from(`${HEADER}${',x'.repeat(200)}\n${ROW}`),
    'more than 200 columns',
  ],
  ['a workbook', Buffer.from('PK\x03\x04rest'), 'spreadsheet workbook'],
  [
    'Latin-1 text',
    Buffer.from(`${HEADER}\n${ROW}`, 'latin1'),
    'not UTF-8 text. Save it as “CSV UTF-8”',
  ],
  ['UTF-16 text', Buffer.from(`\uFEFF${HEADER}`, 'utf16le'), 'not UTF-8 text'],
  ['an empty file', Buffer.from(''), 'no rows'],
  ['only a header', Buffer.from(HEADER), 'no rows'],
])('rejects %s', (_description, bytes, expectedMessage) => {
  expect(captureErrorMessage(() => openText(bytes))).toContain(expectedMessage);
});

test('the template is the seven headers with a byte-order mark and CRLF', () => {
  expect(formatRosterCsv([], {})).toBe(`\uFEFF${HEADER}\r\n`);
});

test('accepts exactly 50,000 lines', () => {
  expect(openText(`${HEADER}${'\n'.repeat(49999)}${ROW}\n`).spreadsheet.records).toHaveLength(1);
});
