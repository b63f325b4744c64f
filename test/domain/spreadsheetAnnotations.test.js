import { describeGymnasts, findEntry, openText, planImport } from '../support/spreadsheetHelpers';

const IVY_STONE = 'Ivy / Stone, Elm, Level 4, F, Level 4';

const planName = (name) => planImport(['Name,Club,Level,Vault', `${name},Elm,4,9.1`]);
const planLastName = (name) => planImport(['First,Last,Club,Level', `Ivy,${name},Elm,4`]);

describe('text beside a name', () => {
  test.each(['Ivy Stone 11', 'Ivy Stone #12', 'Ivy Stone?', 'Ivy Stone JV'])(
    'is no part of the full name %s',
    (name) => {
      expect(describeGymnasts(planName(name).dataset)).toEqual([IVY_STONE]);
    },
  );

  test.each(['Stone*', 'Stone (injured)'])('is no part of the last name %s', (name) => {
    expect(describeGymnasts(planLastName(name).dataset)).toEqual([IVY_STONE]);
  });

  test('does not include the number that distinguishes a namesake', () => {
    expect(planLastName('Stone 2').dataset.gymnasts).toMatchObject([{ lastName: 'Stone 2' }]);
  });

  test('does not include the question mark of a spreadsheet error', () => {
    expect(planLastName('#NAME?').skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.spreadsheetError' },
    ]);
  });

  test.each(['Ivy Stone (ex)', 'Ivy Stone - EXH', 'Ivy Stone EX'])(
    'makes the routines of %s exhibitions',
    (name) => {
      const { routines } = findEntry(planName(name).dataset, 'Ivy Stone');
      expect(routines[0]).toMatchObject({ value: 9100, isExhibition: true });
    },
  );
});

describe('a name column', () => {
  test.each(['Team Avg', 'Season High', 'Top 3', 'Start Value', 'Junior Varsity', 'Nota media'])(
    'has no gymnast called %s',
    (label) => {
      expect(planName(label)).toMatchObject({
        emptyRows: [{ line: 2 }],
        dataset: { gymnasts: [] },
      });
    },
  );

  test.each(['Ivy Best', 'Junior Reyes'])('may have a gymnast called %s', (name) => {
    expect(planName(name).dataset.gymnasts).toHaveLength(1);
  });

  test('skips a cell with two gymnasts', () => {
    expect(planName('Emma & Ava Reyes').skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.severalNames' },
    ]);
  });
});

describe('other typed cells', () => {
  test.each(['same as above', '^'])('%s repeats the club above', (text) => {
    const { dataset } = planImport(['Name,Club,Level', 'Ada Fox,Elm,4', `Ivy Stone,${text},4`]);
    expect(describeGymnasts(dataset).at(-1)).toBe(IVY_STONE);
  });

  test('a club is the same with and without its periods', () => {
    const { dataset } = planImport(['Name,Club,Level', 'Ada Fox,St. Ann,4', 'Ivy Stone,St Ann,4']);
    expect(dataset.schools).toMatchObject([{ name: 'St. Ann' }]);
  });

  test('a club without its accent is the stored club', () => {
    const { dataset } = planImport(['Name,Club,Level', 'Ada Fox,León,4']);
    const plan = planImport(['Name,Club,Level', 'Ivy Stone,LEON,4'], { dataset });
    expect(plan.dataset.schools).toEqual(dataset.schools);
  });

  test('a division is the same with and without its accent', () => {
    const { dataset } = planImport([
      'Nombre,Club,Nivel,Categoría,Salto',
      'Alba Ruiz,Olmo,4,Alevín,9',
      'Vera Soto,Olmo,4,Alevin,9',
    ]);
    expect(dataset.entries.map(({ division }) => division)).toEqual(['Alevín', 'Alevín']);
  });

  test('the gender is asked if a Spanish column holds only M', () => {
    const lines = ['Nombre,Club,Equipo,Nivel,Sexo', 'Alba Ruiz,Olmo,A,4,M'];
    expect(openText(lines).questions.fields).toEqual(['gender']);
  });
});
