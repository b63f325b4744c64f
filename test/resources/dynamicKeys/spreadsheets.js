import { ROSTER_CSV_COLUMNS } from '../../../src/domain';

export default {
  'csv.examples': ROSTER_CSV_COLUMNS,
  'csv.newRows': ['schools', 'teams', 'gymnasts'],
};
