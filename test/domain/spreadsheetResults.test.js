import { DEFAULT_MERGE_CHOICES, formatRank, resolveMergePlan, toDataset } from '../../src/domain';
import { BARS_ID, buildDataset, buildMeetDataset, VAULT_ID } from '../support/buildDataset';
import { createContext } from '../support/domainHelpers';
import { findEntry, planImport } from '../support/spreadsheetHelpers';

/** Imports one row of Ivy Stone with further `headers` and `cells`. */
const planRow = (headers, cells, options) =>
  planImport([`Name,Club,Level,${headers}`, `Ivy Stone,Elm,3,${cells}`], options);

const importEntry = (...args) => findEntry(planRow(...args).dataset, 'Ivy Stone');

describe('scores', () => {
  test.each([
    ['9.25', { value: 9250 }],
    ['"9,25"', { value: 9250 }],
    ['9.249999999999998', { value: 9250 }],
    ['9.25E+00', { value: 9250 }],
    ['', { value: null }],
    ['-', { value: null }],
    ['0', { value: null }],
    ['x', { value: null }],
    ['DNP', { value: null, isScratched: true }],
    ['NP', { value: null, isScratched: true }],
    ['scr', { value: null, isScratched: true }],
    ['9.25 EX', { value: 9250, isExhibition: true }],
    ['9.250 (2T)', { value: 9250, officialRank: { position: 2, isTied: true } }],
  ])('reads the cell %j', (cell, expectedRoutine) => {
    expect(importEntry('VT,UB', `${cell},9`).routines[0]).toMatchObject(expectedRoutine);
  });

  test.each(['92.5', '925', '9.2555', '-9', 'fell'])('skips a row with the score %j', (value) => {
    expect(planRow('VT,UB', `${value},9`)).toMatchObject({
      skippedRows: [{ line: 2, reasonKey: 'skipReasons.score', params: { column: 'VT', value } }],
      dataset: { gymnasts: [], meets: [] },
    });
  });

  test.each([
    ['8.9*', '*'],
    ['*8.9', '*'],
    ['8.9 **', '**'],
    ['8.9†', '†'],
    ['8.9²', '²'],
  ])('names the footnote mark of %j as the reason to skip its row', (value, mark) => {
    expect(planRow('VT,UB', `${value},9`).skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.footnoteMark', params: { column: 'VT', value, mark } },
    ]);
  });

  test('a superscript is no digit of a rank', () => {
    expect(planRow('VT,Place', '9,3²').notes).toMatchObject([{ params: { value: '3²' } }]);
  });

  test('counts the zeros', () => {
    expect(planRow('VT,UB,BB', '0,0.000,9').zeroCount).toBe(2);
  });

  test('keeps zeros on request', () => {
    expect(importEntry('VT', '0', { keepsZeros: true }).values).toEqual({ [VAULT_ID]: 0 });
  });

  test('an All Around that is not the sum gets a note', () => {
    expect(planRow('VT,UB,AA', '9,9,18.5').notes).toMatchObject([
      { line: 2, reasonKey: 'rowNotes.allAround', params: { sum: '18.000', total: '18.500' } },
    ]);
  });

  test('reads a custom event', () => {
    const dataset = buildDataset({
      events: [{ name: 'Tumbling', gender: 'F', inAllAround: false }],
    });
    expect(importEntry('tumbling', '8', { dataset }).values).toEqual({ tumbling: 8000 });
  });

  test('men’s events make the gymnasts men', () => {
    expect(importEntry('VT,Rings', '12,13').values).toEqual({
      'event-m-vault': 12000,
      'event-m-rings': 13000,
    });
  });

  test('skips a boy with a beam score', () => {
    expect(planRow('Sex,BB', 'M,9').skippedRows).toMatchObject([
      { reasonKey: 'skipReasons.eventGender' },
    ]);
  });

  test('skips a second table whose columns differ', () => {
    const lines = [
      'Name,Club,Level,VT,FX',
      'Ivy Stone,Elm,3,9,8',
      'Name,Club,Level,FX,VT',
      'Ada Fox,Elm,3,8,9',
    ];
    expect(planImport(lines).skippedRows.at(-1)).toMatchObject({
      line: 4,
      reasonKey: 'skipReasons.otherTable',
    });
  });

  test('reads one routine per row, with its order', () => {
    const lines = [
      'team,event,order,gymnast,score',
      'Elm,Vault,2,Ivy Stone,9.8',
      'Elm,Bars,1,Ivy Stone,9.7',
    ];
    const { dataset } = planImport(lines, { level: 'Level 10' });
    expect(findEntry(dataset, 'Ivy Stone').routines.slice(0, 2)).toMatchObject([
      { value: 9800, order: 2 },
      { value: 9700, order: 1 },
    ]);
  });
});

describe('ranks', () => {
  test.each([
    ['VT,Place,UB,Place,AA,Place', '9,3rd,8,T7,17,2*', ['3', '7T', '2T']],
    ['Place,VT,Place,UB', '3,9,7T,8', ['3', '7T', '']],
    ['VT,UB,Bars place,Puesto en Salto,AA Rank', '9,8,7,3,2', ['3', '7', '2']],
    ['VT,UB,Place', '9,8,2', ['', '', '2']],
  ])('reads the columns %s', (headers, cells, expectedRanks) => {
    const { routines, officialRank } = importEntry(headers, cells);
    expect(
      [routines[0].officialRank, routines[1].officialRank, officialRank].map(formatRank),
    ).toEqual(expectedRanks);
  });

  test('an unreadable rank gets a note', () => {
    expect(planRow('VT,Place', '9,gold').notes).toMatchObject([{ params: { value: 'gold' } }]);
  });
});

test('a division in two sessions of one level is two divisions', () => {
  const { dataset } = planImport([
    'Name,Club,Level,Division,Session,VT',
    'Ada Fox,Elm,3,Jr A,1,9',
    'Bea Ray,Elm,3,jr a,2,9',
    'Ivy Stone,Elm,4,Jr A,3,9',
  ]);
  expect(dataset.entries.map((entry) => entry.division)).toEqual([
    'Jr A (Session 1)',
    'Jr A (Session 2)',
    'Jr A',
  ]);
});

test('entries without scores go into the chosen meet', () => {
  const dataset = buildMeetDataset({ 'Maya Alvarez': [] });
  const entry = importEntry('Age Group,#', 'Jr B,214', { dataset, meetId: dataset.meets[0].id });
  expect(entry).toMatchObject({ division: 'Jr B', number: '214' });
});

test.each(['1,102', '1 102', '1102.0'])('reads the number %j', (text) => {
  expect(importEntry('#,VT', `"${text}",9`).number).toBe('1102');
});

describe('a score that differs from the stored one', () => {
  const LINES = ['Name,VT,Place,UB', 'Maya Alvarez,9.5,1,8'];
  const { mergePlan, dataset } = planImport(LINES, {
    dataset: buildMeetDataset({ 'Maya Alvarez': [9.1] }),
  });

  test('is a conflict', () => {
    expect(mergePlan.conflicts).toMatchObject([
      { local: { value: 9100 }, incoming: { value: 9500 } },
    ]);
  });

  test('is not overwritten by default', () => {
    expect(findEntry(dataset, 'Maya Alvarez').values).toEqual({
      [VAULT_ID]: 9100,
      [BARS_ID]: 8000,
    });
  });

  test('is overwritten on request, with its rank', () => {
    const choices = {
      ...DEFAULT_MERGE_CHOICES,
      conflictSides: { [mergePlan.conflicts[0].id]: 'incoming' },
    };
    const data = resolveMergePlan(mergePlan, choices, createContext(6000));
    expect(findEntry(toDataset(data), 'Maya Alvarez').routines[0]).toMatchObject({
      value: 9500,
      officialRank: { position: 1 },
    });
  });

  test('is not asked about in a second import', () => {
    expect(planImport(LINES, { dataset }).mergePlan).toMatchObject({
      isIdentical: true,
      conflicts: [],
    });
  });
});

test('a second import of results changes nothing', () => {
  const columns = ['Born,Division,#,VT,Place,UB,BB,AA,Place', '2016,Jr A,7,9,2T,SCR,8 EX,9,4'];
  const { dataset } = planRow(...columns);
  expect(planRow(...columns, { dataset }).mergePlan.isIdentical).toBe(true);
});
