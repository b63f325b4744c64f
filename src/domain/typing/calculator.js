import { sumValues } from '../collections';
import { MAX_SCORE_VALUE } from '../points';
import { formatScore, parseScore } from '../scoring';
import { TABLES } from '../tables';

/**
 * The state of the calculator. Both modes keep their texts, so that switching loses none.
 *
 * @typedef {object} CalculatorForm
 * @property {'average' | 'sum'} mode
 * @property {number} judgeCount
 * @property {Record<string, string>} texts By input name.
 */

const { minCount, maxCount } = TABLES.scores.columns.calculation.fields.inputs;

/** From this many judges up, the highest and the lowest score are dropped. */
export const MIN_TRIMMED_JUDGE_COUNT = 4;
export const JUDGE_COUNT_RANGE = { min: minCount, max: maxCount };
export const DEFAULT_CALCULATOR_SETUP = { mode: 'average', judgeCount: minCount };
export const DEDUCTION_INPUT = 'deduction';

function averageJudges(inputs) {
  const sortedInputs = [...inputs].sort((left, right) => left - right);
  const countedInputs =
    inputs.length >= MIN_TRIMMED_JUDGE_COUNT ? sortedInputs.slice(1, -1) : sortedInputs;
  // Official sheets truncate to three decimals.
  return Math.floor(sumValues(countedInputs) / countedInputs.length);
}

export const calculateScore = ({ mode, inputs, deduction }) =>
  (mode === 'average' ? averageJudges(inputs) : sumValues(inputs)) - deduction;

export const listRequiredInputs = ({ mode, judgeCount }) =>
  mode === 'average'
    ? Array.from({ length: judgeCount }, (_, index) => `judge${index + 1}`)
    : ['difficulty', 'execution'];

/** The names of the inputs of `form`, in screen order. */
export const listCalculatorInputs = (form) => [...listRequiredInputs(form), DEDUCTION_INPUT];

/** The form that edits a stored `calculation`, or else a blank one with the meet's `setup`. */
export function createCalculatorForm(calculation, setup) {
  if (!calculation) return { ...setup, texts: {} };

  const { mode, inputs, deduction } = calculation;
  const form = { mode, judgeCount: mode === 'average' ? inputs.length : setup.judgeCount };
  const values = [...inputs, deduction || null];
  const texts = listCalculatorInputs(form).map((name, index) => [
    name,
    formatScore(values[index], ''),
  ]);
  return { ...form, texts: Object.fromEntries(texts) };
}

/**
 * Returns `{ value, calculation }`. Without a result, `value` is null, and either `blockingInput`
 * names the first blank or invalid input, or `errorKey` says that the result is out of range.
 */
export function evaluateCalculatorForm(form) {
  const parseInput = (name) => parseScore(form.texts[name] ?? '');
  const requiredInputs = listRequiredInputs(form);
  const blockingInput = requiredInputs.find((name) => parseInput(name).value === null);
  if (blockingInput) return { value: null, blockingInput };
  const deduction = parseInput(DEDUCTION_INPUT);
  if (deduction.errorKey) return { value: null, blockingInput: DEDUCTION_INPUT };

  const calculation = {
    mode: form.mode,
    inputs: requiredInputs.map((name) => parseInput(name).value),
    deduction: deduction.value ?? 0,
  };
  const value = calculateScore(calculation);
  if (value < 0 || value > MAX_SCORE_VALUE) return { value: null, errorKey: 'errors.scoreRange' };
  return { value, calculation };
}

/** "Judges 8.750, 8.800", "4 judges" or "D 5.400 + E 8.166", followed by any deduction. */
export function formatCalculation({ mode, inputs, deduction }, t) {
  const [first, second] = inputs.map((value) => formatScore(value));
  const suffix = deduction > 0 ? ` − ${formatScore(deduction)}` : '';
  if (mode === 'sum') return t('calculator.sumSummary', { first, second }) + suffix;
  if (inputs.length === minCount) return t('calculator.pairSummary', { first, second }) + suffix;
  return t('calculator.panelSummary', { judgeCount: inputs.length }) + suffix;
}
