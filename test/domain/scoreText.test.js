import { assert, integer, property } from 'fast-check';
import {
  formatScore,
  getFieldState,
  isUnusuallyHigh,
  normalizeRankText,
  parseScore,
} from '../../src/domain';

test.each([
  ['9.5', 9500],
  ['9,475', 9475],
  ['9.', 9000],
  ['.5', 500],
  [' 9.50 ', 9500],
  ['8.075', 8075],
  ['15.766', 15766],
  ['0', 0],
  ['20', 20000],
  ['', null],
  ['  ', null],
])('parses %j as %p', (text, expectedValue) => {
  const { value, errorKey } = parseScore(text);
  expect({ value, errorKey }).toEqual({ value: expectedValue });
});

test.each([
  ['100', 10000],
  ['925', 9250],
  ['9475', 9475],
  ['14566', 14566],
  ['300', 3000],
  ['1050', 10500],
])('parses the shorthand %s as %i', (text, value) => {
  expect(parseScore(text)).toEqual({ value, isShorthand: true });
});

test.each(['21', '95', '210', '200', '20.001', '-1', 'abc', '9.5.1', '.', '1e1', '9 5'])(
  'rejects %j as out of range',
  (text) => {
    expect(parseScore(text).errorKey).toBe('errors.scoreRange');
  },
);

test.each(['9.1234', '92555', '145666'])('rejects %j as too precise', (text) => {
  expect(parseScore(text).errorKey).toBe('errors.scoreDecimals');
});

test('every value survives formatting and parsing', () => {
  assert(
    property(integer({ min: 0, max: 20000 }), (value) => {
      expect(parseScore(formatScore(value)).value).toBe(value);
    }),
  );
});

describe('getFieldState', () => {
  test('shows an error at once if no further digit can fix it', () => {
    expect(getFieldState({ text: '21', isFinal: false }).errorKey).toBe('errors.scoreRange');
  });

  test('defers the error of a possible shorthand until the field is left', () => {
    expect(getFieldState({ text: '91', isFinal: false }).errorKey).toBeUndefined();
    expect(getFieldState({ text: '91', isFinal: true }).errorKey).toBe('errors.scoreRange');
  });

  test('formats the text only after the field is left', () => {
    expect(getFieldState({ text: '925', isFinal: false }).text).toBe('925');
    expect(getFieldState({ text: '925', isFinal: true }).text).toBe('9.250');
  });
});

test.each([
  [10001, 'F', 'level-10', true],
  [10000, 'F', 'level-10', false],
  [19000, 'F', 'custom-jv', true],
  [15766, 'F', 'level-elite', false],
  [14000, 'M', 'level-9', false],
])('isUnusuallyHigh(%i, %s, %s) is %s', (value, gender, levelId, expected) => {
  expect(isUnusuallyHigh(value, gender, levelId)).toBe(expected);
});

test.each([
  ['7t', '7T'],
  ['1T2', '12T'],
  ['03', '3'],
  ['123456', '1234'],
  ['0', ''],
  ['T', ''],
])('the typed rank %j becomes %j', (text, expectedText) => {
  expect(normalizeRankText(text)).toBe(expectedText);
});
