import { planImport } from '../support/spreadsheetHelpers';

const planNames = (fullNames, { header = 'Name', ...options } = {}) =>
  planImport([`${header};Club;Level`, ...fullNames.map((name) => `${name};Elm;4`)], options);

const listNames = ({ dataset }) =>
  dataset.gymnasts.map(({ firstName, lastName }) => `${firstName} / ${lastName}`);

describe('an uppercase last name', () => {
  test.each([
    ['SMITH Jane', 'Jane / Smith'],
    ['VAN DER BERG Anna Maria', 'Anna Maria / Van Der Berg'],
    ['van der BERG Anna', 'Anna / van der Berg'],
    ["O'NEIL Kate", "Kate / O'Neil"],
    ['McDONALD Amy', 'Amy / McDonald'],
    ['GARCÍA LÓPEZ María', 'María / García López'],
    ['RUIZ María del Mar', 'María del Mar / Ruiz'],
    ['ORTEGA Y GASSET Ana', 'Ana / Ortega Y Gasset'],
    ['SMITH-JONES Jane', 'Jane / Smith-Jones'],
    ['SMITH Jane M.', 'Jane M. / Smith'],
    ['SMITH III Mary', 'Mary / Smith III'],
    ['SMITH Jr. Theo', 'Theo / Smith Jr.'],
    ['SMITH Mary III', 'Mary / Smith III'],
    ['1. SMITH Jane (VT, FX)', 'Jane / Smith'],
    ['SMITH, Jane', 'Jane / Smith'],
    ['Jane SMITH', 'Jane / Smith'],
    ['María GARCÍA LÓPEZ', 'María / García López'],
    ['Jane M. SMITH', 'Jane M. / Smith'],
  ])('is found in %s', (fullName, expectedName) => {
    expect(listNames(planNames([fullName]))).toEqual([expectedName]);
  });

  test('matches the stored gymnast', () => {
    const { dataset } = planNames(['Jane Smith', 'Anna van der Berg']);
    const plan = planNames(['SMITH Jane', 'VAN DER BERG Anna'], { dataset });
    expect(plan).toMatchObject({ skippedRows: [], dataset: { gymnasts: dataset.gymnasts } });
  });
});

describe('a column with last names first', () => {
  const OTHER_NAMES = ['STONE Ivy', 'FOX Ada'];

  test.each([
    ['NG Amy', 'Amy / Ng'],
    ['AJ SMITH', 'AJ / Smith'],
    ['SMITH KC', 'KC / Smith'],
    ['VAN DER BERG AJ', 'AJ / Van Der Berg'],
    ['AJ Smith', 'AJ / Smith'],
    ['Mary Smith III', 'Mary / Smith III'],
  ])('reads %s', (fullName, expectedName) => {
    expect(listNames(planNames([...OTHER_NAMES, fullName])).at(-1)).toBe(expectedName);
  });

  test('skips three uppercase words as ambiguous', () => {
    expect(planNames([...OTHER_NAMES, 'SMITH MARY JO']).skippedRows).toEqual([
      { line: 4, name: 'SMITH MARY JO', reasonKey: 'skipReasons.nameOrder' },
    ]);
  });
});

describe('a column with first names first', () => {
  const OTHER_NAMES = ['Ivy Stone', 'Ada Fox', 'Gia Mercer'];

  test.each([
    ['AJ Smith', 'AJ / Smith'],
    ['KC Smith', 'KC / Smith'],
    ['J.P. Smith', 'J.P. / Smith'],
    ['Mary Smith III', 'Mary / Smith III'],
    ['MARY JO PRYOR', 'MARY JO / PRYOR'],
    ['AMY McDONALD', 'AMY / McDONALD'],
    ['NOOR de VRIES', 'NOOR / de VRIES'],
    ['JANE SMITH (new)', 'JANE / SMITH'],
    ['THEO SAYER Jr.', 'THEO / SAYER Jr.'],
    ['EMMA R.', 'EMMA / R.'],
  ])('reads %s', (fullName, expectedName) => {
    expect(listNames(planNames([fullName]))).toEqual([expectedName]);
  });

  test('skips its only name that starts in uppercase as ambiguous', () => {
    expect(planNames([...OTHER_NAMES, 'MIA Frost']).skippedRows).toEqual([
      { line: 5, name: 'MIA Frost', reasonKey: 'skipReasons.nameOrder' },
    ]);
  });

  test('may include several names from a results system', () => {
    const names = listNames(planNames([...OTHER_NAMES, 'SMITH Jane', 'LEE Amy']));
    expect(names.slice(-2)).toEqual(['Jane / Smith', 'Amy / Lee']);
  });
});

describe.each(['Apellidos y nombre', 'Name (Last, First)'])('the header %s', (header) => {
  test('makes a short uppercase word the last name', () => {
    expect(listNames(planNames(['NG Amy'], { header }))).toEqual(['Amy / Ng']);
  });

  test('makes a name without a comma or uppercase ambiguous', () => {
    expect(planNames(['Soto Vera'], { header }).skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.nameOrder' },
    ]);
  });
});
