import { ENTITY_TABLE_NAMES } from '../../../src/domain';

export default {
  'errors.nameTaken': ENTITY_TABLE_NAMES,
  'forms.edit': ENTITY_TABLE_NAMES,
  'forms.new': ENTITY_TABLE_NAMES,
};
