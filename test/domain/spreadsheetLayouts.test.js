import { getRoleKey } from '../../src/domain';
import { BARS_ID, VAULT_ID } from '../support/buildDataset';
import { describeGymnasts, findEntry, openText, planImport } from '../support/spreadsheetHelpers';

const listLevelNames = (lines) =>
  describeGymnasts(planImport(lines).dataset).map((text) => text.split(', ').at(-1));

describe('headers', () => {
  test.each([
    ['Athlete First Name,Athlete Last Name,Competition Level', 'firstName,lastName,level'],
    ['Parent Name,Child’s Name,D.O.B. (mm/dd/yy)', ',fullName,birthYear'],
    ['Nombre,Primer apellido,F. Nacimiento', 'firstName,lastName,birthYear'],
    ['Name,Team,Age Group', 'fullName,school,division'],
    ['Name,V,All Around Score', 'fullName,eventScore/vault,allAround'],
    ['Nombre,Paralelas,Barra', 'fullName,eventScore/uneven bars,eventScore/balance beam'],
    [
      'Nombre,Anillas,Paralelas,Barra',
      'fullName,eventScore/rings,eventScore/parallel bars,eventScore/high bar',
    ],
  ])('recognises %s', (header, expectedRoles) => {
    const row = header.replace(/[^,]+/g, 'x');
    expect(openText([header, row]).settings.roles.map(getRoleKey).join()).toBe(expectedRoles);
  });

  test('an entry form is read from the gymnasts’ header', () => {
    const { spreadsheet } = openText([
      'Club Name:,Elm,Date:,1/2/2027',
      'Coach First Name,Coach Last Name,,',
      'Athlete First Name,Athlete Last Name,Competition Level,',
      'Ivy,Stone,3,',
    ]);
    expect(spreadsheet.records).toMatchObject([{ line: 4 }]);
  });
});

describe('a header of two rows', () => {
  const HEADER_LINES = ['Name,Club,Level,Vault,,,Bars,,', ',,,SV,Score,Place,SV,Score,Place'];
  const ROW = 'Ivy Stone,Elm,7,10.0,9.1,2,9.8,8.9,4';

  test.each([
    ['upper', HEADER_LINES],
    ['lower', [',,,Vault,,,Bars,,', 'Name,Club,Level,D,Total,Rank,D,Total,Rank']],
  ])('gives the final scores if Name is in the %s row', (_description, headerLines) => {
    const { dataset } = planImport([...headerLines, ROW]);
    expect(findEntry(dataset, 'Ivy Stone').values).toEqual({ [VAULT_ID]: 9100, [BARS_ID]: 8900 });
  });

  test('gives each event its rank', () => {
    const { scores } = planImport([...HEADER_LINES, ROW]).dataset;
    expect(scores.map((score) => score.officialRank.position)).toEqual([2, 4]);
  });

  test('is ignored when repeated', () => {
    expect(
      planImport([...HEADER_LINES, ROW, ...HEADER_LINES, ROW.replace('Ivy', 'Ada')]),
    ).toMatchObject({ skippedRows: [], emptyRows: [] });
  });
});

describe('level headings', () => {
  const LINES = ['Name,Club', 'LEVEL 3 GIRLS,', 'Ivy Stone,Elm', 'Xcel Gold', 'Ada Fox,Elm'];

  test('give their level to the gymnasts below', () => {
    expect(listLevelNames(LINES)).toEqual(['Level 3', 'Xcel Gold']);
  });

  test('replace the question about the level', () => {
    expect(openText(LINES).questions.fields).toEqual(['gender', 'team']);
  });

  test('do not include a gymnast whose last name is a level', () => {
    const { dataset } = planImport([...LINES, 'Ava Gold,']);
    expect(dataset.gymnasts.at(-1)).toMatchObject({ firstName: 'Ava', lastName: 'Gold' });
  });
});

describe('merged cells', () => {
  const NAMES = ['Ivy Stone', 'Ada Fox', 'Bea Ray', 'Cat Lee'];

  function importDivisions(cells, levels = [3, 3, 3, 3]) {
    const rows = NAMES.map((name, index) => `${name},Elm,${levels[index]},9,${cells[index]}`);
    const { dataset } = planImport(['Name,Club,Level,VT,Division', ...rows]);
    return NAMES.map((name) => findEntry(dataset, name).division ?? '');
  }

  test('a merged division repeats', () => {
    expect(importDivisions(['A', '', 'B', ''])).toEqual(['A', 'A', 'B', 'B']);
  });

  test('a merged division ends with its level', () => {
    expect(importDivisions(['A', '', 'B', ''], [3, 3, 3, 4])).toEqual(['A', 'A', 'B', '']);
  });

  test('a blank division stays blank if other rows repeat theirs', () => {
    expect(importDivisions(['A', 'A', '', ''])).toEqual(['A', 'A', '', '']);
  });

  test('a merged level repeats', () => {
    expect(
      listLevelNames([
        'Club,Level,Name',
        'Elm,3,Ivy Stone',
        ',,Ada Fox',
        ',4,Bea Ray',
        ',,Cat Lee',
      ]),
    ).toEqual(['Level 3', 'Level 3', 'Level 4', 'Level 4']);
  });

  test('a ditto mark repeats the value above', () => {
    const { dataset } = planImport(['Club,Level,Name', 'Elm,3,Ivy Stone', 'same,"""",Ada Fox']);
    expect(describeGymnasts(dataset)[1]).toBe('Ada / Fox, Elm, Level 3, F, Level 3');
  });
});

describe('annotated names', () => {
  const planName = (name) => planImport(['Name,Club,Level', `${name},Elm,3`]);

  test.each(['1. Ivy Stone', '101 Ivy Stone', 'Ivy Stone (new)', 'Ivy Stone*', 'Ivy Stone - ill'])(
    '%j is Ivy Stone',
    (name) => {
      expect(planName(name).dataset.gymnasts).toMatchObject([
        { firstName: 'Ivy', lastName: 'Stone' },
      ]);
    },
  );

  test('a note quotes the text that is left out', () => {
    expect(planName('Ivy Stone (new)').notes).toMatchObject([
      { line: 2, params: { column: 'Name', value: '(new)' } },
    ]);
  });
});

test('a total with its count in the name column has no gymnast', () => {
  expect(planImport(['Club,Name,Level', 'Elm,Ivy Stone,3', 'Total,1,'])).toMatchObject({
    skippedRows: [],
    emptyRows: [{ line: 3 }],
  });
});
