import { ENTITY_TABLE_NAMES, LEVEL_PRESETS } from '../../../src/domain';

export default {
  'errors.nameTaken': ENTITY_TABLE_NAMES,
  'forms.edit': ENTITY_TABLE_NAMES,
  'forms.new': ENTITY_TABLE_NAMES,
  'lists.presetHints': Object.keys(LEVEL_PRESETS),
  'lists.presets': Object.keys(LEVEL_PRESETS),
};
