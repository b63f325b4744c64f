import {
  getRoleKey,
  isSelfContained,
  LEVEL_PER_TEAM,
  listUnusedHeaders,
  validateRoles,
} from '../../src/domain';
import { buildDataset, MAYA_ID, patchDataset } from '../support/buildDataset';
import { describeGymnasts, openText, planImport } from '../support/spreadsheetHelpers';

const HEADER = 'Name,Club,Team,Gender,Level';
const STORED = buildDataset({ gymnasts: { 'Maya Alvarez': {} } });

const importGymnasts = (lines, options) => describeGymnasts(planImport(lines, options).dataset);

describe('columns', () => {
  test.each([
    ['Athlete,Gym,Lvl,Sex,DOB', 'fullName school level gender birthYear'],
    [
      'Nombre,Apellidos,Club,Equipo,Categoría,Dorsal',
      'firstName lastName school team division number',
    ],
    ['Event,Date,Floor', 'meet date eventScore/floor'],
    ['Nombre,Nivel', 'fullName level'],
    ['Name,Surname', 'firstName lastName'],
    [
      'Name,Bars,Salto,FX Score',
      'fullName eventScore/uneven bars eventScore/vault eventScore/floor',
    ],
    ['Name,Team,Vault', 'fullName school eventScore/vault'],
  ])('recognises %s', (header, expectedRoles) => {
    const row = header.replace(/[^,]+/g, 'x');
    expect(openText([header, row]).settings.roles.map(getRoleKey).join(' ')).toBe(expectedRoles);
  });

  test('asks for what the file lacks', () => {
    expect(openText(['Name,Lvl', 'Ivy Stone,3']).questions.fields).toEqual([
      'school',
      'gender',
      'team',
    ]);
  });

  test('a complete file needs no answers, even with an extra column', () => {
    const { settings, questions } = openText([`${HEADER},Shirt`, 'Ivy Stone,Elm,A,F,3,YM']);
    expect(isSelfContained(settings, questions)).toBe(true);
  });

  test('asks nothing about gymnasts who are all in the roster', () => {
    expect(openText(['Name,Lvl', 'Maya Alvarez,8'], { dataset: STORED }).questions.fields).toEqual(
      [],
    );
  });

  test('names the unused columns, and those that need a meet', () => {
    const request = openText([`${HEADER},Shirt,#`, 'Ivy Stone,Elm,A,F,3,YM,12']);
    expect(listUnusedHeaders(request)).toEqual(['Shirt', '#']);
  });

  test.each([
    ['two columns of one role', `${HEADER},Lvl`, 'csv.errors.repeatedRole'],
    ['no header', 'Ivy Stone,Elm,A,F,3,3', 'csv.errors.noNames'],
  ])('a file with %s needs its columns set', (_description, header, expectedKey) => {
    expect(validateRoles(openText([header, 'Ada Fox,Elm,A,F,4,4']).settings.roles)).toBe(
      expectedKey,
    );
  });

  test('cells without a header keep their first row', () => {
    const roles = [{ field: 'fullName' }, { field: 'school' }, { field: 'level' }];
    expect(importGymnasts(['Stone, Ivy\tElm\t3'], { roles })).toEqual([
      'Ivy / Stone, Elm, Level 3, F, Level 3',
    ]);
  });
});

describe('cells', () => {
  test.each([
    ['Stone, Ivy Rose', 'Ivy Rose', 'Stone'],
    ['Ivy Rose Stone', 'Ivy Rose', 'Stone'],
    ['Eva van der Berg', 'Eva', 'van der Berg'],
    ['Van Nguyen', 'Van', 'Nguyen'],
    ['Leo Stone, Jr.', 'Leo', 'Stone Jr.'],
    ['Ivy Stone (UB, Beam)', 'Ivy', 'Stone'],
    ['Ivy Stone VT, FX', 'Ivy', 'Stone'],
  ])('splits the name %j', (name, firstName, lastName) => {
    expect(planImport([HEADER, `"${name}",Elm,A,F,3`]).dataset.gymnasts).toMatchObject([
      { firstName, lastName },
    ]);
  });

  test.each([
    [['XB', 'bronze', 'Xcel Bronze'], 'Xcel Bronze'],
    [['6', 'L6', 'Nivel 6'], 'Level 6'],
    [['Élite', 'elite'], 'Elite'],
  ])('%j are one level', (spellings, expectedName) => {
    const { dataset } = planImport([
      HEADER,
      ...spellings.map((level, index) => `Ivy N${index},Elm,A,F,${level}`),
    ]);
    const levelId = dataset.levels.find((level) => level.name === expectedName).id;
    expect(dataset.gymnasts.map((gymnast) => gymnast.levelId)).toEqual(
      spellings.map(() => levelId),
    );
  });

  test.each(['2015', '4/5/2015', '25.6.15', '2015-11-02', 'June 3, 2015', '42160'])(
    'the date of birth %j gives its year',
    (text) => {
      const { dataset } = planImport([`${HEADER},DOB`, `Ivy Stone,Elm,A,F,3,"${text}"`]);
      expect(dataset.gymnasts[0].birthYear).toBe(2015);
    },
  );

  test('an unreadable birth year gets a note', () => {
    expect(planImport([`${HEADER},DOB`, 'Ivy Stone,Elm,A,F,3,spring']).notes).toMatchObject([
      { line: 2, reasonKey: 'rowNotes.unreadable', params: { column: 'DOB', value: 'spring' } },
    ]);
  });

  test('beside H, the gender M is a girl', () => {
    const { dataset } = planImport([HEADER, 'Eva Sol,Elm,A,M,3', 'Leo Sol,Elm,A,H,3']);
    expect(dataset.gymnasts.map((gymnast) => gymnast.gender)).toEqual(['F', 'M']);
  });
});

describe('rows', () => {
  test('a blank school or team repeats the one above', () => {
    const plan = planImport([HEADER, 'Ivy Stone,Elm,A,F,3', 'Ada Fox,,,F,3', 'Bea Ray,,B,F,3']);
    expect(plan.filledCount).toBe(2);
    expect(describeGymnasts(plan.dataset)).toEqual([
      'Ivy / Stone, Elm, A, F, Level 3',
      'Ada / Fox, Elm, A, F, Level 3',
      'Bea / Ray, Elm, B, F, Level 3',
    ]);
  });

  test.each([
    ['name', [HEADER, 'LEVEL 3 GIRLS,,,,', 'Ivy Stone,Elm,A,F,3', 'Team Total,1,,,']],
    [
      'school',
      ['Club,Team,Name,Gender,Level', 'LEVEL 3 GIRLS,,,,', 'Elm,A,Ivy Stone,F,3', 'Total,1,,,'],
    ],
  ])('notes and totals in the %s column are listed and create nothing', (_column, lines) => {
    expect(planImport(lines)).toMatchObject({
      emptyRows: [{ line: 2 }, { line: 4 }],
      dataset: { schools: [{ name: 'Elm' }], gymnasts: [{ firstName: 'Ivy' }] },
    });
  });

  test('a ticked row without a gymnast creates its team', () => {
    const { dataset } = planImport([HEADER, 'Ivy Stone,Elm,A,F,3', ',Elm,B,,'], {
      includedLines: [3],
    });
    expect(dataset.teams.map((team) => team.name)).toEqual(['A', 'B']);
  });

  test('a team that is named like a header starts no second table', () => {
    expect(
      planImport(['First,Last,Club,Team,Level', 'Ivy,Stone,Elm,First,XG']).skippedRows,
    ).toEqual([]);
  });

  test('a repeated header is ignored', () => {
    expect(planImport([HEADER, 'Ivy Stone,Elm,A,F,3', HEADER, 'Ada Fox,Elm,A,F,3'])).toMatchObject({
      skippedRows: [],
      dataset: { gymnasts: [{ firstName: 'Ivy' }, { firstName: 'Ada' }] },
    });
  });
});

describe('matching', () => {
  const countGymnasts = (lines, dataset = STORED) =>
    planImport(lines, { dataset }).dataset.gymnasts.length;

  test('a gymnast of that name in that school is the same', () => {
    expect(countGymnasts(['Name,Club,Level', '"ALVAREZ, Maya",northgate,8'])).toBe(1);
  });

  test('accents and periods do not make a second gymnast', () => {
    expect(countGymnasts([HEADER, 'Maya Álvarez.,Northgate,Varsity,F,7'])).toBe(1);
  });

  test.each([
    ['another team', 'Maya Alvarez,Northgate,JV,F,7'],
    ['another school', 'Maya Alvarez,Elm,Varsity,F,7'],
    ['another gender', 'Maya Alvarez,Northgate,Varsity,M,7'],
  ])('a namesake with %s is a second gymnast', (_description, row) => {
    expect(countGymnasts([HEADER, row])).toBe(2);
  });

  test('a namesake with another birth year is a second gymnast', () => {
    const dataset = patchDataset(STORED, 'gymnasts', MAYA_ID, { birthYear: 2010 });
    expect(
      countGymnasts([`${HEADER},Born`, 'Maya Alvarez,Northgate,Varsity,F,7,2018'], dataset),
    ).toBe(2);
  });

  test('namesakes at two levels of one club stay two after a second import', () => {
    const lines = ['Name,Club,Level', 'Ivy Stone,Elm,3', 'Ivy Stone,Elm,8'];
    expect(planImport(lines, { dataset: planImport(lines).dataset })).toMatchObject({
      skippedRows: [],
      dataset: { gymnasts: [{ levelId: 'level-3' }, { levelId: 'level-8' }] },
    });
  });

  test('a name that fits two stored gymnasts is skipped', () => {
    const { dataset } = planImport([HEADER, 'Ivy Stone,Elm,A,F,3', 'Ivy Stone,Elm,B,F,3']);
    expect(
      planImport(['Name,Club,Level', 'Ivy Stone,Elm,3'], { dataset }).skippedRows,
    ).toMatchObject([{ line: 2, reasonKey: 'skipReasons.ambiguous' }]);
  });

  test('the plan lists a team that becomes Mixed', () => {
    const plan = planImport([HEADER, 'Leo Sol,Northgate,Varsity,M,7'], { dataset: STORED });
    expect(plan.mergePlan.changed).toMatchObject([
      { tableName: 'teams', previousRow: { gender: 'F' }, row: { gender: 'Mixed' } },
    ]);
  });
});

describe('a roster with teams but no levels', () => {
  const LINES = ['Name,School,Team', 'Ivy Stone,Elm,Varsity', 'Bo Kim,Elm,JV'];

  test('takes its levels from the teams Varsity and JV', () => {
    expect(describeGymnasts(planImport(LINES).dataset)).toEqual([
      'Ivy / Stone, Elm, Varsity, F, Varsity',
      'Bo / Kim, Elm, JV, F, JV',
    ]);
  });

  test('suggests no level beside a stored Varsity at Level 7', () => {
    expect(openText(LINES, { dataset: STORED }).settings.level).toBeNull();
  });

  test('skips a row whose team is too long to name a level', () => {
    const lines = [...LINES, 'Cy Dunn,Elm,Saturday Morning Development Squad'];
    expect(planImport(lines, { level: LEVEL_PER_TEAM }).skippedRows).toMatchObject([
      { line: 4, reasonKey: 'skipReasons.tooLong' },
    ]);
  });
});
