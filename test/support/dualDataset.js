import { buildDataset } from './buildDataset';

const NORTHGATE_JV = { team: 'JV', levelId: 'level-4' };
const WESTFIELD_VARSITY = { school: 'Westfield' };
const WESTFIELD_JV = { ...WESTFIELD_VARSITY, ...NORTHGATE_JV };

const GYMNASTS = {
  'Maya Alvarez': {},
  'Tessa Chen': {},
  'Ruby Walsh': {},
  'Anna Okafor': NORTHGATE_JV,
  'Imani Cole': NORTHGATE_JV,
  'Lena Park': NORTHGATE_JV,
  'Ivy Adams': WESTFIELD_VARSITY,
  'Nell Grant': WESTFIELD_VARSITY,
  'Mia Frost': WESTFIELD_JV,
  'Ella Voss': WESTFIELD_JV,
};

const SCORES = {
  'Maya Alvarez': [9, 8.5, 8.8, 9.1],
  'Tessa Chen': [8.6, 7.9, 8.4, 8.7],
  'Ruby Walsh': [9.4, 7.5, null, 8.2],
  'Anna Okafor': [8, 8.8, 7.6, 7.9],
  'Imani Cole': [7.8, 6.5, 7.2, 7.7],
  'Lena Park': [7.5, 6, 7, 7.4],
  'Ivy Adams': [8.9, 8.6, 8.7, 9],
  'Nell Grant': [8.7, 8.5, 8.5, 8.8],
  'Mia Frost': [7.9, 6.8, 7.4, 7.8],
  'Ella Voss': [7.7, 6.4, 7.3, 7.6],
};

/** Today's varsity and JV dual with a top N of 2. Only Ruby Walsh's beam has no score. */
export const DUAL_DATASET = buildDataset({
  gymnasts: GYMNASTS,
  meets: [{ topN: 2, scores: SCORES }],
});
