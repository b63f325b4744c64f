import { describeGymnasts, openText, planImport } from '../support/spreadsheetHelpers';

const HEADER = 'Name,Club,Team,Level,Division,Vault';
const FIRST_ROW = 'Ivy Stone,Elm,JV,4,Jr A,9.1';

describe('a placeholder name', () => {
  test.each([
    'TBD TBD',
    'TBA',
    'T.B.D.',
    'TBD 2',
    'TBD (new girl)',
    'To be announced',
    'N/A',
    'NA NA',
    '-',
    '?',
    '? ?',
    'Por confirmar',
    'Sin nombre',
    'Pendiente',
  ])('%s is listed as a row without a gymnast', (name) => {
    expect(planImport([HEADER, `${name},Elm,JV,4,Jr A,`])).toMatchObject({
      emptyRows: [{ line: 2 }],
      dataset: { gymnasts: [] },
    });
  });

  test('is recognised in two name columns', () => {
    const { emptyRows } = planImport(['First,Last,Club,Level', 'Por definir,Por definir,Elm,4']);
    expect(emptyRows).toMatchObject([{ line: 2 }]);
  });

  test.each(['Emma TBD', 'Emma ?', '? Reyes'])('%s is skipped as incomplete', (name) => {
    expect(planImport([HEADER, `${name},Elm,JV,4,Jr A,9`]).skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.oneName' },
    ]);
  });

  test.each(['Na Li', 'Yuna Na', 'Nan Smith'])('does not include the real name %s', (name) => {
    expect(planImport([HEADER, `${name},Elm,JV,4,Jr A,9`]).dataset.gymnasts).toHaveLength(1);
  });
});

describe.each(['-', 'N/A', '?', 'TBD', 'Sin asignar'])('the placeholder %s', (placeholder) => {
  test.each([
    ['Club', `Ada Fox,${placeholder},JV,4,Jr A,9`],
    ['Team', `Ada Fox,Elm,${placeholder},4,Jr A,9`],
    ['Level', `Ada Fox,Elm,JV,${placeholder},Jr A,9`],
  ])('is a blank %s that does not repeat the row above', (column, row) => {
    expect(planImport([HEADER, FIRST_ROW, row]).skippedRows).toMatchObject([
      { line: 3, reasonKey: 'skipReasons.blank', params: { column } },
    ]);
  });

  test('is no division', () => {
    const planDivision = (text) => planImport([HEADER, FIRST_ROW, `Ada Fox,Elm,JV,4,${text},9`]);
    expect(planDivision(placeholder).dataset).toEqual(planDivision('').dataset);
  });

  test('in every row of a column makes the import ask for its value', () => {
    const lines = ['Name,Club,Team,Gender,Level', `Ada Fox,Elm,${placeholder},F,4`];
    expect(openText(lines).questions.fields).toEqual(['team']);
  });
});

test('a placeholder in the first row does not make Team the school', () => {
  const { settings } = openText(['Name,Team,Vault', 'Ivy Stone,-,9', 'Ada Fox,Varsity,9']);
  expect(settings.roles[1]).toEqual({ field: 'team' });
});

test('a row of dashes does not end a merged cell', () => {
  const { dataset } = planImport([HEADER, FIRST_ROW, '--,--,--,--,--,--', 'Ada Fox,,,4,Jr A,9']);
  expect(describeGymnasts(dataset).at(-1)).toBe('Ada / Fox, Elm, JV, F, Level 4');
});

test('a roster export keeps a team that is named like a placeholder', () => {
  const { dataset } = planImport([
    'school,team,team_gender,first_name,last_name,gender,level',
    'Elm,N/A,F,Ada,Fox,F,Level 4',
  ]);
  expect(describeGymnasts(dataset)).toEqual(['Ada / Fox, Elm, N/A, F, Level 4']);
});
