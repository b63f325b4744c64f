import {
  calculateScore,
  createCalculatorForm,
  DEFAULT_CALCULATOR_SETUP,
  evaluateCalculatorForm,
} from '../../src/domain';

const evaluateTexts = (texts, mode = 'average') =>
  evaluateCalculatorForm({ mode, judgeCount: 2, texts });

test.each([
  ['averages two judges', [9850, 9900], 0, 9875],
  ['subtracts the deduction', [9850, 9750], 100, 9700],
  ['truncates instead of rounding', [14500, 14600, 14600], 0, 14566],
  ['drops the highest and lowest of four', [9900, 9000, 9500, 9600], 0, 9550],
  ['drops only one of equal extremes', [9000, 9000, 9000, 9400, 9400, 9400], 0, 9200],
])("the judges' average %s", (_description, inputs, deduction, expectedValue) => {
  expect(calculateScore({ mode: 'average', inputs, deduction })).toBe(expectedValue);
});

test('D + E is their sum minus the deduction', () => {
  expect(
    evaluateTexts({ difficulty: '6,1', execution: '8766', deduction: '.3' }, 'sum').value,
  ).toBe(14566);
});

test.each([
  [{ judge1: '9' }, 'judge2'],
  [{ judge1: '95', judge2: '9' }, 'judge1'],
  [{ judge1: '9', judge2: '9', deduction: '.' }, 'deduction'],
])('%j is blocked by %s', (texts, blockingInput) => {
  expect(evaluateTexts(texts)).toEqual({ value: null, blockingInput });
});

test.each([
  { difficulty: '15', execution: '8' },
  { difficulty: '1', execution: '1', deduction: '3' },
])('the result of %j is out of range', (texts) => {
  expect(evaluateTexts(texts, 'sum')).toEqual({ value: null, errorKey: 'errors.scoreRange' });
});

test('a stored calculation survives the form', () => {
  const calculation = { mode: 'average', inputs: [9000, 9100, 0], deduction: 50 };
  const form = createCalculatorForm(calculation, DEFAULT_CALCULATOR_SETUP);
  expect(evaluateCalculatorForm(form).calculation).toEqual(calculation);
});
