import { ASSIGNABLE_FIELDS } from '../../../src/domain';

export default {
  'csv.fields': ASSIGNABLE_FIELDS,
};
