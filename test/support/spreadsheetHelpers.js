import {
  createImportSettings,
  formatGymnastName,
  indexDataset,
  INITIAL_DATASET,
  keepAskedAnswers,
  listQuestions,
  planSpreadsheet,
  readSpreadsheet,
  toDataset,
} from '../../src/domain';
import { i18n } from '../../src/i18n';
import { buildSheet } from './domainHelpers';

const t = i18n.getFixedT('en');
const NEW_MEET_FIELDS = { name: 'Winter Classic', date: '2027-01-09', isHosted: false };

/**
 * Reads `content` (bytes, text or lines) on a device that holds `dataset`. `answers` replace the
 * initial settings. Scores without a meet go to "Winter Classic", as in buildDataset.
 */
export function openText(content, { dataset = INITIAL_DATASET, fileName, ...answers } = {}) {
  const data = indexDataset(dataset);
  const bytes = Buffer.from(Array.isArray(content) ? content.join('\n') : content);
  const spreadsheet = readSpreadsheet({ name: fileName, bytes }, { tables: data.tables, t });
  const settings = {
    ...createImportSettings(spreadsheet, data.tables, { today: '2027-02-01', topN: 3 }),
    ...(!fileName && { newMeet: NEW_MEET_FIELDS }),
    ...answers,
  };
  return { data, spreadsheet, settings, questions: listQuestions({ spreadsheet, settings }, data) };
}

/** Like openText. Returns the ImportPlan, with the `dataset` that results from it. */
export function planImport(content, { now = 5000, ...options } = {}) {
  const { data, spreadsheet, settings, questions } = openText(content, options);
  const storedRows = Object.values(toDataset(data)).flat();
  let idCount = storedRows.filter(({ id }) => id?.startsWith('new-')).length;
  const context = { now, createId: () => `new-${++idCount}` };
  const request = { spreadsheet, settings: keepAskedAnswers(settings, questions) };
  const plan = planSpreadsheet(request, data, { context, t });
  return { ...plan, dataset: toDataset(plan.mergePlan.data) };
}

/** Each gymnast as "First / Last, School, Team, gender, Level". */
export function describeGymnasts(dataset) {
  const { schools, teams, levels } = indexDataset(dataset).tables;
  return dataset.gymnasts.map(({ firstName, lastName, teamId, gender, levelId }) =>
    [
      `${firstName} / ${lastName}`,
      schools[teams[teamId].schoolId].name,
      teams[teamId].name,
      gender,
      levels[levelId].name,
    ].join(', '),
  );
}

/** The Entry of the gymnast `name` in `meet`, or in the first meet. */
export const findEntry = (dataset, name, meet) =>
  buildSheet(dataset, meet).entries.find((entry) => formatGymnastName(entry.gymnast) === name);
